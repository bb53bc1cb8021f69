import { containsAddress } from '../../functions/domain/address.js';

// Every note here is made up and model-labelled.
const asPeopleType = (note) => [note, note.toLowerCase(), note.toUpperCase()];

test.each([
  ['a street word', '482 Larkspur Lane has cider'],
  ['no street word', 'Head for 3617 Tamarack before dark'],
  ['one digit', 'The house at 7 Quillen is the best'],
  ['five digits', '11824 Harrowgate gives out comics'],
  ['a direction', '900 S. Pemberton is dark'],
  ['a numbered street', '233 E 9th has a maze'],
  ['initials', 'Try 2750 J.F.K. first'],
  ['a shortened name', '64 St. Albans Rd. is out'],
  ['an apostrophe', '58 O’Malley Ct has a dragon'],
  ['an accent', '1519 Éclair Dr'],
  ['an everyday word for a name', '20 Old Pumpkin Road'],
  ['a name that looks plural', '4263 Hutchins has a fog machine'],
  ['a name shared with a sweet', '100 Grand Avenue is lit up'],
  ['a letter', '731-A Wexford is generous'],
  ['two numbers', '2604/2606 Alder both have cocoa'],
  ['a word that can lead to a time', 'Stop by 1437 Marlowe tonight'],
  ['an amount before it', '12 kids in line at 356 Birchall'],
  ['no spaces', 'scariest:#947Thornhill'],
  ['a line break', '45\nJuniper\nStreet'],
  ['wide digits', '３９１ Sorrel Way'],
  ['an invisible character', '391\u200b Sorrel Way'],
])('an address with %s is caught', (_kind, note) => {
  expect(asPeopleType(note).map(containsAddress)).toEqual([true, true, true]);
});

test.each([
  ['nothing', ''],
  ['a street with no number', 'Larkspur Lane and 9th Ave are closed'],
  ['a count near a street word', '14 porches on our street are lit'],
  ['a count of something unusual', 'We met 6 alpacas'],
  ['a described count', '9 enormous papier gargoyles'],
  ['an exact count', '263 children so far'],
  ['one thing', 'Lost 1 mitten'],
  ['ages', 'Fine for my 5yo, dull for a 12 year old'],
  ['grades', '15 4th graders in a pack'],
  ['times', 'Busy at 6:45 everywhere, by 815 silence, at 9 p.m. all dark'],
  ['a year', 'In 2023 turnout doubled'],
  ['a price', '$2 lemonade'],
  ['a temperature', '46 degrees now, 39F later'],
  ['a rating', '9/10 lovely street'],
  ['a distance', 'A 1.5 mile loop, 3 blocks north'],
  ['highways', 'I-275 ramp is shut, so take 640 west'],
  ['sweets', 'One 100 Grand and 2 Milky Way bars'],
  ['a film', 'Gremlins 2 playing on a bedsheet'],
])('a note with %s passes', (_kind, note) => {
  expect(asPeopleType(note).filter(containsAddress)).toEqual([]);
});

test.each([
  ['Marlowe St, house #1412 has full bars', true],
  ['Marlowe 1412 has king size', true],
  ['1412 on Marlowe', true],
  ['the house at 812 is the best', true],
  ['house number 9', true],
  ['we were home at 830', false],
  ['every house no matter what, 20 in all', false],
  ['highway 441 has a jam', false],
])('with no street after its number, "%s" is an address: %s', (note, isAddress) => {
  expect(containsAddress(note)).toBe(isAddress);
});
