import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme.js';
import usePaints from '../../hooks/display/usePaints.js';
import Icon from './Icon.js';
import Type from './Type.js';

const KINDS = {
  plain: { fill: 'line', tone: 'text' },
  accent: { fill: 'accent', tone: 'onAccent' },
  alarm: { fill: 'runningLow', tone: 'onRunningLow' },
  sponsor: { fill: 'sponsor', tone: 'onSponsor' },
  page: { fill: 'page', tone: 'text' },
  inverse: { fill: 'text', tone: 'page' },
};

/** `isFixed` keeps it to one line at one size, for the map, where its room is measured ahead. */
export default function Pill({ text, icon, kind = 'plain', isFixed = false }) {
  const { fills } = usePaints();
  const { fill, tone } = KINDS[kind];
  return (
    <View style={[styles.pill, fills[fill]]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Type
        kind="tiny"
        tone={tone}
        allowFontScaling={!isFixed}
        numberOfLines={isFixed ? 1 : undefined}
        style={styles.text}
      >
        {text}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
  },
  text: { flexShrink: 1 },
});
