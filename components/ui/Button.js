import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_SIZE } from '../../constants/theme.js';
import usePaints from '../../hooks/display/usePaints.js';
import Icon from './Icon.js';
import Spinner from './Spinner.js';
import Touchable from './Touchable.js';
import Type from './Type.js';

const KINDS = {
  primary: { fill: 'accent', edge: 'accent', tone: 'onAccent' },
  secondary: { fill: 'card', edge: 'line', tone: 'text' },
  danger: { fill: 'card', edge: 'danger', tone: 'danger' },
  link: { tone: 'link' },
};

export default function Button({
  title,
  label = title,
  icon,
  kind = 'primary',
  isSmall = kind === 'link',
  isBusy = false,
  isDisabled,
  style,
  onPress,
}) {
  const { fills, edges } = usePaints();
  const { fill, edge, tone } = KINDS[kind];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, isSmall && styles.small, fills[fill], edges[edge], style]}
    >
      {isBusy && <Spinner tone={tone} />}
      {icon && !isBusy && <Icon name={icon} size={18} tone={tone} />}
      <Type kind={isSmall ? 'bodyBold' : 'heading'} tone={tone} isCentered style={styles.title}>
        {title}
      </Type>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  small: { minHeight: TOUCH_SIZE, paddingHorizontal: SPACE.md, borderRadius: RADIUS.control },
  title: { flexShrink: 1 },
});
