import { readFile } from 'node:fs/promises';

import { APP_URL } from './testStack.js';

const named = (name) => ({ name, exact: true });

function prepareStorage({ isNew, faults }) {
  if (localStorage.getItem('faults') !== null) return;
  localStorage.setItem('faults', faults.join());
  if (isNew) return;
  localStorage.setItem('onboarded', 'yes');
  localStorage.setItem('secure:adultConfirmed', 'yes');
}

/** One person's phone: a browser of its own, used by role and name as a screen reader would. */
export default class Phone {
  /** Options other than `isNew` and `faults` go to the browser context. */
  static async create(browser, { isNew = false, faults = [], ...options } = {}) {
    const context = await browser.newContext({
      baseURL: APP_URL,
      viewport: { width: 390, height: 844 },
      colorScheme: 'dark',
      ...(options.geolocation && { permissions: ['geolocation'] }),
      ...options,
    });
    const page = await context.newPage();
    await page.addInitScript(prepareStorage, { isNew, faults });
    return new Phone(page);
  }

  #lastSpot = [];

  constructor(page) {
    this.page = page;
  }

  async open(path = '/') {
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
  }

  signInAs({ email, password }) {
    return this.page.evaluate((login) => globalThis.porchglow.signIn(login), { email, password });
  }

  role = (role, name) => this.page.getByRole(role, named(name));
  button = (name) => this.role('button', name);
  heading = (name) => this.role('heading', name);
  field = (label) => this.#inSight(this.page.getByLabel(label, { exact: true }));
  text = (words) => this.#inSight(this.page.getByText(words));
  tab = (name) => this.role('tab', name).click();

  /** Playwright takes a transparent tab for a visible one. */
  #inSight(locator) {
    const hiddenTab = this.page.locator('xpath=ancestor::*[@role="tabpanel"][@aria-hidden]');
    return locator.filter({ visible: true, hasNot: hiddenTab });
  }

  /** All that the phone holds on disk, as one text. */
  stored = () => this.page.evaluate(() => JSON.stringify(localStorage));

  shapeEdges = () => this.page.evaluate(() => globalThis.porchglow.shapeEdges());

  async tap(...names) {
    for (const name of names) await this.press(this.button(name));
  }

  /** The app takes two quick taps on one spot for a double tap, which is not what a test means. */
  async press(control) {
    await control.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await control.boundingBox();
    const spot = [x + width / 2, y + height / 2];
    if (Math.hypot(spot[0] - this.#lastSpot[0], spot[1] - this.#lastSpot[1]) < 30)
      await this.page.waitForTimeout(300);
    this.#lastSpot = spot;
    await control.click();
  }

  tapInDialog(name) {
    return this.press(this.page.getByRole('dialog').getByRole('button', named(name)));
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  async answer(choices) {
    for (const [question, choice] of Object.entries(choices)) {
      const name = new RegExp(`^${choice}`);
      await this.role('radiogroup', question).getByRole('radio', { name }).click();
    }
  }

  fillReport(rating, supply = 'Plenty') {
    const ratings = { 'Candy quality': rating, Participation: rating, Decorations: rating };
    return this.answer({ ...ratings, Crowd: 'Packed', 'Candy supply': supply });
  }

  /** From a neighborhood's detail. */
  async report(rating, supply) {
    await this.tap('Report now');
    await this.fillReport(rating, supply);
    await this.tap('Send report');
  }

  fillVote(rating) {
    return this.answer({ Participation: rating, Decorations: rating, 'Family-friendly': rating });
  }

  async signInByForm({ email, password }) {
    await this.fill({ Email: email, Password: password });
    await this.tap('Sign in');
  }

  async chooseFile(button, text) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (
      await chooser
    ).setFiles({ name: 'outlines.geojson', mimeType: 'text/plain', buffer: Buffer.from(text) });
  }

  /** The text of the file that a button hands to the share sheet or the calendar. */
  async fileFrom(button) {
    const download = this.page.waitForEvent('download');
    await this.tap(button);
    return readFile(await (await download).path(), 'utf8');
  }

  tapMap(x, y) {
    return this.role('region', 'Map').click({ position: { x, y } });
  }
}
