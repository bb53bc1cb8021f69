import { outlineOf } from '../outline.js';
import { Refusal } from '../Refusal.js';
import { readParts } from './coordinates.js';
import { edgesCross } from './crossings.js';
import { piecesOf, spansMoreThanAHouse } from './pieces.js';
import { simplified } from './simplified.js';

const MOST_RINGS = 400;

const TOO_SMALL =
  'The outline is under 2 hectares (about 5 acres), which is too near a single house. Please take in a few more blocks.';
const EDGES_CROSS =
  "The outline's edges cross each other. Please move its corners so that they go around in order.";
const TOO_INTRICATE =
  'The outline is too intricate for the map. Please split it into smaller neighborhoods, or draw a simpler one.';

/** An untrusted geometry as an outline fit to store, or a Refusal. A clean one stays as it is. */
export function cleanOutline(geometry) {
  const parts = readParts(geometry).map((rings) => rings.filter(spansMoreThanAHouse));
  if (parts.flat().length > MOST_RINGS) throw new Refusal('invalid', TOO_INTRICATE);
  if (edgesCross(parts)) throw new Refusal('invalid', EDGES_CROSS);

  const pieces = parts.flatMap(piecesOf);
  if (pieces.length === 0) throw new Refusal('invalid', TOO_SMALL);
  // A sliver that was harmless in the whole may not be in what is left of it.
  const lostRings = pieces.flat().length < parts.flat().length;
  if (lostRings && edgesCross(pieces)) throw new Refusal('invalid', EDGES_CROSS);

  const lighter = simplified(pieces);
  if (!lighter) throw new Refusal('invalid', TOO_INTRICATE);
  return outlineOf(lighter);
}
