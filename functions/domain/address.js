import streetTypes from 'street-types';

const STREET_WORDS = streetTypes.flatMap(({ suffix, abbrs }) => [suffix, ...abbrs]);
const ADDRESS = new RegExp(
  `\\d\\s+(?:[a-z.'’]+\\s+){1,2}(?:${STREET_WORDS.map((word) => word.trim()).join('|')})\\b`,
  'i',
);

export function containsAddress(text) {
  return ADDRESS.test(text.normalize('NFKC'));
}
