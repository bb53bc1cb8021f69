import { noop } from 'es-toolkit';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, UNDER_HEADER_CORNERS } from '../../constants/theme.js';
import { centerOf } from '../../functions/domain/outline.js';
import useUnhurried from '../../hooks/data/useUnhurried.js';
import useTabClearance from '../../hooks/display/useTabClearance.js';
import useOpenNeighborhood from '../../hooks/navigation/useOpenNeighborhood.js';
import useSignedInNavigate from '../../hooks/navigation/useSignedInNavigate.js';
import useTileWatch from '../../hooks/navigation/useTileWatch.js';
import useAction from '../../hooks/useAction.js';
import { useCountyStore } from '../../stores/county.js';
import { locate, useLocationStore } from '../../stores/location.js';
import { useMapViewStore } from '../../stores/mapView.js';
import {
  coverageAt,
  KNOXVILLE_BOUNDS,
  neighborhoodAt,
  surroundingsOf,
} from '../../utils/map/geography.js';
import Banner from '../feedback/Banner.js';
import StatusBanners from '../frame/StatusBanners.js';
import RoundButton from '../ui/RoundButton.js';
import AreaMap from './AreaMap.js';
import Legend from './Legend.js';
import MapCard from './MapCard.js';
import MapFailureBanner from './MapFailureBanner.js';
import MapMarks from './MapMarks.js';
import NeighborhoodShapes from './NeighborhoodShapes.js';

const CARD_ROOM = 92;

export default function HomeMap() {
  const canvas = useRef(null);
  const clearance = useTabClearance();
  const openNeighborhood = useOpenNeighborhood();
  const navigateSignedIn = useSignedInNavigate();
  const handleTilesLoaded = useTileWatch();
  const neighborhoods = useUnhurried(useCountyStore, (county) => county.neighborhoods);
  const mayLocate = useLocationStore((location) => location.isAllowed);
  const [bounds, setBounds] = useState(KNOXVILLE_BOUNDS);
  const { isInsideBox, isCovered } = useMemo(
    () => coverageAt(neighborhoods, centerOf(bounds)),
    [neighborhoods, bounds],
  );

  const show = (target) => canvas.current?.show(target);
  const [showMe, isLocating] = useAction(async () => show(surroundingsOf(await locate())));

  useEffect(() => {
    function startThereIfCovered(position) {
      const coverage = coverageAt(useCountyStore.getState().neighborhoods, position);
      if (coverage.isCovered) canvas.current?.show(surroundingsOf(position));
    }
    if (mayLocate) locate().then(startThereIfCovered, noop);
  }, [mayLocate]);

  function handleBoundsChange(next) {
    setBounds(next);
    useMapViewStore.setState({ center: centerOf(next) });
  }

  function handlePress(point) {
    const tapped = neighborhoodAt(neighborhoods, point);
    if (tapped) openNeighborhood(tapped.id);
  }

  return (
    <>
      <AreaMap
        ref={canvas}
        initialBounds={KNOXVILLE_BOUNDS}
        bottomInset={clearance + CARD_ROOM}
        onBoundsChange={handleBoundsChange}
        onPress={handlePress}
        onLoad={handleTilesLoaded}
        style={UNDER_HEADER_CORNERS}
      >
        {(view) => (
          <>
            <NeighborhoodShapes />
            <MapMarks view={view} onZoom={show} />
          </>
        )}
      </AreaMap>
      <View style={[styles.overlay, { paddingBottom: clearance + SPACE.xs }]}>
        <Legend />
        <StatusBanners />
        <MapFailureBanner />
        {!isInsideBox && (
          <Banner
            icon="compass"
            title="You're outside the area we cover"
            action={{ title: 'Back to Knoxville', onPress: () => show(KNOXVILLE_BOUNDS) }}
          />
        )}
        <View style={styles.middle}>
          <RoundButton
            kind="card"
            icon="star-outline"
            label="Our night"
            onPress={() => navigateSignedIn('OurNight')}
          />
          {mayLocate && (
            <RoundButton
              kind="card"
              icon="locate"
              label="Near me"
              isBusy={isLocating}
              onPress={showMe}
            />
          )}
        </View>
        <MapCard bounds={bounds} isCovered={isCovered} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, gap: SPACE.sm, padding: SPACE.lg, pointerEvents: 'box-none' },
  middle: {
    flex: 1,
    gap: SPACE.sm,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
