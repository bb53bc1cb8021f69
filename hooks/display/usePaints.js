import { isString, mapValues, memoize, pickBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import usePalette from './usePalette.js';

const paintsOf = memoize((palette) => {
  const sheetOf = (property) =>
    StyleSheet.create(mapValues(pickBy(palette, isString), (color) => ({ [property]: color })));
  return {
    inks: sheetOf('color'),
    fills: sheetOf('backgroundColor'),
    edges: sheetOf('borderColor'),
  };
});

/** The palette's colors as styles that are made once: `inks.muted`, `fills.card`, `edges.line`. */
export default function usePaints() {
  return paintsOf(usePalette());
}
