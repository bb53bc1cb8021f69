import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { FLOATING_SHADOW, RADIUS, SPACE } from '../../constants/theme.js';
import useAnnouncement from '../../hooks/display/useAnnouncement.js';
import usePaints from '../../hooks/display/usePaints.js';
import useTabClearance from '../../hooks/display/useTabClearance.js';
import { useFeedbackStore } from '../../stores/feedback.js';
import Icon from '../ui/Icon.js';
import { Row } from '../ui/layout.js';
import Type from '../ui/Type.js';

const SHOWN_MS = 4000;

export default function Toast() {
  const toast = useFeedbackStore((feedback) => feedback.toast);
  const { fills } = usePaints();
  const bottom = useTabClearance() + SPACE.sm;
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => useFeedbackStore.setState({ toast: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Row role="status" style={[styles.toast, fills.text, { bottom }]}>
      <Icon name={toast.icon} tone="page" />
      <Type kind="bodyBold" tone="page" style={styles.message}>
        {toast.message}
      </Type>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
