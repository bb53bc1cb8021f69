import { randomUUID } from 'expo-crypto';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polygon, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { centerOf, partsOf } from '../../functions/domain/outline.js';
import { googleMapStyle } from './googleMapStyle.js';

const CENTERED = { x: 0.5, y: 0.5 };
// Google's map draws dashes only on Android.
const DASHES = Platform.select({ android: [12, 10] });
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
  const [target, setTarget] = useState(null);
  useImperativeHandle(ref, () => ({ show: (bounds) => setTarget({ bounds, isAnimated }) }));
  // Android drops a move that is asked for before the map is ready.
  useEffect(() => {
    if (!isReady || !target) return;
    mapView.current.animateToRegion(toRegion(target.bounds), target.isAnimated ? 300 : 0);
  }, [isReady, target]);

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
  // A changed shape gets new native views. On iOS a polygon keeps its corners unless their number
  // changes, and loses them when it is moved in the list. On Android its colors revert if the map
  // is attached again.
  const version = useMemo(
    () => ({ id: randomUUID(), parts: partsOf(outline).map((rings) => rings.map(toPath)) }),
    [outline],
  );
  const keyOf = (index) => [version.id, fill, stroke, index].join();

  if (isDashed) {
    return version.parts
      .flat()
      .map((path, index) => (
        <Polyline
          key={keyOf(index)}
          coordinates={path}
          strokeColor={stroke}
          strokeWidth={1}
          lineCap="butt"
          lineDashPattern={DASHES}
          tappable={false}
        />
      ));
  }
  return version.parts.map(([edge, ...holes], index) => (
    <Polygon
      key={keyOf(index)}
      coordinates={edge}
      holes={holes}
      fillColor={fill}
      strokeColor={stroke}
      strokeWidth={1.5}
      tappable={false}
    />
  ));
}

/** Google redraws a pin's children on every frame until told that they have settled. */
export function Pin({ point, label, layer = 0, onPress, onMove, children }) {
  const marker = useRef(null);
  const [settledChildren, setSettledChildren] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      // Android does not notice new text in a view whose size is the same.
      if (Platform.OS === 'android') marker.current.redraw();
      setSettledChildren(children);
    }, PIN_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [children]);

  return (
    <Marker
      ref={marker}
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
