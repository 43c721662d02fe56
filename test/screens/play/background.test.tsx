import { Image } from 'expo-image';
import { StatusBar } from 'react-native';

import { BACKGROUNDS } from '../../../lib/themes';
import { screen, tap } from '../../support/app';
import { PASSCODE } from '../../support/gate';
import { launchPlay } from '../../support/play';

jest.mock('../../../assets/themeFiles', () => require('../../mocks/namedAssets'));

const MEADOW_FILE = 'images/backgrounds/meadow.webp';

function getBackgroundFiles() {
  return screen
    .UNSAFE_getAllByType(Image)
    .map(({ props }) => props.source)
    .filter((source) => String(source).startsWith('images/backgrounds/'));
}

/** The last mounted StatusBar takes precedence. */
function getStatusBarStyle() {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
}

describe('the background', () => {
  test.each(BACKGROUNDS)('$name is shown with its status bar style', async (background) => {
    await launchPlay({ backgroundId: background.id, settings: { premium: true } });

    expect(getBackgroundFiles()).toEqual([background.file]);
    expect(getStatusBarStyle()).toBe(`${background.statusBarStyle}-content`);
  });

  test.each([
    ['Premium is lost', 'moonlit-wood'],
    ['its id is unknown', 'retired-scene'],
  ])('falls back to Meadow when %s, and the choice stays stored', async (_, backgroundId) => {
    const { huntStore } = await launchPlay({ backgroundId });
    await tap('Found it!');

    expect(getBackgroundFiles()).toEqual([MEADOW_FILE]);
    expect(getStatusBarStyle()).toBe('dark-content');
    expect(huntStore.getStoredHunts()[0].backgroundId).toBe(backgroundId);
  });

  test('stays behind the celebration', async () => {
    await launchPlay({ backgroundId: 'living-room', foundCount: 3 });

    expect(getBackgroundFiles()).toEqual(['images/backgrounds/living-room.webp']);
  });
});

describe('the status bar', () => {
  test.each([
    ['on the gate', PASSCODE],
    ['on Home', null],
  ])('is dark again %s after a dark background', async (_, passcode) => {
    await launchPlay({ backgroundId: 'moonlit-wood', settings: { premium: true, passcode } });
    await tap('Back');

    expect(getStatusBarStyle()).toBe('dark-content');
  });

  test('is light above a full-screen photo', async () => {
    await launchPlay({ eggs: [{ photoUri: 'bench.jpg' }] });
    await tap('Make the photo bigger');

    expect(getStatusBarStyle()).toBe('light-content');
  });
});
