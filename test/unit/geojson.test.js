import { range } from 'es-toolkit';
import fc from 'fast-check';

import {
  LONGEST_NAME,
  MOST_BYTES,
  MOST_NEIGHBORHOODS,
  nameKey,
  nameOf,
  readNeighborhoods,
  tidyName,
  TOO_LARGE,
  writeNeighborhoods,
} from '../../functions/domain/geojson.js';
import { ASHWOOD, BIRCHWOOD, square } from '../support/fixtures.js';

const feature = (properties, geometry = square()) => ({ type: 'Feature', properties, geometry });
const fileOf = (features) => JSON.stringify({ type: 'FeatureCollection', features }, null, 1);
const namesIn = (text) => readNeighborhoods(text).neighborhoods.map(({ name }) => name);
const moved = (move) => ({ type: 'Polygon', coordinates: [square().coordinates[0].map(move)] });

const FILE = fileOf([feature({ name: 'Ashwood' })]);
const PIN = { type: 'Point', coordinates: [-83.92, 35.96] };
const IN_FEET = feature(
  {},
  moved(([x, y]) => [x * -30_000, y * 17_000]),
);
const SWAPPED = feature(
  {},
  moved(([x, y]) => [y, x]),
);

describe('files', () => {
  test.each([
    ['a FeatureCollection', FILE],
    ['a Feature', JSON.stringify(feature(null))],
    ['a bare geometry', JSON.stringify(square())],
    ['a list of features', JSON.stringify([feature({})])],
    [
      'an area with a pin',
      JSON.stringify({ type: 'GeometryCollection', geometries: [PIN, square()] }),
    ],
    ['a crs member', FILE.replace('{', '{"crs":{"type":"name"},')],
    ['a byte-order mark and CRLF', `\ufeff${FILE.replaceAll('\n', '\r\n')}`],
  ])('%s is read', (_kind, text) => {
    expect(readNeighborhoods(text)).toMatchObject({
      neighborhoods: [{ index: 0, polygon: square(), isOutsideCounty: false }],
      problems: [],
    });
  });

  test('an unusable feature is skipped by name, and the rest go on', () => {
    const text = fileOf([
      feature({ name: 'Blank' }, null),
      feature({ name: 'Twin' }),
      feature({ name: 'Sunsphere' }, PIN),
      feature({ name: 'Twin' }, square(0, -0.3)),
      SWAPPED,
    ]);
    expect(readNeighborhoods(text)).toMatchObject({
      neighborhoods: [
        { index: 1, name: 'Twin', isOutsideCounty: false, properties: { name: 'Twin' } },
        { index: 3, name: 'Twin', isOutsideCounty: true },
      ],
      problems: [
        { index: 0, name: 'Blank', message: expect.stringMatching(/"Blank".*no outline/) },
        { index: 2, name: 'Sunsphere', message: expect.stringMatching(/"Sunsphere".*a point/) },
        { index: 4, name: 'Outline 5', message: expect.stringMatching(/swapped/) },
      ],
    });
  });

  test.each([
    ['projected coordinates', fileOf([IN_FEET, IN_FEET]), /feet or meters.*EPSG:4326/],
    ['swapped coordinates', fileOf([SWAPPED, SWAPPED]), /swapped.*longitude first/],
    ['KML', '<?xml version="1.0"?>\n<kml><Document/></kml>', /KML.*export it as GeoJSON/],
    ['Esri JSON', '{"features":[{"attributes":{},"geometry":{"rings":[]}}]}', /Esri.*f=geojson/],
    ['TopoJSON', '{"type":"Topology","arcs":[]}', /TopoJSON.*export it as GeoJSON/],
    ['a zip', 'PK\u0003\u0004\ufffd\0places.shp', /shapefile.*export it as GeoJSON/],
    ['a shapefile', "\0\0'\n\0\0\0\0", /shapefile/],
    ['a GeoPackage', 'SQLite format 3\0', /GeoPackage/],
    ['a web page', '<!DOCTYPE html><html></html>', /web page/],
    ['a feature a line', `${JSON.stringify(feature({}))}\n`.repeat(2), /each line/],
    ['UTF-16', Buffer.from(`\ufeff${FILE}`, 'utf16le').toString(), /UTF-16.*UTF-8/],
    ['big-endian UTF-16', Buffer.from(FILE, 'utf16le').swap16().toString(), /UTF-16/],
    ['an empty file', ' \n', /empty/],
    ['an empty collection', fileOf([]), /no outlines/],
    ['cut-off JSON', FILE.slice(0, -3), /cut off.*again/],
    ['a stray comma', FILE.replace('"Ashwood"', '"Ashwood",'), /stray comma/],
    ['text in front', `Here you go: ${FILE}`, /in front/],
    ['a spreadsheet', 'name,zip\nAshwood,37917', /doesn't look like GeoJSON/],
    ['too many bytes', FILE.padEnd(MOST_BYTES + 1), TOO_LARGE],
    ['too many features', fileOf(Array(MOST_NEIGHBORHOODS + 1).fill(PIN)), /3,000/],
  ])('%s gets one message for the whole file', (_kind, text, message) => {
    expect(readNeighborhoods(text)).toEqual({
      neighborhoods: [],
      problems: [{ message: expect.stringMatching(message) }],
      nameProperty: null,
      nameProperties: [],
    });
  });

  test('any text gives a neighborhood or a reason in a whole sentence', () => {
    const type = fc.constantFrom('Polygon', 'MultiPolygon', 'GeometryCollection', 'Feature');
    const junk = fc.oneof(fc.jsonValue(), fc.array(fc.array(fc.array(fc.double()))));
    const geometry = fc.record({ type, coordinates: junk, geometries: junk });
    const entry = fc.oneof(junk, geometry, fc.record({ properties: junk, geometry }));
    const damaged = fc
      .tuple(fc.nat(FILE.length), fc.nat(9), fc.string({ maxLength: 2 }))
      .map(([at, length, typed]) => FILE.slice(0, at) + typed + FILE.slice(at + length));
    const texts = [fc.string({ unit: 'binary' }), fc.json(), fc.array(entry).map(fileOf), damaged];

    const property = fc.property(fc.oneof(...texts), (text) => {
      const { neighborhoods, problems } = readNeighborhoods(text);
      expect(neighborhoods.length + problems.length).toBeGreaterThan(0);
      problems.forEach(({ message }) => expect(message).toMatch(/\. [A-Z].*\.$/));
    });
    fc.assert(property, { seed: 1031, numRuns: 1000 });
  });

  test('an export reads back with the same names and polygons', () => {
    const odd = fc.constantFrom('12', '🎃', '2024-10-31', 'LONSDALE', 'x'.repeat(LONGEST_NAME));
    const tidy = fc.oneof(odd, fc.string({ unit: 'binary' }).map(tidyName).filter(Boolean));
    const property = fc.property(fc.tuple(tidy, tidy), (names) => {
      const places = [ASHWOOD, BIRCHWOOD].map((each, at) => ({
        ...each,
        name: names[at],
        active: at === 0,
      }));
      expect(readNeighborhoods(writeNeighborhoods(places)).neighborhoods).toMatchObject(
        places.map(({ polygon, ...properties }) => ({
          name: properties.name,
          polygon,
          properties,
        })),
      );
    });
    fc.assert(property, { seed: 1031, numRuns: 300 });
  });
});

describe('names', () => {
  const NAMES = ['Island Home', 'Bearden', 'Old North'];
  const fileWith = (columnsOf) => fileOf(NAMES.map((name, at) => feature(columnsOf(name, at))));

  test.each([
    ['one repeated value', (name) => ({ placename: 'Knoxville', hoodname: name })],
    ['a numbered label', (name, at) => ({ NAME: `Zone ${at}`, AREA_NAMES: name })],
    ['capitals', (name) => ({ NAME: name.toUpperCase().replace(' ', '_'), LABEL: name })],
    ['numbers', (name, at) => ({ NAME: `${at}.01`, barrio: name })],
    [
      'codes and links',
      (name, at) => ({ ref: `KX${at}`, web: `https://a.example/${name}`, b: name }),
    ],
    ['people', (name) => ({ CONTACT_NAME: `Pat of ${name}`, ASSOC: name })],
  ])('real names win over %s', (_kind, columnsOf) => {
    expect(namesIn(fileWith(columnsOf))).toEqual(NAMES);
  });

  test('other properties are offered, and can name a feature without reading again', () => {
    const { neighborhoods, nameProperty, nameProperties } = readNeighborhoods(
      fileWith((title, ward) => ({ ward, acres: ward + 0.12345, tags: [], title })),
    );
    expect([nameProperty, nameProperties]).toEqual(['title', ['title', 'ward']]);
    expect(nameOf(neighborhoods[0], 'ward')).toBe('0');
    expect(nameOf(neighborhoods[1], 'tags')).toBe('Outline 2');
  });

  test('features with nothing like a name are numbered', () => {
    const text = fileWith((_name, at) => ({ OBJECTID: at + 70 }));
    expect(readNeighborhoods(text).nameProperty).toBeNull();
    expect(namesIn(text)).toEqual(range(1, 4).map((number) => `Outline ${number}`));
  });

  test('a long name is cut short without splitting an emoji', () => {
    const name = nameOf({ properties: { name: '🎃'.repeat(100) }, index: 0 }, 'name');
    expect(name).toBe(`${'🎃'.repeat(LONGEST_NAME / 2 - 1)}…`);
  });

  test('a name is tidied', () => {
    expect(tidyName(' Cafe\u0301\u00a0 \0 Row\u200b\r\nEast\u202e ')).toBe('Café Row East');
  });

  test('a key ignores case, accents, spacing and punctuation, and is never empty', () => {
    expect(nameKey("St. Mary's Café")).toBe(nameKey('ST MARY’S-cafe'));
    expect(nameKey('West Hills')).toBe(nameKey('Westhills'));
    const keys = ['Ward 1', 'Ward 2', '東区', '西区', '🎃', '👻', '?', ' '].map(nameKey);
    expect(new Set(keys.filter(Boolean)).size).toBe(keys.length);
  });
});
