import { chromium } from '@playwright/test';

import { LOGINS } from '../dev/logins.js';
import { stackAt } from '../dev/stack.js';
import { LAUNCH_OPTIONS } from '../test/support/chromium.js';
import Phone from '../test/support/Phone.js';

// Makes the README's strip from the sample night. Start `npm run dev` first.

const browser = await chromium.launch(LAUNCH_OPTIONS);
const phone = await Phone.create(browser, { baseURL: `http://localhost:${stackAt(0).ports.app}` });
const shots = [];

async function shoot(landmark, colorScheme = 'dark') {
  await phone.page.emulateMedia({ colorScheme });
  await phone.text(landmark).first().waitFor();
  await phone.page.waitForTimeout(1000);
  shots.push((await phone.page.screenshot()).toString('base64'));
}

phone.page.setDefaultTimeout(120_000);
await phone.open();
await phone.signInAs(LOGINS.reporter);
await shoot('Best in view');
await phone.tab('Rankings');
await shoot('confidence', 'light');
await phone.tap(/^1 /);
await shoot('Through the night');
await phone.tap('Report now');
await phone.answer({
  'Candy quality': 5,
  Participation: 4,
  Decorations: 5,
  Crowd: 'Moderate',
  'Candy supply': 'Plenty',
});
await shoot('Send report');

const strip = await browser.newPage({ viewport: { width: 4 * 390 + 3 * 20, height: 844 } });
const images = shots.map(
  (shot) => `<img src="data:image/png;base64,${shot}" style="border-radius: 28px">`,
);
await strip.setContent(`<body style="margin: 0; display: flex; gap: 20px">${images.join('')}`);
await strip.screenshot({ path: 'docs/screens.png', omitBackground: true });
await browser.close();
