import { Modal, ScrollView, StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme.js';
import usePalette from '../../hooks/display/usePalette.js';
import { useFeedbackStore } from '../../stores/feedback.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import IconDisc from '../ui/IconDisc.js';
import { Column } from '../ui/layout.js';
import Type from '../ui/Type.js';

export default function Dialog() {
  const dialog = useFeedbackStore((feedback) => feedback.dialog);
  const { scrim } = usePalette();
  if (!dialog) return null;

  const { icon, title, message, actions, dismissLabel, close } = dialog;
  const dismiss = () => close(null);
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={dismiss}>
      <ScrollView style={{ backgroundColor: scrim }} contentContainerStyle={styles.backdrop}>
        <Card style={styles.dialog}>
          <Column gap="sm" style={styles.words}>
            <IconDisc icon={icon} size={60} />
            <Type role="heading" kind="title" isCentered>
              {title}
            </Type>
            <Type tone="muted" isCentered>
              {message}
            </Type>
          </Column>
          {actions.map(({ label, value, kind = 'secondary' }, index) => (
            <Button key={index} title={label} kind={kind} onPress={() => close(value)} />
          ))}
          <Button
            title={dismissLabel}
            kind={actions.length > 0 ? 'link' : 'primary'}
            onPress={dismiss}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 60,
  },
  dialog: { width: '100%', maxWidth: 340, padding: SPACE.gutter, borderRadius: RADIUS.sheet },
  words: { alignItems: 'center', marginBottom: SPACE.sm },
});
