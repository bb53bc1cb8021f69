import { randomLcg } from 'd3-random';
import { range } from 'es-toolkit';

// Real names near their real places. The outlines are generated, and are nobody's boundaries.
// prettier-ignore
const PLACES = [
  ['Fourth and Gill', 35.981, -83.918], ['Sequoyah Hills', 35.936, -83.966],
  ['Island Home', 35.955, -83.882], ['Old North Knoxville', 35.987, -83.931],
  ['Fountain City', 36.036, -83.932], ['Bearden', 35.938, -83.998],
  ['Fort Sanders', 35.958, -83.936], ['Parkridge', 35.984, -83.902],
  ['Downtown', 35.965, -83.917], ['Mechanicsville', 35.972, -83.937],
  ['North Hills', 36.007, -83.899], ['Holston Hills', 36.0, -83.845],
  ['Oakwood-Lincoln Park', 36.002, -83.938], ['South Haven', 35.944, -83.888],
  ['Old Sevier', 35.953, -83.905], ['Vestal', 35.932, -83.918],
  ['Lonsdale', 35.986, -83.958], ['Colonial Village', 35.914, -83.885],
  ['West Hills', 35.937, -84.038], ['Marble City', 35.952, -83.968],
  ['Rocky Hill', 35.905, -84.016], ['Norwood', 36.003, -83.988],
  ['Inskip', 36.014, -83.961], ['Burlington', 35.994, -83.87],
  ['Morningside', 35.969, -83.897], ['Lake Forest', 35.927, -83.872],
  ['Beaumont', 35.976, -83.95], ['Lakemoor Hills', 35.913, -83.958],
  ['Belle Morris', 35.997, -83.913], ['West View', 35.967, -83.965],
  ['Chilhowee Park', 35.993, -83.886], ['Alice Bell', 36.025, -83.887],
  ['Whittle Springs', 36.014, -83.918], ['Lindbergh Forest', 35.939, -83.903],
  ['Mount Olive', 35.899, -83.925], ['Cedar Bluff', 35.93, -84.088],
  ['Farragut', 35.885, -84.16], ['Karns', 35.978, -84.11],
  ['Powell', 36.032, -84.028], ['Halls Crossroads', 36.08, -83.93],
];

const CORNERS = 36;
const REACH_DEGREES = 0.017;
const LNG_SCALE = Math.cos((36 * Math.PI) / 180);

/** A ragged ring around a place that stops just short of halfway to each of its neighbors. */
function outlineAround([, lat, lng], random) {
  const neighbors = PLACES.map(([, y, x]) => [(x - lng) * LNG_SCALE, y - lat]);
  const lean = random() * 2 * Math.PI;
  const ring = range(CORNERS).map((corner) => {
    const angle = (corner / CORNERS) * 2 * Math.PI;
    const [dx, dy] = [Math.cos(angle), Math.sin(angle)];
    const halfways = neighbors
      .filter(([x, y]) => x * dx + y * dy > 0)
      .map(([x, y]) => (0.48 * (x * x + y * y)) / (x * dx + y * dy));
    const ragged = REACH_DEGREES * (0.85 + 0.14 * Math.sin(3 * angle + lean) + 0.12 * random());
    const reach = Math.min(ragged, ...halfways);
    return [lng + (reach * dx) / LNG_SCALE, lat + reach * dy].map((n) => Number(n.toFixed(5)));
  });
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}

export function sampleNeighborhoods() {
  const random = randomLcg(0.31);
  return PLACES.map((place) => ({ name: place[0], polygon: outlineAround(place, random) }));
}
