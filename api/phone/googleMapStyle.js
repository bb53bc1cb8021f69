const hidden = (featureType) => ({ featureType, stylers: [{ visibility: 'off' }] });
const painted = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

/** Streets and water only. Lot lines are hidden, since the map must not single out a house. */
export function googleMapStyle(palette) {
  return [
    painted('all', 'geometry', palette.land),
    painted('all', 'labels.text.fill', palette.muted),
    painted('all', 'labels.text.stroke', palette.land),
    painted('road', 'geometry', palette.isDark ? palette.line : palette.card),
    painted('water', 'geometry', palette.water),
    hidden('administrative.land_parcel'),
    hidden('administrative.neighborhood'),
    hidden('poi'),
    hidden('transit'),
  ];
}
