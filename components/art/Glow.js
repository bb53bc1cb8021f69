import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import usePalette from '../../hooks/display/usePalette.js';

const RADIUS = 125;

/** The porch light in every header. */
function Glow({ style }) {
  const id = useId();
  const { accent } = usePalette();
  return (
    <View aria-hidden style={style}>
      <Svg width={RADIUS * 2} height={RADIUS * 2}>
        <Defs>
          <RadialGradient id={id}>
            <Stop offset="0" stopColor={accent} stopOpacity={0.42} />
            <Stop offset="1" stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

export default memo(Glow);
