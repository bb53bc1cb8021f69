import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../contexts/AdaptersContext.js';
import { useRunningLowText } from '../../hooks/data/useCounty.js';
import { spoken } from '../../utils/text/phrases.js';
import { scoreText } from '../../utils/text/standingText.js';
import Pill from '../ui/Pill.js';

const ALARM = { kind: 'alarm', icon: 'alert-circle' };

function NeighborhoodLabel({
  neighborhood: { id, name },
  lat,
  lng,
  score,
  runningLow,
  showsName,
  spellsOutLow,
  width,
  height,
  onChoose,
}) {
  const { map } = useAdapters();
  const lowText = useRunningLowText();
  const label = spoken(name, scoreText(score), runningLow && lowText);
  const scoreLook = runningLow && !spellsOutLow ? ALARM : { kind: 'page' };
  return (
    <map.Pin point={{ lat, lng }} label={label} onPress={() => onChoose(id)}>
      <View collapsable={false} style={[styles.label, { width, height }]}>
        {score !== null && <Pill isFixed text={score} {...scoreLook} />}
        {showsName && <Pill isFixed kind="page" text={name} />}
        {spellsOutLow && <Pill isFixed text={lowText} {...ALARM} />}
      </View>
    </map.Pin>
  );
}

export default memo(NeighborhoodLabel);

const styles = StyleSheet.create({
  label: { alignItems: 'center', justifyContent: 'space-evenly' },
});
