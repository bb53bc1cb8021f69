import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import usePalette from '../../hooks/display/usePalette.js';
import Icon from '../ui/Icon.js';

export default function PlacePin(props) {
  const { map } = useAdapters();
  const { accent, text } = usePalette();
  return (
    <map.Pin label="The place" layer={1} {...props}>
      <View
        collapsable={false}
        style={[styles.pin, { backgroundColor: accent, borderColor: text }]}
      >
        <Icon name="location" tone="onAccent" />
      </View>
    </map.Pin>
  );
}

const styles = StyleSheet.create({
  pin: { padding: 7, borderRadius: RADIUS.pill, borderWidth: 2 },
});
