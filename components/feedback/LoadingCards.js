import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme.js';
import usePaints from '../../hooks/display/usePaints.js';
import Card from '../ui/Card.js';
import { Column } from '../ui/layout.js';

export default function LoadingCards({ count = 4 }) {
  const fill = usePaints().fills.line;
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      {range(count).map((index) => (
        <Card key={index} isRow style={{ opacity: 1 - index / (count + 1) }}>
          <Column fills gap="sm">
            <View style={[styles.title, fill]} />
            <View style={[styles.line, fill]} />
          </Column>
          <View style={[styles.tile, fill]} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { width: '55%', height: SPACE.lg, borderRadius: RADIUS.pill },
  line: { width: '80%', height: SPACE.md, borderRadius: RADIUS.pill },
  tile: { width: 54, height: 54, borderRadius: RADIUS.control },
});
