import { Platform } from 'react-native';

import { useAdapters } from '../../contexts/AdaptersContext.js';
import useAction from '../../hooks/useAction.js';
import { areaLink } from '../../utils/links.js';
import RoundButton from '../ui/RoundButton.js';

export default function MapsButton({ neighborhood }) {
  const { openMaps } = useAdapters();
  const [open] = useAction(() => openMaps(areaLink(neighborhood, Platform.OS)));
  return (
    <RoundButton
      kind="card"
      icon="navigate"
      label={`Open ${neighborhood.name} in maps`}
      onPress={open}
    />
  );
}
