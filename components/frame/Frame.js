import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, UNDER_HEADER } from '../../constants/theme.js';
import { FootRoomContext } from '../../contexts/FootRoomContext.js';
import usePaints from '../../hooks/display/usePaints.js';
import { Column } from '../ui/layout.js';
import { PinnedText } from '../ui/Type.js';
import AfterFirstFrame from './AfterFirstFrame.js';
import Header from './Header.js';
import StatusBanners from './StatusBanners.js';

/**
 * Every screen's header, banners and body, with a footer that stays above the keyboard.
 * `footRoom` is how much of the body something else covers.
 */
export default function Frame({
  exit = 'back',
  hasBanners = true,
  avoidsKeyboard = true,
  footer,
  footRoom,
  children,
  ...header
}) {
  const { fills } = usePaints();
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      style={[styles.frame, fills.page]}
    >
      <PinnedText>
        <Header exit={exit} {...header} />
        {hasBanners && <StatusBanners style={UNDER_HEADER} />}
      </PinnedText>
      <FootRoomContext value={footRoom ?? (footer ? 0 : bottom)}>
        <Column fills>{children}</Column>
      </FootRoomContext>
      {footer && (
        <Column gap="sm" style={[styles.footer, { paddingBottom: Math.max(bottom, SPACE.lg) }]}>
          <AfterFirstFrame>
            <PinnedText>{footer}</PinnedText>
          </AfterFirstFrame>
        </Column>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  footer: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm },
});
