import { sumBy } from 'es-toolkit';

import { boundsOf, outlineOf } from '../outline.js';

// Surveyed outlines touch themselves, and rounding or simplifying them leaves hairline crossings.
// A test for intersecting edges would refuse those, so this measures how much ground a crossing
// turns inside out, along evenly spaced east-west lines.

const MOST_LINES = 64;
// A scribble passes each line very often, so it gets fewer of them.
const MOST_HITS = 20_000;

// About 500 square meters.
const HARMLESS_SQUARE_DEGREES = 5e-8;
// Each point may add a sliver, so a few tapped corners are held to more than a survey is.
const HARMLESS_SHARE = { perPoint: 0.00002, most: 0.01 };

export function edgesCross(parts) {
  const rings = parts.flat();
  const grounds = rings.map(groundOf);
  const pointCount = sumBy(rings, (ring) => ring.length);
  const share = Math.min(pointCount * HARMLESS_SHARE.perPoint, HARMLESS_SHARE.most);
  const harmless = share * sumBy(grounds, ({ covered }) => covered);
  return sumBy(grounds, ({ twisted }) => twisted) > Math.max(harmless, HARMLESS_SQUARE_DEGREES);
}

/** A ring that never crosses itself goes around all of its ground once, in one direction. */
function groundOf(ring) {
  const { lines, spacing } = scan(ring);
  let [covered, clockwise, counterclockwise] = [0, 0, 0];
  for (const hits of lines) {
    hits.sort((a, b) => a.lng - b.lng);
    let winding = 0;
    for (let at = 1; at < hits.length; at += 1) {
      winding += hits[at - 1].direction;
      const strip = (hits[at].lng - hits[at - 1].lng) * spacing;
      if (winding !== 0) covered += strip;
      if (winding === 1) clockwise += strip;
      if (winding === -1) counterclockwise += strip;
    }
  }
  return { covered, twisted: covered - Math.max(clockwise, counterclockwise) };
}

/** For each line, where the ring's edges pass it, and whether they head north or south. */
function scan(ring) {
  const { south, north } = boundsOf(outlineOf([[ring]]));
  const travel = sumBy(ring.slice(1), (point, at) => Math.abs(point[1] - ring[at][1]));
  const hitsPerLine = travel / (north - south);
  const count = Math.min(Math.ceil(MOST_HITS / hitsPerLine), MOST_LINES);
  const spacing = (north - south) / count;
  const lines = Array.from({ length: count }, () => []);
  const linesBelow = (point) => Math.round((point[1] - south) / spacing);

  for (let at = 1; at < ring.length; at += 1) {
    const from = ring[at - 1];
    const to = ring[at];
    const end = Math.max(linesBelow(from), linesBelow(to));
    for (let line = Math.min(linesBelow(from), linesBelow(to)); line < end; line += 1) {
      const along = (south + (line + 0.5) * spacing - from[1]) / (to[1] - from[1]);
      const lng = from[0] + along * (to[0] - from[0]);
      lines[line].push({ lng, direction: Math.sign(to[1] - from[1]) });
    }
  }
  return { lines, spacing };
}
