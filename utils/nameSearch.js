import { deburr, range } from 'es-toolkit';

const SPELLED_OUT = new Map([
  ['&', 'and'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['st', 'saint'],
  ['hts', 'heights'],
  ['4th', 'fourth'],
]);
// With fewer letters than this, one typo would match almost anything.
const LETTERS_FOR_A_TYPO = 4;

function wordsOf(text) {
  const plain = deburr(text).toLowerCase().replace(/['’]/g, '');
  return plain.match(/&|[\p{L}\p{N}]+/gu) ?? [];
}

/** The words as written and spelled out, since "st" may be on its way to "Sterchi". */
function spellingsOf(text) {
  const words = wordsOf(text);
  const spelledOut = words.map((word) => SPELLED_OUT.get(word) ?? word);
  return words.some((word) => SPELLED_OUT.has(word)) ? [words, spelledOut] : [words];
}

const formsByPlace = new WeakMap();

/** A name without its spaces: each whole spelling after a space, and from each word on. */
function formsOf(place) {
  if (!formsByPlace.has(place)) {
    const spellings = spellingsOf(place.name);
    formsByPlace.set(place, {
      wholes: spellings.map((words) => ` ${words.join('')}`).join(''),
      tails: spellings.flatMap((words) => words.map((_word, i) => words.slice(i).join(''))),
    });
  }
  return formsByPlace.get(place);
}

/** Whether `text` starts with `typed`, but for one wrong, extra, missing or swapped letter. */
function startsWithTypo(text, typed) {
  let i = 0;
  while (i < typed.length && typed[i] === text[i]) i += 1;
  // Most names end here: whatever the typo, the letter two past it is within one of its place.
  const later = typed[i + 2];
  if (later && later !== text[i + 1] && later !== text[i + 2] && later !== text[i + 3])
    return false;

  const rest = typed.slice(i + 1);
  return (
    text.startsWith(rest, i + 1) ||
    text.startsWith(rest, i) ||
    text.startsWith(typed.slice(i), i + 1) ||
    (text[i] === typed[i + 1] && text.startsWith(typed[i] + rest.slice(1), i + 1))
  );
}

// Best first.
const TIERS = { start: 0, laterWord: 1, inside: 2, typo: 3, none: 4 };

function tierOf({ wholes, tails }, typed) {
  if (wholes.includes(typed)) {
    if (wholes.includes(` ${typed}`)) return TIERS.start;
    return tails.some((tail) => tail.startsWith(typed)) ? TIERS.laterWord : TIERS.inside;
  }
  const isTypo =
    typed.length >= LETTERS_FOR_A_TYPO && tails.some((tail) => startsWithTypo(tail, typed));
  return isTypo ? TIERS.typo : TIERS.none;
}

/** The items whose place, an object with a `name`, matches: closest first, else in their order. */
export function searchByName(items, query, placeOf = (item) => item) {
  const spellings = spellingsOf(query).map((words) => words.join(''));
  // Also with nothing typed, so that the first keystroke finds the names prepared.
  const forms = items.map((item) => formsOf(placeOf(item)));
  if (spellings[0] === '') return items;

  const tiers = range(TIERS.none).map(() => []);
  items.forEach((item, index) => {
    let best = TIERS.none;
    for (const typed of spellings) best = Math.min(best, tierOf(forms[index], typed));
    tiers[best]?.push(item);
  });
  return tiers.flat();
}
