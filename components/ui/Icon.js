import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import usePalette from '../../hooks/display/usePalette.js';

function Icon({ name, size = 20, tone = 'text', color }) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
}

export default memo(Icon);
