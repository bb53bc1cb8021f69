export const LONGEST_NAME = 120;

// The two joiners (200C and 200D) stay, since emoji and some scripts are spelled with them.
const INVISIBLE = /[\p{Cc}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/gu;
const ACCENTS = /[\u0300-\u036f]/g;
const SPACING_AND_PUNCTUATION = /[^\p{L}\p{M}\p{N}]/gu;
const HALF_AN_EMOJI = /[\ud800-\udbff]$/;

export function tidyName(text) {
  return text.replace(/\s/g, ' ').replace(INVISIBLE, '').replace(/ +/g, ' ').trim().normalize();
}

/** Equal for names that differ only in case, accents, spacing or punctuation. */
export function nameKey(name) {
  const plain = name.normalize('NFKD').toUpperCase().toLowerCase().replace(ACCENTS, '');
  return plain.replace(SPACING_AND_PUNCTUATION, '') || plain.replace(/\s/g, '') || name;
}

/** A property's value as tidy text, which is empty unless the value is text or a number. */
export function textOf(value) {
  return typeof value === 'string' || typeof value === 'number' ? tidyName(String(value)) : '';
}

export function nameOf({ properties, index }, property) {
  const name = property === null ? '' : textOf(properties?.[property]);
  return shortened(name) || `Outline ${index + 1}`;
}

function shortened(name) {
  if (name.length <= LONGEST_NAME) return name;
  const start = name.slice(0, LONGEST_NAME - 1).replace(HALF_AN_EMOJI, '');
  return `${start.trimEnd()}…`;
}
