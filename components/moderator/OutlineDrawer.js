import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TOUCH_SIZE } from '../../constants/theme.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { cleanOutline } from '../../functions/domain/geojson.js';
import { outlineOf } from '../../functions/domain/outline.js';
import usePaints from '../../hooks/display/usePaints.js';
import useAction from '../../hooks/useAction.js';
import HighlightShape from '../map/HighlightShape.js';
import MapEditorFrame from '../map/MapEditorFrame.js';
import ButtonRow from '../ui/ButtonRow.js';
import Caption from '../ui/Caption.js';

function outlineThrough(corners) {
  if (corners.length < 3) return null;
  return outlineOf([[[...corners, corners[0]].map(({ lat, lng }) => [lng, lat])]]);
}

/** `history` holds the corners after each step so far, so that undo takes back a move too. */
export default function OutlineDrawer({ history, onChange, initialBounds, onDone, onExit }) {
  const { map } = useAdapters();
  const { fills, edges } = usePaints();
  const corners = useMemo(() => history.at(-1) ?? [], [history]);
  const outline = useMemo(() => outlineThrough(corners), [corners]);
  const [finish] = useAction(() => onDone(cleanOutline(outline)));
  const step = (next) => onChange([...history, next]);

  const buttons = [
    {
      title: 'Undo',
      icon: 'arrow-undo',
      isDisabled: history.length === 0,
      onPress: () => onChange(history.slice(0, -1)),
    },
    { title: 'Use this outline', kind: 'primary', isDisabled: !outline, onPress: finish },
  ];

  return (
    <MapEditorFrame
      eyebrow="Tap each corner in turn"
      title="Draw the outline"
      initialBounds={initialBounds}
      onExit={onExit}
      onPress={(point) => step([...corners, point])}
      footer={
        <>
          <Caption isCentered>Hold a corner and drag to move it.</Caption>
          <ButtonRow buttons={buttons} />
        </>
      }
    >
      {outline && <HighlightShape outline={outline} />}
      {corners.map((corner, index) => (
        <map.Pin
          key={index}
          point={corner}
          label={`Corner ${index + 1}`}
          layer={1}
          onMove={(moved) => step(corners.map((each) => (each === corner ? moved : each)))}
        >
          <View collapsable={false} style={styles.handle}>
            <View style={[styles.corner, fills.accent, edges.text]} />
          </View>
        </map.Pin>
      ))}
    </MapEditorFrame>
  );
}

const styles = StyleSheet.create({
  handle: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  corner: { width: 20, height: 20, borderRadius: RADIUS.pill, borderWidth: 3 },
});
