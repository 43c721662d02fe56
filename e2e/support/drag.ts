import { getCenter } from './AppDriver';

/** Longer than the long press that lifts an egg card. */
const LONG_PRESS_MS = 900;
const MOVE_STEP_COUNT = 12;
const MOVE_STEP_MS = 25;

export function createMousePointer(page) {
  return {
    async press({ x, y }) {
      await page.mouse.move(x, y);
      await page.mouse.down();
    },
    move: ({ x, y }) => page.mouse.move(x, y),
    release: () => page.mouse.up(),
  };
}

/** Requires the `hasTouch` option. Playwright's own touchscreen can only tap. */
export async function createTouchPointer(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    press: (point) => dispatchTouch('touchStart', [point]),
    move: (point) => dispatchTouch('touchMove', [point]),
    release: () => dispatchTouch('touchEnd', []),
  };
}

/** Lifts `card` with a long press and moves it to `targetY`. The caller releases `pointer`. */
export async function moveCard(pointer, card, targetY) {
  const start = await getCenter(card);
  await pointer.press(start);
  await card.page().waitForTimeout(LONG_PRESS_MS);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    await pointer.move({ x: start.x, y: start.y + ((targetY - start.y) * step) / MOVE_STEP_COUNT });
    await card.page().waitForTimeout(MOVE_STEP_MS);
  }
}

/** Drops `card` at the position of `targetCard`. Both must be in the viewport. */
export async function dragCard(pointer, card, targetCard) {
  await moveCard(pointer, card, (await getCenter(targetCard)).y);
  await pointer.release();
}
