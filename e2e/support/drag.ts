import { getCenter } from './AppDriver';

/** Longer than the long press that lifts an egg card. */
const LONG_PRESS_MS = 900;
const MOVE_STEP_COUNT = 12;
const MOVE_STEP_MS = 16;

// Pointers use the DevTools protocol, which can drag a touch and accepts a timestamp. Gesture
// Handler derives the autoscroll direction from timestamps, and reads a 40 ms gap as a stop.

export function createMousePointer(page) {
  const pendingSession = page.context().newCDPSession(page);
  const dispatchMouse = async (type, fields) =>
    (await pendingSession).send('Input.dispatchMouseEvent', { type, button: 'left', ...fields });
  let lastPoint;
  return {
    press: (point) => dispatchMouse('mousePressed', { ...point, buttons: 1, clickCount: 1 }),
    move(point, timestamp) {
      lastPoint = point;
      return dispatchMouse('mouseMoved', { ...point, buttons: 1, timestamp });
    },
    release: () => dispatchMouse('mouseReleased', { ...lastPoint, buttons: 0, clickCount: 1 }),
  };
}

/** Requires the `hasTouch` option. */
export function createTouchPointer(page) {
  const pendingSession = page.context().newCDPSession(page);
  const dispatchTouch = async (type, touchPoints, timestamp) =>
    (await pendingSession).send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  return {
    press: (point) => dispatchTouch('touchStart', [point]),
    move: (point, timestamp) => dispatchTouch('touchMove', [point], timestamp),
    release: () => dispatchTouch('touchEnd', []),
  };
}

/** Presses at `start`, holds for `holdMs`, and moves to `targetY`. The caller releases `pointer`. */
export async function movePointer(page, pointer, { start, targetY, holdMs = 0 }) {
  await pointer.press(start);
  const pressTimeMs = await page.evaluate(async (delayMs) => {
    const nowMs = Date.now();
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return nowMs;
  }, holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const y = start.y + ((targetY - start.y) * step) / MOVE_STEP_COUNT;
    const timestampSeconds = (pressTimeMs + holdMs + step * MOVE_STEP_MS) / 1000;
    await pointer.move({ x: start.x, y }, timestampSeconds);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Lifts `card` with a long press and moves it to `targetY`. The caller releases `pointer`. */
export async function moveCard(pointer, card, targetY) {
  const start = await getCenter(card);
  await movePointer(card.page(), pointer, { start, targetY, holdMs: LONG_PRESS_MS });
}

/** Drops `card` `offsetY` pixels below the centre of `targetCard`. Both must be in the viewport. */
export async function dragCard(pointer, card, targetCard, offsetY = 7) {
  await moveCard(pointer, card, (await getCenter(targetCard)).y + offsetY);
  await pointer.release();
}
