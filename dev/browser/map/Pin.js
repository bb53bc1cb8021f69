import './pin.css';

import L from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { useLayer } from './layers.js';

/** Leaflet places a marker in 3D, which has the browser composite each one by itself. */
const FlatMarker = L.Marker.extend({
  update() {
    L.Marker.prototype.update.call(this);
    const element = this.getElement();
    const { x, y } = L.DomUtil.getPosition(element);
    element.style.transform = `translate(${x}px, ${y}px)`;
    return this;
  },
});

export default function Pin({ point: { lat, lng }, label, layer = 0, onPress, onMove, children }) {
  const [{ marker, holder }] = useState(() => {
    const html = L.DomUtil.create('div', 'pin');
    const icon = L.divIcon({ html, className: '', iconSize: [0, 0] });
    const options = {
      icon,
      keyboard: false,
      draggable: Boolean(onMove),
      zIndexOffset: layer * 1000,
    };
    return { marker: new FlatMarker([lat, lng], options), holder: html };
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
