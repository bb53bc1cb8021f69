import axe from 'axe-core';

import { stageTour, tourGuide } from '../support/tour.js';
import { expect, test } from './support/test.js';

async function findFaults() {
  const { violations } = await globalThis.axe.run({ resultTypes: ['violations'] });
  const grave = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  const controls = document.querySelectorAll(
    '[role=button], [role=radio], [role=checkbox], [role=tab]',
  );
  // On the map, a label's whole outline takes the tap.
  const small = [...controls].filter(
    (control) =>
      control.checkVisibility() &&
      !control.closest('.pin') &&
      Math.min(control.offsetWidth, control.offsetHeight) < 44,
  );
  return [
    ...grave.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    ),
    ...small.map(({ ariaLabel }) => `smaller than 44 points: ${ariaLabel}`),
  ];
}

for (const phase of ['live', 'voting', 'before']) {
  test(`every screen of the phase ${phase} is accessible in both themes`, async ({ openPhone }) => {
    test.slow();
    const user = await stageTour(phase);
    const phone = await openPhone(phase === 'live' ? { isNew: true } : { user });
    const { page } = phone;
    await page.evaluate(axe.source);

    const themes = ['dark', 'light'];
    async function visit(name) {
      for (const colorScheme of themes) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(
          () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))),
        );
        expect.soft(await page.evaluate(findFaults), `${name}, ${colorScheme}`).toEqual([]);
      }
      themes.reverse();
    }
    await tourGuide(phone, user, { visit })[phase]();
  });
}

test('a keyboard skips the controls of tabs that are not in front', async ({ openPhone }) => {
  await stageTour('voting');
  const phone = await openPhone();
  await phone.tab('Sponsors');
  await phone.text('Hot cider').waitFor();
  await phone.tab('Map');

  async function controlAfterTheMap() {
    await phone.button(/Best in view/).press('Tab');
    const focused = phone.page.locator(':focus');
    while (!(await focused.getAttribute('role'))) await phone.page.keyboard.press('Tab');
    return focused.getAttribute('role');
  }
  await expect.poll(controlAfterTheMap).toBe('tab');
});
