import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PORCH_GLOW, RADIUS, SPACE, TOUCH_SIZE } from '../../constants/theme.js';
import useHasLargeText from '../../hooks/display/useHasLargeText.js';
import usePaints from '../../hooks/display/usePaints.js';
import useBackButton from '../../hooks/navigation/useBackButton.js';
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
  const { fills } = usePaints();
  const paddingTop = useSafeAreaInsets().top + SPACE.md;
  useBackButton(onExit);
  const eyebrowLines = useHasLargeText() ? 2 : 1;
  const Titles = titleAction ? Touchable : View;

  return (
    <Row style={[styles.header, fills.header, { paddingTop }]}>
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
    ...PORCH_GLOW,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.lg,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  titles: { flex: 1, minHeight: TOUCH_SIZE },
  title: { flexShrink: 1 },
});
