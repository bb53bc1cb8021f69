import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from './obscenity.cjs';

// Harmless words that the library's patterns match a part of. A stem covers its longer forms.
const HARMLESS_TERMS = [
  ['assort', 'artisanal', 'cumin', 'shiitake'],
  ['booboo', 'booberry', 'boobash', 'boobasket', 'boobucket'],
  ['booby trap', 'booby-trap', 'boobytrap', 'cockpit', 'cummerbund', 'retardant'],
  ['pussycat', 'pussy cat', 'pussy willow', 'pussyfoot', 'cockscomb', 'corgy', 'corgies'],
  ['rappel', 'rapped', 'feckless', 'mishit'],
  ['moby dick', 'dick tracy', 'dick van dyke', 'riddick', 'fu manchu', 'fagin', 'georgy'],
  ['cocke co', "dick's sporting", 'dick’s sporting', 'dicks sporting', 'dickies'],
  ['cummings', 'cummins', 'dickerson', 'dickey', 'dickinson', 'dickson', 'fagan', 'vandyke'],
  ['annalee', 'annalise', 'analeigh'],
].flat();

// Read as leetspeak, numbers such as 455 and 717 spell rude words.
const PLAIN_NUMBER = /^[\d$]+$/;

const { blacklistedTerms, whitelistedTerms } = englishDataset.build();
const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...HARMLESS_TERMS],
  ...englishRecommendedTransformers,
});

export function containsProfanity(text) {
  return matcher
    .getAllMatches(text)
    .some(({ startIndex, endIndex }) => !PLAIN_NUMBER.test(text.slice(startIndex, endIndex + 1)));
}
