// A view is `{ bounds, width, height }`. A box is `{ x, y, width, height }` around its middle.

const GAP = 2;
const SHIFTS = [0, 28, -28, 40, -40];

function isClearOf(taken, box) {
  for (const other of taken) {
    const isBeside = Math.abs(box.x - other.x) >= (box.width + other.width) / 2 + GAP;
    if (!isBeside && Math.abs(box.y - other.y) < (box.height + other.height) / 2 + GAP)
      return false;
  }
  return true;
}

/** The `{ point, box }` of a mark of this size, `shift` points above a place. */
export function spotAt({ lat, lng }, { bounds, width, height }, size, shift = 0) {
  const latitudePerPoint = (bounds.north - bounds.south) / height;
  return {
    point: { lat: lat + shift * latitudePerPoint, lng },
    box: {
      x: ((lng - bounds.west) / (bounds.east - bounds.west)) * width,
      y: (bounds.north - lat) / latitudePerPoint - shift,
      width: size.width,
      height: size.height,
    },
  };
}

/**
 * A spot that is clear of the `taken` boxes: on the place, or a step up or down where it `mayGo`.
 */
export function findSpot(place, view, size, taken, mayGo = () => true) {
  for (const shift of SHIFTS) {
    const spot = spotAt(place, view, size, shift);
    if ((shift === 0 || mayGo(spot.point)) && isClearOf(taken, spot.box)) return spot;
  }
  return null;
}
