import { answers, ASHWOOD, geoJsonOf, square } from '../support/fixtures.js';
import { createUser, createWorld, read, readAll } from '../support/world.js';
import { expect, test } from './support/test.js';

test('acceptance check 2: an imported polygon is on the map and in Rankings with no data', async ({
  openTool,
}) => {
  const phone = await openTool('Neighborhoods');
  await phone.tap('Import');
  await phone.fill({ 'GeoJSON text': geoJsonOf(ASHWOOD) });
  await phone.tap('Preview', 'Import 1 neighborhood');
  await expect(phone.button('Ashwood')).toBeVisible();

  await phone.tap('Back', 'Back', 'Back');
  await expect.poll(phone.shapeEdges).toEqual(['dashed']);
  await phone.tab('Rankings');
  await expect(phone.button(/Ashwood Confidence: none No data/)).toBeVisible();
});

test('a messy file is corrected in the preview, and its export imports again unchanged', async ({
  openTool,
}) => {
  const phone = await openTool('Neighborhoods');
  await phone.tap('Import');
  await phone.chooseFile('Choose a file', '<?xml version="1.0"?><kml></kml>');
  await expect(phone.text('KML')).toBeVisible();
  await phone.tap('OK');

  const twins = [0, 0.05].map((east) => ({ name: 'Twin', polygon: square(east) }));
  const file = geoJsonOf(
    ...twins,
    { name: 'Maryville', polygon: square(0, -0.2) },
    { name: 'Void', polygon: null },
  );
  await phone.chooseFile('Choose a file', `\ufeff${file}\r\n`);
  await expect(phone.text('1 new · 3 skipped')).toBeVisible();
  await phone.fill({ 'Name of outline 2': 'Twin East' });
  await phone.tap('Import 3 neighborhoods', 'Add anyway');
  await expect(phone.button('Twin East')).toBeVisible();

  const before = await readAll('neighborhoods');
  const exported = await phone.fileFrom('Export all');
  await phone.tap('Import');
  await phone.chooseFile('Choose a file', exported);
  await expect(phone.text('3 to update')).toBeVisible();
  await phone.tap('Import 3 neighborhoods', 'Add anyway');
  await expect(phone.button('Export all')).toBeVisible();
  expect(await readAll('neighborhoods')).toEqual(before);
});

test('a neighborhood is drawn, renamed, taken off the map and deleted', async ({ openTool }) => {
  const phone = await openTool('Neighborhoods');
  await phone.tap('Add one');
  await phone.fill({ Name: 'Dogwood' });
  await phone.tap('Draw it');
  for (const [x, y] of [
    [100, 200],
    [300, 200],
    [300, 400],
    [100, 400],
    [30, 500],
  ])
    await phone.tapMap(x, y);
  await phone.tap('Undo');
  await phone
    .role('img', 'Corner 1')
    .dragTo(phone.role('region', 'Map'), { targetPosition: { x: 50, y: 120 }, steps: 4 });
  await phone.tap('Use this outline', 'Save', 'Dogwood');

  const [ring] = JSON.parse((await readAll('neighborhoods'))[0].polygon).coordinates;
  expect(ring).toHaveLength(5);
  expect(new Set(ring.map(([lng]) => lng)).size).toBe(3);

  await phone.role('switch', 'On the map').click();
  await phone.fill({ Name: 'Dogwood Hills' });
  await phone.tap('Save', 'Dogwood Hills, Off the map', 'Delete neighborhood');
  await phone.tapInDialog('Delete neighborhood');
  await expect(phone.text('No neighborhoods yet')).toBeVisible();
});

test("a hidden report leaves another phone's detail and rankings", async ({
  openPhone,
  openTool,
}) => {
  await (await createWorld('live')).addReports(answers(1, { note: 'Awful people' }));
  const parent = await openPhone({ path: '/neighborhood/ashwood' });
  await expect(parent.text('Awful people')).toBeVisible();

  const moderator = await openTool('Reports');
  await moderator.tap('Hide');
  await expect(parent.text('Awful people')).toBeHidden();
  await parent.tap('Back');
  await parent.tab('Rankings');
  await expect(parent.button(/Ashwood.*No data/)).toBeVisible();
  await moderator.tap('Unhide');
  await expect(parent.button(/^1 Ashwood.*Score 0/)).toBeVisible();
});

test('a grant works without signing out, and a revocation closes the tools', async ({
  openPhone,
  openTool,
}) => {
  const helper = await createUser();
  const [moderator, phone] = [await openTool('Moderators'), await openPhone({ user: helper })];
  await moderator.fill({ Email: helper.email });
  await moderator.tap('Add moderator');
  await phone.tap('Account', 'Moderator tools', 'Sponsors');
  await expect(phone.text('No sponsors yet')).toBeVisible();

  await moderator.tap(`Remove ${helper.email}`, 'Remove');
  await expect(phone.text('These tools are for moderators')).toBeVisible();
});

test('the season is edited in Knoxville time, wherever the phone is', async ({ openTool }) => {
  const { year } = (await createWorld('voting')).season;
  const phone = await openTool('Season', { timezoneId: 'Asia/Tokyo' });
  await phone.fill({
    'Voting opens date': `${year}-11-03`,
    'Live reports start date': `${year}-10-30`,
    'Live reports start time': '16:30',
  });
  await phone.tap('Save');
  await expect(phone.text('have to start after voting opens')).toBeVisible();

  await phone.fill({ 'Voting opens date': `${year}-10-01` });
  await phone.tap('Save');
  await expect(phone.text('The season is saved.')).toBeVisible();
  expect((await read(`seasons/${year}`)).liveStartsAt).toBe(
    Date.parse(`${year}-10-30T16:30-04:00`),
  );
});
