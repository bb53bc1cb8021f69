import { startTransition, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../contexts/AdaptersContext.js';
import usePalette from '../../hooks/display/usePalette.js';
import useReducedMotion from '../../hooks/display/useReducedMotion.js';

/**
 * The handed-in map, themed and measured. `children` may be a function of the view,
 * `{ bounds, width, height }`, which leaves out the `bottomInset`. Draws nothing without a map.
 */
export default function AreaMap({ bottomInset = 0, onBoundsChange, style, children, ...canvas }) {
  const { map } = useAdapters();
  const palette = usePalette();
  const isAnimated = !useReducedMotion();
  const [size, setSize] = useState(null);
  const [bounds, setBounds] = useState(null);
  const view = useMemo(
    () => size && bounds && { bounds, width: size.width, height: size.height - bottomInset },
    [size, bounds, bottomInset],
  );
  if (!map) return null;

  function handleLayout({ nativeEvent: { layout } }) {
    const isNew = layout.width !== size?.width || layout.height !== size.height;
    if (layout.width > 0 && isNew) setSize(layout);
  }

  function handleBoundsChange(next) {
    startTransition(() => {
      setBounds(next);
      onBoundsChange?.(next);
    });
  }

  return (
    <View style={[styles.map, { backgroundColor: palette.land }, style]} onLayout={handleLayout}>
      <map.Canvas
        // Pins are bitmaps on a phone, so a new theme needs new ones.
        key={palette.page}
        palette={palette}
        isAnimated={isAnimated}
        bottomInset={bottomInset}
        onBoundsChange={handleBoundsChange}
        {...canvas}
        initialBounds={bounds ?? canvas.initialBounds}
      >
        {typeof children === 'function' ? view && children(view) : children}
      </map.Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
});
