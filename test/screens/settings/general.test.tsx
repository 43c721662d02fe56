import appConfig from '../../../app.json';
import { launchWith, relaunchApp, screen, tap } from '../../support/app';

jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = require('../../../app.json').expo;
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});

const SOUND_SWITCH = 'Music and sounds';
let services;

beforeEach(async () => {
  services = await launchWith();
  await tap('Settings');
});

test('sound is on after a fresh install', () => {
  expect(screen.getByRole('switch', { name: SOUND_SWITCH })).toBeChecked();
});

test('turning sound off survives a relaunch', async () => {
  await tap(SOUND_SWITCH, 'switch');
  await relaunchApp(services);
  await tap('Settings');

  expect(screen.getByRole('switch', { name: SOUND_SWITCH })).not.toBeChecked();
});

test('sound can be turned on again', async () => {
  await tap(SOUND_SWITCH, 'switch');
  await tap(SOUND_SWITCH, 'switch');

  expect(services.huntStore.getStoredSettings().soundOn).toBe(true);
});

test('the Premium row opens the offer, and then shows the purchase', async () => {
  await tap(/^Premium/);
  await tap(/^Unlock for/);
  await tap('Continue');

  expect(screen.getByText('Unlocked. Thank you!')).toBeOnTheScreen();
});

test('Privacy says what stays on the phone, without a link', async () => {
  await tap(/^Privacy/);

  expect(screen.getByText('Nothing is collected')).toBeOnTheScreen();
  expect(screen.getByText('Hunts stay on this phone')).toBeOnTheScreen();
  expect(screen.getByText(/iPhone’s own backup may include/)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('Back from Privacy returns to Settings', async () => {
  await tap(/^Privacy/);
  await tap('Back');

  expect(screen).toHavePathname('/settings');
});

test('the version comes from the app config', () => {
  expect(screen.getByText(`Cottontrail ${appConfig.expo.version}`)).toBeOnTheScreen();
});
