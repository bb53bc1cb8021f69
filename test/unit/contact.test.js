import {
  parsePhone,
  parseSecureLink,
  parseWebLink,
  phoneText,
} from '../../functions/domain/contact.js';
import { areaLink, directionsLink } from '../../utils/links.js';

test.each([
  '(865) 555-0142',
  '865.555.0142',
  '8655550142',
  '+1 865 555 0142',
  '1-865-555-0142 ',
  '\u202a865‑555–0142\u202c',
])('%s is a phone number', (typed) => {
  expect(phoneText(parsePhone(typed))).toBe('(865) 555-0142');
});

test.each(['555-0142', '865-555-0142 x12', '865-555-CAFE', '*67#', ''])('"%s" is not', (typed) => {
  expect(parsePhone(typed)).toBeNull();
});

test.each([
  ['Example.com ', 'https://example.com/'],
  ['www.example.com/Menu?a=1&b=2', 'https://www.example.com/Menu?a=1&b=2'],
  ['HTTP://Example.com', 'http://example.com/'],
  ['example.com:8443', 'https://example.com:8443/'],
  ['javascript:alert(1)', null],
  ['tel:8655550142', null],
  ['intent://example.com', null],
  ['owner@example.com', null],
  ['Cauldron Cafe', null],
  ['', null],
])('"%s" opens %s', (typed, link) => {
  expect(parseWebLink(typed)).toBe(link);
});

test('a logo loads only over https', () => {
  expect(parseSecureLink('example.com/logo.png')).toBe('https://example.com/logo.png');
  expect(parseSecureLink('http://example.com/logo.png')).toBeNull();
});

test("a place's name stays text in a map link", () => {
  expect(directionsLink({ lat: 35.9, lng: -83.9 }, 'A&B (2); 🎃\n', 'android')).toBe(
    'geo:0,0?q=35.9,-83.9(A%26B%20%282%29%3B%20%F0%9F%8E%83%0A)',
  );
});

test('a link to a neighborhood centers on a rough point, and drops no pin', () => {
  const neighborhood = { centroid: { lat: 35.98123, lng: -83.91876 } };
  expect(['ios', 'android', undefined].map((os) => areaLink(neighborhood, os))).toEqual([
    'https://maps.apple.com/?ll=35.981,-83.919&z=15',
    'geo:35.981,-83.919?z=15',
    'https://www.google.com/maps/@35.981,-83.919,15z',
  ]);
});
