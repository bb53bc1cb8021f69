import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, SPACE, TOUCH_SIZE } from '../../constants/theme.js';
import { runningLowTitle } from '../../functions/domain/alert.js';
import useAnnouncement from '../../hooks/display/useAnnouncement.js';
import useOpenNeighborhood from '../../hooks/navigation/useOpenNeighborhood.js';
import { dismissAlert, useAlertStore } from '../../stores/alerts/alerts.js';
import { useCountyStore } from '../../stores/county.js';
import { lowBasisText } from '../../utils/text/standingText.js';
import Caption from '../ui/Caption.js';
import Card from '../ui/Card.js';
import IconDisc from '../ui/IconDisc.js';
import { Column, Row } from '../ui/layout.js';
import RoundButton from '../ui/RoundButton.js';
import Touchable from '../ui/Touchable.js';
import Type from '../ui/Type.js';
import Alternatives from './Alternatives.js';

/** Floats over any screen when a saved neighborhood runs low, until it is opened or dismissed. */
export default function AlertBanner() {
  const top = useSafeAreaInsets().top + SPACE.sm;
  const openNeighborhood = useOpenNeighborhood();
  const { ids } = useAlertStore();
  const row = useCountyStore(({ byId }) => ids.map((id) => byId.get(id)).find(Boolean));
  const title = row && runningLowTitle(row.neighborhood.name);
  useAnnouncement(title);
  if (!row) return null;

  const { neighborhood, standing } = row;
  const dismiss = () => dismissAlert(neighborhood.id);
  function open(id) {
    dismiss();
    openNeighborhood(id);
  }

  return (
    <Card role="alert" edge="danger" style={[styles.banner, { top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row>
          <Touchable label={title} onPress={() => open(neighborhood.id)} style={styles.news}>
            <IconDisc icon="notifications" size={TOUCH_SIZE} tone="danger" />
            <Column fills>
              <Type kind="bodyBold">{title}</Type>
              {standing.lowBasis && <Caption>{lowBasisText(standing.lowBasis)}</Caption>}
            </Column>
          </Touchable>
          <RoundButton kind="bare" icon="close" label="Dismiss" onPress={dismiss} />
        </Row>
        <Alternatives neighborhood={neighborhood} onChoose={open} />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    maxHeight: '60%',
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: SPACE.sm },
  news: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
