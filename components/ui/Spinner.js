import { ActivityIndicator } from 'react-native';

import usePalette from '../../hooks/display/usePalette.js';

export default function Spinner({ tone }) {
  return <ActivityIndicator aria-hidden color={usePalette()[tone]} />;
}
