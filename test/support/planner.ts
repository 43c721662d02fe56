import { act, fireEvent } from 'expo-router/testing-library';

import { ANDROID_BACK_CASES } from './androidBack';
import { advanceTime, enterCode, launchWith, screen, tap, typeText } from './app';
import { buildHunt } from './builders';
import { PASSCODE } from './gate';
import { openRoute } from './navigation';
import { SceneImage } from '../../components/ui/SceneImage';

export const PREMIUM = { premium: true };
export const BUY_LABEL = 'Unlock for $3.99';

/** Returns `eggs` entries whose clues are "Clue 1", "Clue 2" and so on. */
export function buildTextEggs(count) {
  return Array.from({ length: count }, (_, index) => ({ text: `Clue ${index + 1}` }));
}

/** Starts the app, opens `subpath` of a hunt built from `huntOptions`, and returns the services. */
export async function launchHunt({ subpath = '', settings, otherHunts = [], ...huntOptions } = {}) {
  const hunt = buildHunt(huntOptions);
  const services = await launchWith({ hunts: [hunt, ...otherHunts], settings });
  await openRoute(`/hunt/${hunt.id}${subpath}`);
  return services;
}

/** Starts the app with `PASSCODE` set, and enters it to open the Hunt Editor. */
export async function launchUnlockedEditor(huntOptions) {
  await launchWith({ hunts: [buildHunt(huntOptions)], settings: { passcode: PASSCODE } });
  await tap(/^Open /);
  await enterCode(PASSCODE);
}

/** Starts the app in the Clue Editor of `egg`, with the Hunt Editor below it. */
export async function launchClueEditor(egg, options) {
  const services = await launchHunt({ eggs: [egg], ...options });
  await tap(/^Egg 1:/);
  return services;
}

/** `index` counts hunts in the order of their creation. */
export function getStoredHunt(services, index = 0) {
  return services.huntStore.getStoredHunts()[index];
}

export function getStoredEggs(services) {
  return getStoredHunt(services).eggs;
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getLabels(name, role = 'button') {
  return screen.queryAllByRole(role, { name }).map(({ props }) => props.accessibilityLabel);
}

export function getEggCardLabels() {
  return getLabels(/^Egg \d+:/);
}

/** Jest maps every image file to one value, so the id comes from the topmost scene. */
export function getBackgroundId() {
  return screen.UNSAFE_getAllByType(SceneImage).at(-1).props.background.id;
}

/** Returns `test.each` rows for the ways to leave a screen: `buttonName`, and Android's own. */
export function getExitActions(buttonName) {
  return [[buttonName, () => tap(buttonName)], ...ANDROID_BACK_CASES];
}

export function expectHuntEditor() {
  expect(getButton('Add egg')).toBeOnTheScreen();
}

export function expectPremiumOffer() {
  expect(getButton(BUY_LABEL)).toBeOnTheScreen();
}

export async function dropEgg(from, to) {
  fireEvent(screen.getByTestId('egg-list'), 'reorder', { from, to });
  await advanceTime(1);
}

/** Presses twice before the screen renders again, so both taps reach the same control. */
export async function tapTwiceInOneFrame(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  const tapEvent = { nativeEvent: { pageX: 0, pageY: 0 } };
  act(() => {
    fireEvent.press(control, tapEvent);
    fireEvent.press(control, tapEvent);
  });
  await advanceTime(1000);
}

/** Starts and ends in the Hunt Editor. */
export async function writeClue(text) {
  await tap('Add egg');
  await tap('Write', 'tab');
  await typeText('Clue', text);
  await tap('Save');
}

/** Starts on the Premium offer and leaves that screen. */
export async function buyPremium() {
  await tap(BUY_LABEL);
  await tap('Continue');
}
