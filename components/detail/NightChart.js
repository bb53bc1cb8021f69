import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { BANDS } from '../../constants/theme.js';
import { bandOf } from '../../functions/domain/ranking.js';
import usePalette from '../../hooks/display/usePalette.js';
import { chartOf } from '../../utils/nightChart.js';
import Caption from '../ui/Caption.js';
import Card from '../ui/Card.js';
import { Row } from '../ui/layout.js';
import Type from '../ui/Type.js';

const WIDTH = 316;
const BARS_HEIGHT = 56;
const CROWD_STEP = 5;
const HEIGHT = BARS_HEIGHT + 4 * CROWD_STEP;

function NightChart({ quarters }) {
  const palette = usePalette();
  const { columns, times, sentence } = chartOf(quarters);
  const pitch = WIDTH / columns.length;
  const width = pitch * 0.78;
  const dash = (index, y) => `M${index * pitch} ${y}h${width}`;

  const gaps = columns.map((column, index) => (column ? '' : dash(index, BARS_HEIGHT - 1.5)));
  const crowds = columns.flatMap((column, index) =>
    Array.from({ length: column ? column.crowd + 1 : 0 }, (_, level) =>
      dash(index, BARS_HEIGHT + (level + 1.2) * CROWD_STEP),
    ),
  );

  return (
    <Card>
      <Type kind="heading">Through the night</Type>
      <View accessible role="img" aria-label={sentence}>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          {columns.map((column, index) => {
            if (!column) return null;
            const height = Math.max((column.score / 100) * BARS_HEIGHT, 6);
            const box = { x: index * pitch, y: BARS_HEIGHT - height, width, height };
            return <Rect key={index} {...box} rx={3} fill={BANDS[bandOf(column.score)].color} />;
          })}
          <Path d={`M0 0${gaps.join('')}`} stroke={palette.line} strokeWidth={3} />
          <Path d={crowds.join('')} stroke={palette.muted} strokeWidth={3} />
        </Svg>
      </View>
      <Row isSpread aria-hidden>
        {times.map((time, index) => (
          <Caption key={index}>{time}</Caption>
        ))}
      </Row>
      <Caption aria-hidden>Taller is better. More lines means busier.</Caption>
    </Card>
  );
}

export default memo(NightChart);
