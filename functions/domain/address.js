import { deburr, dropWhile, takeWhile } from 'es-toolkit';

import {
  AMOUNT_LEADS,
  COUNTED_WORDS,
  EVERYDAY_WORDS,
  NUMBER_LABELS,
  PLACE_LEADS,
  SENTENCE_WORDS,
  STREET_WORDS,
} from './addressWords.js';

const INVISIBLE = /[\u00ad\u200b-\u200f\u2060]/g;
const PRICE_TIME_OR_RATING = /\$\d+|\d[:.]\d\d?\b|(?:\d ?\/ ?|out of )(?:5|10|100)\b/gi;
// The candy bar, as against a house on Grand Avenue.
const HUNDRED_GRAND = /\b100 grands?\b(?! av)/gi;
const SHORTENED_WORD = /\b([a-z]|[ns][ew]|st|mt|dr|jr)\./gi;
// The word before a number, the number ("912", "912-B"), and the words up to the next punctuation.
const NUMBER_IN_CONTEXT =
  /(?:\b([a-z]+)[ -])?\b(\d{1,5})(?:(?:-?[a-c])?\s+|(?=[a-z]{3}))(?=((?:(?:[a-z][a-z'’&]*|\d+(?:st|nd|rd|th))\b(?:-|\s*)){1,6}))/gi;

// "house #1412", "the house at 812": a house's number with no street after it.
const NUMBERED_HOUSE =
  /\b(?:house|home|address)\s*(?:(?:#|number|no\.?)\s*\d|(?:at|is)?\s*(\d{3,5})\b)/gi;
const WHAT_A_HOUSE_DOES = /^(?:has|gives|on)\b/i;

const CAPITALIZED = /^[A-Z](?![A-Z])/;
const CONTRACTION = /['’](?:[dmst]|ll|re|ve)\b/g;
const DIRECTION = /^(?:[nsew]|[ns][ew]|(?:north|south|east|west)(?:bound)?)$/;
const PLURAL = /(?:[^siu]s|men)$/;
const INFLECTED = /...(?:ed|ing|ly)$/;
const ROUND_CLOCK_OR_YEAR =
  /^(?:\d[05]0|\d+[05]00|[1-4][27]5|(?:[3-9]|1[01])[0-5][05]|19[6-9]\d|20[0-3]\d)$/;

/** Whether a text has a house number and a street's name, with or without a word like "Street". */
export function containsAddress(text) {
  const plain = deburr(text.normalize('NFKC'))
    .replace(INVISIBLE, '')
    .replace(PRICE_TIME_OR_RATING, ';')
    .replace(HUNDRED_GRAND, ';')
    .replace(SHORTENED_WORD, '$1 ');
  const namesHouse = [...plain.matchAll(NUMBERED_HOUSE)].some(
    ([, number]) => !ROUND_CLOCK_OR_YEAR.test(number),
  );
  return (
    namesHouse ||
    [...plain.matchAll(NUMBER_IN_CONTEXT)].some(([, before = '', number, after]) =>
      isHouseNumber(before.toLowerCase(), Number(number), after),
    )
  );
}

// Streets can be called anything, so a number is a house's unless something says it is an amount.
function isHouseNumber(before, number, after) {
  const name = possibleStreetName(after);
  const [first, ...rest] = name;
  const isOddAmount = number >= 100 && !ROUND_CLOCK_OR_YEAR.test(number);
  if (NUMBER_LABELS.has(before)) return false;
  if (isOddAmount && !AMOUNT_LEADS.has(before) && WHAT_A_HOUSE_DOES.test(after)) return true;
  if (!first || COUNTED_WORDS.has(first)) return false;
  if (rest.some((word) => STREET_WORDS.has(word))) return true;

  const signsOfAmount = [
    number < 100 ? before && !PLACE_LEADS.has(before) : AMOUNT_LEADS.has(before),
    EVERYDAY_WORDS.has(first.replace(/s$/, '')) || INFLECTED.test(first),
    number === 1 || name.slice(0, 3).some((word) => PLURAL.test(word)),
  ].filter(Boolean);
  // Few people count to 1408, or give a capital letter to what they saw hundreds of.
  const isUnlikelyAmount = isOddAmount || (number >= 100 && CAPITALIZED.test(after));
  return signsOfAmount.length < (isUnlikelyAmount ? 2 : 1);
}

function possibleStreetName(phrase) {
  const words = phrase
    .toLowerCase()
    .replace(CONTRACTION, '')
    .match(/[^\s-]+/g);
  const untilSentenceGoesOn = takeWhile(words, (word) => !SENTENCE_WORDS.has(word));
  return dropWhile(untilSentenceGoesOn, (word) => DIRECTION.test(word));
}
