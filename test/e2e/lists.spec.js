import { range } from 'es-toolkit';

import { square } from '../support/fixtures.js';
import { createWorld } from '../support/world.js';
import { expect, test } from './support/test.js';

test('a long list builds only the rows near the screen, wherever it comes to rest', async ({
  openPhone,
}) => {
  const county = range(30).map((n) => ({ id: `n${n}`, name: `Place ${n}`, polygon: square() }));
  await createWorld('voting', county);
  const phone = await openPhone();
  await phone.tab('Rankings');
  const rows = phone.text('Confidence');
  await rows.nth(3).hover();

  // In steps smaller than the space between two rows, for more than the height of one.
  for (let step = 0; step < 14; step += 1) {
    await phone.page.mouse.wheel(0, 8);
    await phone.page.waitForTimeout(400);
    expect(await rows.count()).toBeLessThan(20);
  }
});
