import 'leaflet/dist/leaflet.css';

import L from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import { hasFault } from '../environment.js';
import Backdrop from './Backdrop.js';
import { LeafletContext } from './layers.js';

const FILL = { position: 'absolute', inset: 0, zIndex: 0, background: 'none' };

function fit(leaflet, { west, south, east, north }, bottomInset) {
  const corners = L.latLngBounds([south, west], [north, east]);
  leaflet.fitBounds(corners, { paddingBottomRight: [0, bottomInset], animate: false });
}

function visibleBounds(leaflet, bottomInset) {
  const { lat: north, lng: west } = leaflet.containerPointToLatLng([0, 0]);
  const corner = leaflet.containerPointToLatLng(leaflet.getSize().subtract([0, bottomInset]));
  return { west, south: corner.lat, east: corner.lng, north };
}

export default function Canvas({
  ref,
  initialBounds,
  bottomInset,
  palette,
  isStill,
  onBoundsChange,
  onPress,
  onLoad,
  children,
}) {
  const element = useRef(null);
  const [leaflet, setLeaflet] = useState(null);
  useImperativeHandle(ref, () => ({
    show: (bounds) => leaflet && fit(leaflet, bounds, bottomInset),
  }));

  const handleMove = useEffectEvent(({ target }) =>
    onBoundsChange(visibleBounds(target, bottomInset)),
  );
  const handleClick = useEffectEvent(({ latlng: { lat, lng } }) => onPress?.({ lat, lng }));
  const create = useEffectEvent(() => {
    const gestures = ['dragging', 'scrollWheelZoom', 'touchZoom'];
    const created = L.map(element.current, {
      ...Object.fromEntries(gestures.map((name) => [name, !isStill])),
      preferCanvas: true,
      keyboard: false,
      doubleClickZoom: false,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      zoomAnimation: false,
      zoomSnap: 0.25,
      maxZoom: 18,
    }).on({ moveend: handleMove, click: handleClick });
    fit(created, initialBounds, bottomInset);
    setLeaflet(created);
    if (!hasFault('tiles')) onLoad?.();
    return created;
  });

  useEffect(() => {
    let created;
    // A screen that is not in front has no size, and Leaflet needs one.
    const observer = new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.height === 0) return;
      created ??= create();
      created.invalidateSize();
    });
    observer.observe(element.current);
    return () => {
      observer.disconnect();
      created?.remove();
    };
  }, []);

  return (
    <LeafletContext value={leaflet}>
      <div ref={element} role="region" aria-label="Map" style={FILL} />
      {leaflet && <Backdrop palette={palette} />}
      {leaflet && children}
    </LeafletContext>
  );
}
