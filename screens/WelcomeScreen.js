import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import Drawing from '../components/art/Drawing.js';
import Button from '../components/ui/Button.js';
import { Column } from '../components/ui/layout.js';
import Type from '../components/ui/Type.js';
import { SPACE } from '../constants/theme.js';
import { useAdapters } from '../contexts/AdaptersContext.js';
import useAnnouncement from '../hooks/display/useAnnouncement.js';
import { askLocationPermission } from '../stores/location.js';
import { finishOnboarding } from '../stores/onboarding.js';

export default function WelcomeScreen() {
  const { secureStorage } = useAdapters();
  const [step, setStep] = useState('adult');
  const finish = () => finishOnboarding(secureStorage);

  const { drawing, title, message, accept, decline } = {
    adult: {
      drawing: 'porch',
      title: 'Welcome to Porchglow',
      message:
        'Find the best trick-or-treating around Knoxville, from neighbors who are out there. Always neighborhoods, never houses.',
      accept: {
        title: 'I am 18 or older and planning for my family',
        onPress: () => setStep('location'),
      },
      decline: { title: "I'm under 18", onPress: () => setStep('tooYoung') },
    },
    tooYoung: {
      drawing: 'ghost',
      title: 'This one is for grown-ups',
      message:
        'Porchglow is for parents and guardians. Ask one to plan the night with you, and have a happy Halloween!',
      decline: { title: 'Go back', onPress: () => setStep('adult') },
    },
    location: {
      drawing: 'map',
      title: 'Start the map near you?',
      message:
        "Your location only centers the map and shows what's nearby. We never store it or send it with a report.",
      accept: { title: 'Use my location', onPress: () => askLocationPermission().then(finish) },
      decline: { title: 'Not now', onPress: finish },
    },
  }[step];
  useAnnouncement(title);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="lg" style={styles.story}>
          <Drawing name={drawing} size={232} />
          <Type role="heading" kind="hero" isCentered>
            {title}
          </Type>
          <Type tone="muted" isCentered>
            {message}
          </Type>
        </Column>
        {accept && <Button {...accept} />}
        <Button kind="link" {...decline} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.gutter },
  story: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.sm },
});
