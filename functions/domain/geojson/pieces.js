import { orderBy, partition } from 'es-toolkit';

import { boundsOf, outlineContains, outlineOf, squareMetersOf } from '../outline.js';

const LEAST_SQUARE_METERS = 20_000;

const sizeOf = (rings) => squareMetersOf(outlineOf([rings]));

/** Goes by the ring's box, since a bow tie's halves cancel out and make it seem to have no area. */
export function spansMoreThanAHouse(ring) {
  if (ring.length < 4) return false;
  const { west, south, east, north } = boundsOf(outlineOf([[ring]]));
  // prettier-ignore
  const box = [[west, south], [east, south], [east, north], [west, north], [west, south]];
  return sizeOf([box]) >= LEAST_SQUARE_METERS;
}

/**
 * One polygon's rings as proper parts, wound as RFC 7946 asks, with nothing house-sized left.
 * The largest ring and its holes come first, then any islands that were listed as holes.
 */
export function piecesOf(rings) {
  const measured = rings.map(counterclockwise).map((ring) => ({ ring, size: sizeOf([ring]) }));
  const large = measured.filter(({ size }) => size >= LEAST_SQUARE_METERS);
  const [shell, ...others] = orderBy(large, ['size'], ['desc']).map(({ ring }) => ring);
  if (!shell) return [];

  const [holes, islands] = partition(others, (ring) => reachesInto(shell, ring));
  const mainland = [shell, ...holes.map((hole) => [...hole].reverse())];
  const pieces = [mainland, ...islands.map((island) => [island])];
  return pieces.filter((piece) => piece.length === 1 || sizeOf(piece) >= LEAST_SQUARE_METERS);
}

function counterclockwise(ring) {
  let turning = 0;
  for (let at = 1; at < ring.length; at += 1) {
    turning += (ring[at][0] - ring[at - 1][0]) * (ring[at][1] + ring[at - 1][1]);
  }
  return turning > 0 ? [...ring].reverse() : ring;
}

// Three points are tried, since rounding can push a hole that touches its shell just outside it.
function reachesInto(shell, ring) {
  return [0, 1 / 3, 2 / 3].some((share) => {
    const [lng, lat] = ring[Math.floor(share * ring.length)];
    return outlineContains(outlineOf([[shell]]), { lat, lng });
  });
}
