import { NavigationContainer } from '@react-navigation/native';
import { preventAutoHideAsync as holdSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import CrashGuard from './components/feedback/CrashGuard.js';
import Dialog from './components/feedback/Dialog.js';
import Toast from './components/feedback/Toast.js';
import AlertBanner from './components/planning/AlertBanner.js';
import { PALETTES } from './constants/theme.js';
import { AdaptersContext } from './contexts/AdaptersContext.js';
import { PaletteContext } from './contexts/PaletteContext.js';
import useLinking from './hooks/navigation/useLinking.js';
import useStartup from './hooks/useStartup.js';
import ScreenStack from './screens/ScreenStack.js';
import WelcomeScreen from './screens/WelcomeScreen.js';
import { useOnboardingStore } from './stores/onboarding.js';

holdSplash();

function Porchglow({ adapters }) {
  const isReady = useStartup(adapters);
  const isOnboarded = useOnboardingStore((onboarding) => onboarding.isDone);
  const linking = useLinking(!isOnboarded);
  if (!isReady) return null;

  return (
    <AdaptersContext value={adapters}>
      <StatusBar style={isOnboarded ? 'light' : 'auto'} />
      {isOnboarded ? (
        <NavigationContainer linking={linking}>
          <ScreenStack />
          <AlertBanner />
        </NavigationContainer>
      ) : (
        <WelcomeScreen />
      )}
      <Toast />
      <Dialog />
    </AdaptersContext>
  );
}

/** `adapters` is all that the app needs from its platform: see docs/architecture.md. */
export default function App({ adapters }) {
  const palette = useColorScheme() === 'light' ? PALETTES.light : PALETTES.dark;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: palette.page }]}>
      <SafeAreaProvider>
        <PaletteContext value={palette}>
          <CrashGuard>
            <Porchglow adapters={adapters} />
          </CrashGuard>
        </PaletteContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
