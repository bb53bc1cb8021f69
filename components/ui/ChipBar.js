import { xor } from 'es-toolkit';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import Chip from './Chip.js';

/** The empty state of a list that its filters have emptied. */
export function filteredOut(onChange) {
  return {
    icon: 'funnel',
    title: 'Nothing matches right now',
    message: 'Try fewer filters to see more.',
    action: { title: 'Clear filters', onPress: () => onChange([]) },
  };
}

/** A line of filters, each `{ key, label }`. `chosen` lists the keys that are on. */
export default function ChipBar({ filters, chosen, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {filters.map(({ key, label }) => (
        <Chip
          key={key}
          label={label}
          isOn={chosen.includes(key)}
          onPress={() => onChange(xor(chosen, [key]))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
});
