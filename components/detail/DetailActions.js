import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_SIZE } from '../../constants/theme.js';
import useShareRows from '../../hooks/useShareRows.js';
import AfterFirstFrame from '../frame/AfterFirstFrame.js';
import { Row } from '../ui/layout.js';
import RoundButton from '../ui/RoundButton.js';
import SaveButton from './SaveButton.js';

/** The last part of the header to slide into sight. Its room is kept, so the title stays put. */
export default function DetailActions({ row }) {
  const share = useShareRows();
  return (
    <Row style={styles.actions}>
      <AfterFirstFrame>
        <RoundButton icon="share-outline" label="Share" onPress={() => share([row])} />
        <SaveButton neighborhoodId={row.neighborhood.id} />
      </AfterFirstFrame>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { width: 2 * TOUCH_SIZE + SPACE.sm },
});
