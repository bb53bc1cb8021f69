import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE, TOUCH_SIZE } from '../../constants/theme.js';
import useHasLargeText from '../../hooks/display/useHasLargeText.js';
import usePalette from '../../hooks/display/usePalette.js';
import useBackButton from '../../hooks/navigation/useBackButton.js';
import Glow from '../art/Glow.js';
import Icon from '../ui/Icon.js';
import { Row } from '../ui/layout.js';
import RoundButton from '../ui/RoundButton.js';
import Touchable from '../ui/Touchable.js';
import Type from '../ui/Type.js';

const EXITS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

const LONG_TITLE = 24;

/**
 * `titleAction` is `{ label, onPress }`, and makes the title a button. `onExit` replaces going
 * back.
 */
export default function Header({ eyebrow, title, titleAction, exit, onExit, actions }) {
  const navigation = useNavigation();
  const palette = usePalette();
  const paddingTop = useSafeAreaInsets().top + SPACE.md;
  useBackButton(onExit);
  const eyebrowLines = useHasLargeText() ? 2 : 1;
  const Titles = titleAction ? Touchable : View;

  return (
    <Row style={[styles.header, { paddingTop, backgroundColor: palette.header }]}>
      <Glow style={styles.glow} />
      {exit && <RoundButton {...EXITS[exit]} onPress={onExit ?? navigation.goBack} />}
      <Titles style={styles.titles} {...titleAction}>
        <Type kind="meta" tone="onHeaderMuted" numberOfLines={eyebrowLines}>
          {eyebrow}
        </Type>
        <Row gap="xs">
          <Type
            role="heading"
            kind={title.length > LONG_TITLE ? 'heading' : 'title'}
            tone="onHeader"
            style={styles.title}
            numberOfLines={3}
          >
            {title}
          </Type>
          {titleAction && <Icon name="chevron-down" tone="onHeader" />}
        </Row>
      </Titles>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    overflow: 'hidden',
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.lg,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  glow: { position: 'absolute', right: -45, bottom: -50 },
  titles: { flex: 1, minHeight: TOUCH_SIZE },
  title: { flexShrink: 1 },
});
