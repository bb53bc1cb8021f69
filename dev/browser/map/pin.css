.leaflet-marker-icon {
  display: flex !important;
  align-items: center;
  justify-content: center;
}

.pin {
  flex: none;
}

/* On a phone a pin is one bitmap. Here each of its views would be a layer to sort and paint. */
.pin * {
  position: static !important;
  z-index: auto !important;
}
