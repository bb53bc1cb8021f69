import { StyleSheet, View } from 'react-native';

import { RADIUS, translucent } from '../../constants/theme.js';
import usePalette from '../../hooks/display/usePalette.js';
import Icon from './Icon.js';

export default function IconDisc({ icon, size, tone = 'link' }) {
  const backgroundColor = translucent(usePalette()[tone], 0.14);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
