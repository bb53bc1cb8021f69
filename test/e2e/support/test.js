import { expect, test as base } from '@playwright/test';

import { tickBoard } from '../../../functions/board/board.js';
import { isIndexed } from '../../support/indexes.js';
import Phone from '../../support/Phone.js';
import { clearDatabase, createUser } from '../../support/world.js';

export { expect };

// Chromium logs each refused or failed request itself. The app's own errors are what count.
const BROWSER_NOISE = /^Failed to load resource/;

function queriesIn(request) {
  if (!request.url().includes('/Listen/')) return [];
  return [...new URLSearchParams(request.postData() ?? '').values()]
    .filter((message) => message.includes('structuredQuery'))
    .map((message) => JSON.parse(message).addTarget.query.structuredQuery);
}

function collectFaults(page, faults) {
  page.on('pageerror', (error) => faults.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !BROWSER_NOISE.test(message.text()))
      faults.push(message.text());
  });
  page.on('request', (request) =>
    faults.push(...queriesIn(request).filter((query) => !isIndexed(query))),
  );
}

/** The emulator runs no schedules. */
function keepTicking() {
  let ticks = Promise.resolve();
  const timer = setInterval(() => (ticks = ticks.then(tickBoard)), 1000);
  return () => {
    clearInterval(timer);
    return ticks;
  };
}

/** Each test has an empty database, and fails on any console error or query without an index. */
export const test = base.extend({
  async openPhone({ browser }, provide) {
    await clearDatabase();
    const phones = [];
    const faults = [];
    const stopTicking = keepTicking();

    await provide(async ({ user, path, prepare, ...options } = {}) => {
      const phone = await Phone.create(browser, options);
      phones.push(phone);
      collectFaults(phone.page, faults);
      await prepare?.(phone);
      await phone.open(path);
      if (user) await phone.signInAs(user);
      return phone;
    });

    await stopTicking();
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(faults).toEqual([]);
  },

  /** Opens a new moderator's phone on one of their tools. */
  async openTool({ openPhone }, provide) {
    await provide(async (name, options) => {
      const phone = await openPhone({ user: await createUser('moderator'), ...options });
      await phone.tap('Account', 'Moderator tools', name);
      return phone;
    });
  },
});
