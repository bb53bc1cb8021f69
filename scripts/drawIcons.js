import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { PALETTES } from '../constants/theme.js';
import { LAUNCH_OPTIONS } from '../test/support/chromium.js';

// Android crops an adaptive icon to its middle two thirds.
const ICONS = {
  icon: { scale: 1, ground: PALETTES.dark.header },
  'adaptive-icon': { scale: 0.66 },
  splash: { scale: 1 },
};

const mark = await readFile('assets/mark.svg', 'utf8');
const browser = await chromium.launch(LAUNCH_OPTIONS);
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

for (const [name, { scale, ground = 'none' }] of Object.entries(ICONS)) {
  const style = `body { margin: 0; background: ${ground} } svg { display: block; scale: ${scale} }`;
  await page.setContent(`<style>${style}</style>${mark}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: ground === 'none' });
}
await browser.close();
