import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polygon, PROVIDER_GOOGLE } from 'react-native-maps';

import { centerOf, partsOf, squareMetersOf } from '../../functions/domain/outline.js';
import { googleMapStyle } from './googleMapStyle.js';

const CENTERED = { x: 0.5, y: 0.5 };
const DASHES = [12, 10];
const PIN_SETTLE_MS = 500;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });
const toPath = (ring) => ring.map(([lng, lat]) => toCoordinate({ lat, lng }));

function toRegion(bounds) {
  return {
    ...toCoordinate(centerOf(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

export function Canvas({
  ref,
  initialBounds,
  bottomInset,
  palette,
  isStill,
  isAnimated,
  onBoundsChange,
  onPress,
  onLoad,
  children,
}) {
  const mapView = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const customMapStyle = useMemo(() => googleMapStyle(palette), [palette]);
  useImperativeHandle(ref, () => ({
    show: (bounds) => mapView.current.animateToRegion(toRegion(bounds), isAnimated ? 300 : 0),
  }));

  async function handleReady() {
    setIsReady(true);
    const { northEast, southWest } = await mapView.current.getMapBoundaries();
    onBoundsChange({
      west: southWest.longitude,
      south: southWest.latitude,
      east: northEast.longitude,
      north: northEast.latitude,
    });
  }

  return (
    <MapView
      ref={mapView}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={customMapStyle}
      initialRegion={toRegion(initialBounds)}
      // Keeps Google's logo in sight. Android has no map to pad until it is ready.
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      scrollEnabled={!isStill}
      zoomEnabled={!isStill}
      rotateEnabled={false}
      pitchEnabled={false}
      showsBuildings={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleReady}
      onMapLoaded={onLoad}
      onRegionChangeComplete={(region) => onBoundsChange(toBounds(region))}
      onPress={({ nativeEvent }) => onPress?.(toPoint(nativeEvent.coordinate))}
    >
      {children}
    </MapView>
  );
}

/** Not tappable, so a tap reaches the map and the app decides which outline it means. */
export function Shape({ outline, fill, stroke, isDashed }) {
  const parts = useMemo(() => {
    // On iOS a polygon takes new corners only if their number changes, so a new shape needs a new key.
    const size = squareMetersOf(outline);
    return partsOf(outline).map((rings, i) => ({ key: `${size}-${i}`, paths: rings.map(toPath) }));
  }, [outline]);

  return parts.map(({ key, paths: [edge, ...holes] }) => (
    <Polygon
      key={key}
      coordinates={edge}
      holes={holes}
      fillColor={fill}
      strokeColor={stroke}
      strokeWidth={isDashed ? 1 : 1.5}
      lineDashPattern={isDashed ? DASHES : undefined}
      tappable={false}
    />
  ));
}

/** Google redraws a pin's children on every frame until told that they have settled. */
export function Pin({ point, label, layer = 0, onPress, onMove, children }) {
  const [settledChildren, setSettledChildren] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledChildren(children), PIN_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [children]);

  return (
    <Marker
      coordinate={toCoordinate(point)}
      anchor={CENTERED}
      zIndex={layer}
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      tracksViewChanges={settledChildren !== children}
      draggable={Boolean(onMove)}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onMove(toPoint(nativeEvent.coordinate))}
    >
      {children}
    </Marker>
  );
}
