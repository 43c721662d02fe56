import { players } from '../../mocks/expoAudio';
import { ANDROID_BACK_CASES } from '../../support/androidBack';
import { launchWith, screen, setAppState, tap } from '../../support/app';
import { findPlayer, getPlayingSources } from '../../support/audio';
import { buildHunt } from '../../support/builders';
import { suspendApp } from '../../support/gate';
import { openRoute } from '../../support/navigation';
import { TEXT_EGGS } from '../../support/play';

jest.mock('../../../assets/themeFiles', () => require('../../mocks/namedAssets'));
jest.mock('../../../assets/soundEffects', () => require('../../mocks/namedAssets'));

const TIPTOE_TRACK = 'audio/tiptoe.m4a';

async function openThemeScreen(settings = null) {
  const services = await launchWith({ hunts: [buildHunt({ eggs: TEXT_EGGS })], settings });
  await tap(/^Open Garden/);
  await tap(/^Theme/);
  return services;
}

test('the Theme screen is silent until a track is selected', async () => {
  await openThemeScreen();
  expect(getPlayingSources()).toEqual([]);

  await tap('Tiptoe', 'radio');
  expect(getPlayingSources()).toEqual([TIPTOE_TRACK]);
});

describe('while a track is previewed', () => {
  beforeEach(async () => {
    await openThemeScreen();
    await tap('Preview Tiptoe');
  });

  test('a second track replaces it and loops too', async () => {
    await tap('Preview Morning Hop');

    expect(getPlayingSources()).toEqual(['audio/morning-hop.m4a']);
    expect(players.map((player) => player.loop)).toEqual([true, true]);
  });

  test('a locked track can replace it', async () => {
    await tap('Preview Moonbeam');

    expect(getPlayingSources()).toEqual(['audio/moonbeam.m4a']);
  });

  test('selecting a background does not restart it', async () => {
    await tap('Living Room', 'radio');

    expect(players).toMatchObject([{ playing: true, playCount: 1 }]);
  });

  test.each([
    ['Pause', () => tap('Pause Tiptoe')],
    ['"No music"', () => tap('No music', 'radio')],
    ['Back', () => tap('Back')],
    ...ANDROID_BACK_CASES,
    ['Set', () => tap('Set')],
    ['opening Premium', () => tap(/^Farmyard/, 'radio').then(() => tap('Unlock'))],
  ])('%s stops it, also after a return from the background', async (_, stopPreview) => {
    await stopPreview();
    expect(getPlayingSources()).toEqual([]);

    await suspendApp(1000);
    expect(getPlayingSources()).toEqual([]);
  });

  test('it pauses in the background and continues on return', async () => {
    await setAppState('background');
    expect(getPlayingSources()).toEqual([]);

    await setAppState('active');
    expect(getPlayingSources()).toEqual([TIPTOE_TRACK]);
  });

  test('a native resume is undone when the screen lost focus in the background', async () => {
    await setAppState('background');
    await openRoute('/premium');
    await setAppState('active');

    expect(getPlayingSources()).toEqual([]);
  });

  test('Set makes it the only track in Play', async () => {
    await tap('Set');
    await tap('Play');

    expect(getPlayingSources()).toEqual([TIPTOE_TRACK]);
  });
});

describe('with sound off', () => {
  let huntStore;

  beforeEach(async () => {
    ({ huntStore } = await openThemeScreen({ soundOn: false }));
    await tap('Preview Tiptoe');
  });

  test('the preview is silent and says why', () => {
    expect(findPlayer(TIPTOE_TRACK).playCount).toBe(0);
    expect(screen.getByText(/^Sound is off/)).toBeOnTheScreen();
  });

  test('"Turn on" saves the setting and starts the preview', async () => {
    await tap('Turn on');

    expect(getPlayingSources()).toEqual([TIPTOE_TRACK]);
    expect(huntStore.getStoredSettings().soundOn).toBe(true);
  });
});
