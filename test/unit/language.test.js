import { containsProfanity } from '../../functions/domain/language.js';

// Every note here is made up and model-labelled.
test.each([
  'This street is shit',
  'FUCKING freezing out here',
  'fuuuuck these hills',
  'sh1t candy',
  'what an a$$',
  'assorted candy from a real bitch',
  '455 kids and one asshole',
])('"%s" is profane', (note) => {
  expect(containsProfanity(note)).toBe(true);
});

test.each([
  '',
  'Snickers, Butterfinger, Tootsie Rolls and assorted suckers',
  'Busy from Cumberland to Gay Street',
  'We drove in from Cocke County',
  'Park by Dick’s Sporting Goods',
  'A peacock costume, a pussycat and Dick Tracy',
  'Cocktails for parents, and chili with cumin and other spices',
  'The yard is BOOBY-TRAPPED',
  'A skeleton in a cockpit, and another rappelling off the roof',
  'We rapped on the door at 717',
  '455 kids so far',
])('"%s" is not', (note) => {
  expect(containsProfanity(note)).toBe(false);
});
