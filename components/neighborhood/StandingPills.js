import { StyleSheet } from 'react-native';

import { useRunningLowText } from '../../hooks/data/useCounty.js';
import { lowBasisText } from '../../utils/text/standingText.js';
import { Row } from '../ui/layout.js';
import Pill from '../ui/Pill.js';

export default function StandingPills({ standing: { runningLow, lowBasis, familyFriendly } }) {
  const lowText = useRunningLowText();
  if (!runningLow && !familyFriendly) return null;
  return (
    <Row gap="xs" wraps style={styles.pills}>
      {runningLow && (
        <Pill kind="alarm" icon="alert-circle" text={`${lowText} · ${lowBasisText(lowBasis)}`} />
      )}
      {familyFriendly && <Pill icon="people" text="Family-friendly" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: 6 },
});
