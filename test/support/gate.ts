import { fireEvent } from 'expo-router/testing-library';

import { advanceTime, enterCode, screen, setAppState } from './app';

export const PASSCODE = '1234';
const INCORRECT_CODE = '9999';
export const SUM_PATTERN = /^(\d+) × (\d+) \+ (\d+)$/;

export function queryGate() {
  return screen.queryByLabelText('Grown-ups only');
}

export async function enterIncorrectCodes(attemptCount, code = INCORRECT_CODE) {
  for (let index = 0; index < attemptCount; index += 1) await enterCode(code);
}

/** Returns the seconds in the lockout countdown, or null when none is shown. */
export function getCountdownSeconds() {
  const countdown = screen.queryByText(/^Try again in \d+ seconds?$/);
  return countdown && Number(/\d+/.exec(countdown.props.children)[0]);
}

export function shiftClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
}

/** Timers do not run meanwhile, as on Android. */
export async function suspendApp(durationMs) {
  await setAppState('background');
  shiftClock(durationMs);
  await setAppState('active');
}

/** Sends responder events, so that the button's own timer decides whether the hold is complete. */
export async function holdAdultCheckButton(durationMs = 3200, whileHeld = () => {}) {
  const button = screen.getByRole('button', { name: /Hold for 3 seconds/ });
  const event = {
    persist() {},
    currentTarget: { measure() {} },
    nativeEvent: { pageX: 0, pageY: 0, touches: [], changedTouches: [] },
  };
  fireEvent(button, 'responderGrant', event);
  await advanceTime(durationMs);
  whileHeld();
  if (screen.queryByText('Hold for 3 seconds')) fireEvent(button, 'responderRelease', event);
  await advanceTime(500);
}

export function getSumAnswer() {
  const [, multiplicand, multiplier, addend] = SUM_PATTERN.exec(
    screen.getByText(SUM_PATTERN).props.children,
  ).map(Number);
  return String(multiplicand * multiplier + addend);
}

export async function passAdultCheck() {
  await holdAdultCheckButton();
  await enterCode(getSumAnswer());
}
