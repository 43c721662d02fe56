import { serializeValue } from '../../../lib/storedValues';
import { ANDROID_BACK_CASES } from '../../support/androidBack';
import { launchApp, relaunchApp, screen, tap } from '../../support/app';
import { buildHunt, buildSettings } from '../../support/builders';
import { createFakeServices } from '../../support/fakeServices';
import {
  enterIncorrectCodes,
  getCountdownSeconds,
  holdAdultCheckButton,
  passAdultCheck,
} from '../../support/gate';

const TITLE = 'Settings can’t be read';
const CORRUPT_JSON = '{"schemaVersion":1,"passcode":"12';
const hunts = [buildHunt({ eggs: [{ photoUri: 'bench.jpg' }] })];

function launchWithSettingsJson(settingsJson) {
  const services = createFakeServices({ hunts });
  services.huntStore.settingsJson = settingsJson;
  return launchApp(services);
}

test.each([
  ['truncated', CORRUPT_JSON, /A grown-up can reset the settings/],
  ['empty', '', /A grown-up can reset the settings/],
  ['invalid', serializeValue(buildSettings({ passcode: 1234 })), /A grown-up can reset/],
  ['newer', serializeValue(buildSettings({ schemaVersion: 99 })), /Update the app to keep them/],
])('%s settings are reported and never become "no passcode"', async (_, json, expectedMessage) => {
  const { huntStore } = await launchWithSettingsJson(json);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByText('Garden')).toBeNull();
  expect(huntStore.settingsJson).toBe(json);
});

describe('resetting unreadable settings', () => {
  let services;

  beforeEach(async () => {
    services = await launchWithSettingsJson(CORRUPT_JSON);
    await tap('Reset settings');
  });

  test('after the adult check opens Home with the hunts and photos kept', async () => {
    await passAdultCheck();

    expect(screen.getByText('Garden')).toBeOnTheScreen();
    expect(services.huntStore.getStoredHunts()).toEqual(hunts);
    expect(services.photoStorage.listPhotos()).toEqual(['bench.jpg']);
  });

  test('stores the defaults, so the next launch is ordinary', async () => {
    await passAdultCheck();
    await relaunchApp(services);

    expect(services.huntStore.getStoredSettings()).toEqual(buildSettings());
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test('locks out after five incorrect answers, and leaves the value untouched', async () => {
    await holdAdultCheckButton();
    await enterIncorrectCodes(5, '000');

    expect(getCountdownSeconds()).toBe(60);
    expect(services.huntStore.settingsJson).toBe(CORRUPT_JSON);
  });

  test.each([
    ['Close', () => tap('Close')],
    ...ANDROID_BACK_CASES,
    ['a relaunch', () => relaunchApp(services)],
  ])('is not skipped by %s', async (_, interrupt) => {
    await interrupt();

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    expect(services.huntStore.settingsJson).toBe(CORRUPT_JSON);
  });
});
