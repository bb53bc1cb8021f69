import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme.js';
import usePaints from '../../hooks/display/usePaints.js';
import { widened } from '../../utils/map/geography.js';
import AreaMap from './AreaMap.js';

/** A still map of `bounds`, for inside a page that scrolls. */
export default function MapSnippet({ bounds, children }) {
  return (
    <AreaMap
      key={Object.values(bounds).join()}
      isStill
      initialBounds={widened(bounds)}
      style={[styles.snippet, usePaints().edges.line]}
    >
      {children}
    </AreaMap>
  );
}

const styles = StyleSheet.create({
  snippet: { height: 190, borderRadius: RADIUS.card, borderWidth: 1, pointerEvents: 'none' },
});
