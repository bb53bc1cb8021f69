// A view is `{ bounds, width, height }`. A box is `{ x, y, width, height }` around its middle.

const GAP = 2;

export function boxAt({ lat, lng }, { bounds, width, height }, size) {
  return {
    x: ((lng - bounds.west) / (bounds.east - bounds.west)) * width,
    y: ((bounds.north - lat) / (bounds.north - bounds.south)) * height,
    width: size.width,
    height: size.height,
  };
}

export function isClearOf(marks, box) {
  return marks.every(
    ({ box: other }) =>
      Math.abs(box.x - other.x) >= (box.width + other.width) / 2 + GAP ||
      Math.abs(box.y - other.y) >= (box.height + other.height) / 2 + GAP,
  );
}
