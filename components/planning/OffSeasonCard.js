import { useNavigation } from '@react-navigation/native';

import useRecaps from '../../hooks/data/useRecaps.js';
import { usePhaseStore } from '../../stores/phase.js';
import MenuRow from '../ui/MenuRow.js';
import Highlight from './Highlight.js';

/** Between seasons: last Halloween's best, and when voting opens. */
export default function OffSeasonCard() {
  const navigation = useNavigation();
  const { text } = usePhaseStore();
  const [best] = useRecaps();
  if (!best) {
    return (
      <MenuRow
        icon="hourglass"
        title={text.status}
        detail="Until then, find and save the neighborhoods you like."
      />
    );
  }
  return (
    <Highlight
      kicker={`Best of Halloween ${best.year}`}
      name={best.name}
      score={best.score}
      reason={text.status}
      onPress={() => navigation.navigate('LastHalloween')}
    />
  );
}
