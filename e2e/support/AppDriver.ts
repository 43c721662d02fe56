import { setTimeout as delay } from 'node:timers/promises';

import { seedStorage } from './storage';

/** Slightly wider than the limits within which `Touchable` ignores a second tap. */
const DOUBLE_TAP_INTERVAL_MS = 420;
const DOUBLE_TAP_RADIUS = 36;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Operates the browser preview. A string name matches exactly; use a RegExp for a part. */
export class AppDriver {
  page;
  #previousTap = { x: 0, y: 0, timeMs: -Infinity };
  #defaultQuery;

  /** `defaultQuery` is added to the URL of each `open`. */
  constructor(page, defaultQuery = {}) {
    this.page = page;
    this.#defaultQuery = defaultQuery;
  }

  /** `query` configures the fakes in dev/. The other options are those of `seedStorage`. */
  async open({ path = '/', query = {}, ...seed } = {}) {
    await seedStorage(this.page, seed);
    const search = new URLSearchParams({ ...this.#defaultQuery, ...query }).toString();
    await this.page.goto(search ? `${path}?${search}` : path);
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getField(label) {
    return this.getControl(label, 'textbox');
  }

  /** Ignores the screens that the router keeps mounted below the current one. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getEggCards() {
    return this.getControl(/^Egg \d+: /);
  }

  async tap(name, role = 'button') {
    await this.#activate(this.getControl(name, role), (control) => control.click());
  }

  async doubleTap(name, role = 'button') {
    await this.#activate(this.getControl(name, role), (control) => control.dblclick({ delay: 30 }));
  }

  async enterCode(code) {
    for (const digit of code) await this.tap(digit);
  }

  /** Waits only when the app would take this tap for the second half of a double tap. */
  async #activate(control, press) {
    await control.hover();
    const center = await getCenter(control);
    const { x, y, timeMs } = this.#previousTap;
    if (Math.hypot(center.x - x, center.y - y) < DOUBLE_TAP_RADIUS) {
      await delay(Math.max(0, timeMs + DOUBLE_TAP_INTERVAL_MS - performance.now()));
    }
    await press(control);
    this.#previousTap = { ...center, timeMs: performance.now() };
  }
}
