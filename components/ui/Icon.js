import Ionicons from '@expo/vector-icons/Ionicons';

import usePalette from '../../hooks/display/usePalette.js';

export default function Icon({ name, size = 20, tone = 'text', color }) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
}
