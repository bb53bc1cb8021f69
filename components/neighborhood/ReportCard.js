import { StyleSheet } from 'react-native';

import { CROWD_WORDS } from '../../constants/questions.js';
import { SPACE } from '../../constants/theme.js';
import useUnhurried from '../../hooks/data/useUnhurried.js';
import { useClockStore } from '../../stores/clock.js';
import { dotted } from '../../utils/text/phrases.js';
import { agoText } from '../../utils/text/timeText.js';
import Card from '../ui/Card.js';
import { Row } from '../ui/layout.js';
import Pill from '../ui/Pill.js';
import RoundButton from '../ui/RoundButton.js';
import Type from '../ui/Type.js';

const SUPPLY_PILLS = {
  plenty: { text: 'Plenty of candy' },
  some: { text: 'Some candy' },
  low: { text: 'Low on candy', kind: 'alarm' },
};

export default function ReportCard({ report, title, onMore, children }) {
  const ago = useUnhurried(useClockStore, ({ now }) => agoText(report.createdAt, now));
  return (
    <Card style={styles.card}>
      {title && <Type kind="heading">{title}</Type>}
      <Type kind="meta" tone="muted">
        {dotted(
          ago,
          `Candy ${report.candyQuality}`,
          `Participation ${report.participation}`,
          `Decor ${report.decorations}`,
          report.editedAt && 'edited',
        )}
      </Type>
      {Boolean(report.note) && <Type>{report.note}</Type>}
      <Row>
        <Row gap="xs" wraps style={styles.pills}>
          <Pill {...SUPPLY_PILLS[report.supply]} />
          <Pill text={`${CROWD_WORDS[report.crowd]} crowd`} />
        </Row>
        {onMore && (
          <RoundButton
            kind="bare"
            icon="ellipsis-horizontal"
            label={`Flag or block the report from ${ago}`}
            onPress={onMore}
            style={styles.more}
          />
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  pills: { flex: 1 },
  more: { margin: -SPACE.md },
});
