import 'leaflet/dist/leaflet.css';
import './leafletMap.css';

import L from 'leaflet';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';

import { COUNTY_OUTLINE } from '../../functions/domain/knoxCounty.js';
import { HIGHWAYS, RIVERS } from '../samples/landmarks.js';
import { hasFault } from './environment.js';

const FILL = { position: 'absolute', inset: 0, zIndex: 0, background: 'none' };

const LeafletContext = createContext(null);

function fit(leaflet, { west, south, east, north }, bottomInset) {
  const corners = L.latLngBounds([south, west], [north, east]);
  leaflet.fitBounds(corners, { paddingBottomRight: [0, bottomInset], animate: false });
}

function visibleBounds(leaflet, bottomInset) {
  const { lat: north, lng: west } = leaflet.containerPointToLatLng([0, 0]);
  const corner = leaflet.containerPointToLatLng(leaflet.getSize().subtract([0, bottomInset]));
  return { west, south: corner.lat, east: corner.lng, north };
}

function useLayer(layer) {
  const leaflet = use(LeafletContext);
  useEffect(() => {
    layer.addTo(leaflet);
    return () => layer.remove();
  }, [layer, leaflet]);
}

/** There is no tile server, so a sketch of the county stands in for streets. */
function Backdrop({ palette }) {
  const layer = useMemo(() => {
    const line = (color, weight) => ({ color, weight, fill: false, pane: 'tilePane' });
    return L.layerGroup([
      L.polyline(RIVERS, line(palette.water, 9)),
      L.polyline(HIGHWAYS, line(palette.isDark ? palette.line : palette.card, 3)),
      L.geoJSON(COUNTY_OUTLINE, line(palette.muted, 1)),
    ]);
  }, [palette]);
  useLayer(layer);
  return null;
}

export function Canvas({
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
    const gestures = ['dragging', 'scrollWheelZoom', 'touchZoom', 'keyboard'];
    const created = L.map(element.current, {
      ...Object.fromEntries(gestures.map((name) => [name, !isStill])),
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

export function Shape({ outline, fill, stroke, isDashed }) {
  const layer = useMemo(() => L.geoJSON(outline, { interactive: false }), [outline]);
  useLayer(layer);
  useEffect(() => {
    const edge = isDashed ? { weight: 1, dashArray: '4 4' } : { weight: 1.5, dashArray: null };
    layer.setStyle({ ...edge, color: stroke, fillColor: fill, fillOpacity: 1 });
  }, [layer, fill, stroke, isDashed]);
  return null;
}

export function Pin({ point: { lat, lng }, label, layer = 0, onPress, onMove, children }) {
  const [{ marker, holder }] = useState(() => {
    const html = L.DomUtil.create('div', 'pin');
    const icon = L.divIcon({ html, className: '', iconSize: [0, 0] });
    const options = {
      icon,
      keyboard: false,
      draggable: Boolean(onMove),
      zIndexOffset: layer * 1000,
    };
    return { marker: L.marker([lat, lng], options), holder: html };
  });
  useLayer(marker);
  useEffect(() => {
    marker.setLatLng([lat, lng]);
  }, [marker, lat, lng]);
  useEffect(() => {
    const handlers = { click: () => onPress?.(), dragend: () => onMove({ ...marker.getLatLng() }) };
    marker.on(handlers);
    return () => marker.off(handlers);
  }, [marker, onPress, onMove]);

  return createPortal(
    <div role={onPress && 'button'}>
      <div role="img" aria-label={label}>
        {children}
      </div>
    </div>,
    holder,
  );
}
