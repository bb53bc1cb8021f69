import { StyleSheet } from 'react-native';

import { CROWD_WORDS, QUESTIONS } from '../../constants/questions.js';
import { CROWD_LEVELS } from '../../functions/domain/report.js';
import { breakdownAt } from '../../functions/domain/standing.js';
import useUnhurried from '../../hooks/data/useUnhurried.js';
import useHasLargeText from '../../hooks/display/useHasLargeText.js';
import { useClockStore } from '../../stores/clock.js';
import { useIsLive } from '../../stores/phase.js';
import Card from '../ui/Card.js';
import { Row } from '../ui/layout.js';
import Meter from '../ui/Meter.js';
import Type from '../ui/Type.js';

function readingOf(name, value) {
  if (value === null) return { share: 0, text: '–', speech: 'no answers yet' };
  if (name === 'crowd') {
    const text = CROWD_WORDS[CROWD_LEVELS[Math.round(value)]];
    return { share: (value + 1) / CROWD_LEVELS.length, text, speech: text };
  }
  return { share: value / 5, text: value.toFixed(1), speech: `${value.toFixed(1)} out of 5` };
}

function Bar({ label, share, text, speech }) {
  return (
    <Row accessible role="img" aria-label={`${label}: ${speech}`} wraps>
      <Type style={useHasLargeText() ? styles.labelAbove : styles.label}>{label}</Type>
      <Meter share={share} />
      <Type kind="metaBold" style={styles.value}>
        {text}
      </Type>
    </Row>
  );
}

export default function BreakdownCard({ summary }) {
  const isLive = useIsLive();
  const now = useUnhurried(useClockStore, (clock) => clock.now);
  return (
    <Card>
      {Object.entries(breakdownAt(summary, now, isLive)).map(([name, value]) => (
        <Bar key={name} label={QUESTIONS[name].label} {...readingOf(name, value)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 108 },
  labelAbove: { width: '100%' },
  value: { minWidth: 62, textAlign: 'right' },
});
