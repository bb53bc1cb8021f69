import { searchByName } from '../../utils/nameSearch.js';

const PLACES = [
  'Old North Knoxville',
  'Fourth and Gill',
  'Fort Sanders',
  'Sequoyah Hills',
  'North Hills',
  'Peña Park',
  "St. Mary's",
  'Sterchi',
  'Ft Loudoun & Bay',
].map((name) => ({ name }));
const find = (query) => searchByName(PLACES, query).map(({ name }) => name);

test.each([
  ['FOURTH & gill', 'Fourth and Gill'],
  ['4th and', 'Fourth and Gill'],
  ['Ft. Sanders', 'Fort Sanders'],
  ['fort loudoun and bay', 'Ft Loudoun & Bay'],
  ['pena', 'Peña Park'],
  ['séquoyah', 'Sequoyah Hills'],
  ['saint marys', "St. Mary's"],
  ['sequoiah', 'Sequoyah Hills'],
  ['seqoyah', 'Sequoyah Hills'],
  ['sequooyah', 'Sequoyah Hills'],
  ['seqouyah', 'Sequoyah Hills'],
  ['zanders', 'Fort Sanders'],
  [' northhills ', 'North Hills'],
])('"%s" finds %s', (query, name) => {
  expect(find(query)).toEqual([name]);
});

test('the start of a name comes before a later word, and both before a typo', () => {
  expect(find('north')).toEqual(['North Hills', 'Old North Knoxville']);
  expect(find('fort').slice(0, 2)).toEqual(['Fort Sanders', 'Ft Loudoun & Bay']);
  expect(find('st')).toEqual(["St. Mary's", 'Sterchi']);
});

test('two typos find nothing, and no letters find everything', () => {
  expect(find('seqoiah')).toEqual([]);
  expect(find(' .* ')).toHaveLength(PLACES.length);
});
