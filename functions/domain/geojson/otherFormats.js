const CONVERT = 'Open it in QGIS or at mapshaper.org, export it as GeoJSON, and import that.';

const NOT_GEOJSON =
  "This doesn't look like GeoJSON. Please choose a .geojson file, or paste the whole text of one.";
const BAD_START =
  'This GeoJSON has other text in front of it, or is missing its start. Please copy everything from its first { to its last }.';
const CUT_OFF =
  'This GeoJSON is cut off before its end. Please download it again, or paste the whole text.';
const MISTYPED =
  'This GeoJSON has a mistake in it, such as a stray comma, a curly quote or a NaN. Please export a fresh copy, or find the spot at geojson.io.';

// Tried in order on the start of the text.
const OPENINGS = [
  [/^$/, "This file is empty. Please download it again, or paste the GeoJSON's text."],
  [/^PK/, `This is a zip file, probably a shapefile or a KMZ. ${CONVERT}`],
  [/^\0\0'/, `This is part of a shapefile. ${CONVERT}`],
  [/^SQLite/, 'This is a GeoPackage. Open it in QGIS, export it as GeoJSON, and import that.'],
  [
    /^[^\0]{0,3}(\0[^\0]){2}/,
    "This file was saved as UTF-16, which we can't read. Please save it again as UTF-8.",
  ],
  [/^(<[^]*)?<(\w+:)?kml\b/i, `This is KML, the format of Google Earth and My Maps. ${CONVERT}`],
  [
    /^<(!doctype )?html/i,
    "This is a web page, not the map file itself. Look for the page's GeoJSON download.",
  ],
  [/^\W?\{.*\}\s*\n\W?\{/, `This is GeoJSON with a separate feature on each line. ${CONVERT}`],
];
const OPENING_LENGTH = 20_000;

/** What text that failed to parse seems to be, and the way from there to GeoJSON. */
export function explainText(text) {
  const opening = text.slice(0, OPENING_LENGTH);
  const [, message] = OPENINGS.find(([pattern]) => pattern.test(opening)) ?? [];
  if (message) return message;
  if (!/^(\[\s*)?\{/.test(opening))
    return opening.includes('"coordinates"') ? BAD_START : NOT_GEOJSON;
  return leavesBracketsOpen(text) ? CUT_OFF : MISTYPED;
}

/** The same for JSON that is not GeoJSON. */
export function explainJson(root) {
  if (root?.type === 'Topology') return `This is TopoJSON, a cousin of GeoJSON. ${CONVERT}`;
  return isEsriJson(root)
    ? "This is Esri JSON, from ArcGIS. Download it again as GeoJSON, or put f=geojson in the link's address."
    : NOT_GEOJSON;
}

export function isEsriJson(root) {
  const first = root?.features?.[0] ?? root?.[0] ?? root;
  const hasRings = Boolean((first?.geometry ?? first)?.rings);
  return hasRings || (!root?.type && Boolean(root?.geometryType));
}

function leavesBracketsOpen(text) {
  let depth = 0;
  for (let at = 0; at < text.length; at += 1) {
    if (text[at] === '{' || text[at] === '[') depth += 1;
    else if (text[at] === '}' || text[at] === ']') depth -= 1;
  }
  return depth > 0;
}
