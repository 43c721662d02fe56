import { audioSession, players, setAudioModeAsync } from '../../mocks/expoAudio';
import { advanceTime, launchWith, relaunchApp, screen, setAppState, tap } from '../../support/app';
import { findPlayer, getPlayingSources, getPlayingTracks } from '../../support/audio';
import { buildHunt } from '../../support/builders';
import { suspendApp } from '../../support/gate';
import { findCurrentEgg, FOUND_ANIMATION_MS, launchPlay, TEXT_EGGS } from '../../support/play';

jest.mock('../../../assets/themeFiles', () => require('../../mocks/namedAssets'));
jest.mock('../../../assets/soundEffects', () => require('../../mocks/namedAssets'));

const DEFAULT_TRACK = 'audio/morning-hop.m4a';

describe('the track in Play', () => {
  test('is the hunt’s own, alone and looping', async () => {
    await launchPlay({ musicId: 'tiptoe' });

    expect(getPlayingSources()).toEqual(['audio/tiptoe.m4a']);
    expect(findPlayer('audio/tiptoe.m4a').loop).toBe(true);
  });

  test.each([
    ['a Premium track with Premium', 'moonbeam', true, ['audio/moonbeam.m4a']],
    ['the default after Premium is lost', 'moonbeam', false, [DEFAULT_TRACK]],
    ['the default for an unknown id', 'retired-track', true, [DEFAULT_TRACK]],
    ['absent for "No music"', 'none', false, []],
  ])('is %s', async (_, musicId, premium, expectedTracks) => {
    await launchPlay({ musicId, settings: { premium } });

    expect(getPlayingTracks()).toEqual(expectedTracks);
  });

  test('does not restart between eggs or for the celebration', async () => {
    await launchPlay({ foundCount: 1 });
    const player = Object.assign(findPlayer(DEFAULT_TRACK), { currentTime: 12 });
    await tap('Egg 3, not found yet');
    await findCurrentEgg();
    await findCurrentEgg();

    expect(findPlayer(DEFAULT_TRACK)).toBe(player);
    expect(player).toMatchObject({ playing: true, currentTime: 12, playCount: 1 });
  });

  test('does not play on Home or in the editor', async () => {
    await launchWith({ hunts: [buildHunt({ eggs: TEXT_EGGS })] });
    await tap(/^Open Garden/);

    expect(players.filter((player) => player.playCount > 0)).toEqual([]);
  });

  test('stops on leaving, and every player is released', async () => {
    await launchPlay({ foundCount: 2 });
    await findCurrentEgg();
    await tap('Back');
    await suspendApp(1000);

    expect(getPlayingSources()).toEqual([]);
    expect(players.filter((player) => !player.isReleased)).toEqual([]);
  });

  test('pauses in the background and continues on return', async () => {
    await launchPlay();
    const player = Object.assign(findPlayer(DEFAULT_TRACK), { currentTime: 12 });
    await setAppState('background');
    expect(player.playing).toBe(false);

    await setAppState('active');
    expect(player).toMatchObject({ playing: true, currentTime: 12 });
  });

  test('does not start while the app is in the background', async () => {
    await setAppState('background');
    await launchPlay();
    expect(getPlayingTracks()).toEqual([]);

    await setAppState('active');
    expect(getPlayingTracks()).toEqual([DEFAULT_TRACK]);
  });
});

describe('the sound setting', () => {
  test('when off, never starts a player, so that other apps keep playing', async () => {
    await launchPlay({ foundCount: 2, settings: { soundOn: false } });
    await suspendApp(1000);
    await findCurrentEgg();

    expect(players.filter((player) => player.playCount > 0)).toEqual([]);
  });

  test('is changed by the mute button, and survives a relaunch', async () => {
    const services = await launchPlay();
    await tap('Mute sound');
    expect(getPlayingSources()).toEqual([]);
    expect(services.huntStore.getStoredSettings().soundOn).toBe(false);

    await relaunchApp(services);
    expect(getPlayingSources()).toEqual([]);
  });

  test('starts the track when it is turned on in Play', async () => {
    await launchPlay({ settings: { soundOn: false } });
    await tap('Turn sound on');

    expect(getPlayingSources()).toEqual([DEFAULT_TRACK]);
  });

  test('keeps a muted track silent after a return from the background', async () => {
    await launchPlay();
    await tap('Mute sound');
    await suspendApp(1000);

    expect(getPlayingSources()).toEqual([]);
  });

  test('silences a chime that is playing', async () => {
    await launchPlay();
    await tap('Found it!');
    await tap('Mute sound');

    expect(getPlayingSources()).toEqual([]);
  });
});

describe('sound effects', () => {
  test('chime once from the start for each found egg, also with "No music"', async () => {
    await launchPlay({ musicId: 'none' });
    await findCurrentEgg();
    const player = Object.assign(findPlayer('foundChime'), { currentTime: 1 });
    await findCurrentEgg();

    expect(player).toMatchObject({ playCount: 2, currentTime: 0, loop: false });
  });

  test('play one fanfare for the celebration', async () => {
    await launchPlay({ foundCount: 2 });
    await findCurrentEgg();
    await suspendApp(1000);

    expect(findPlayer('fanfare')).toMatchObject({ playCount: 1, loop: false });
  });

  test('do not start while the app is in the background', async () => {
    await launchPlay({ foundCount: 2 });
    await tap('Found it!');
    await setAppState('background');
    await advanceTime(FOUND_ANIMATION_MS);

    expect(getPlayingSources()).toEqual([]);
  });
});

describe('the audio session', () => {
  afterEach(() => {
    audioSession.isAvailable = true;
    jest.restoreAllMocks();
  });

  test('is configured once, without recording or background playback', async () => {
    setAudioModeAsync.mockClear();
    await launchPlay();

    expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
    expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
      shouldPlayInBackground: false,
      allowsRecording: false,
    });
  });

  test('does not stop the hunt when it is unavailable', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    audioSession.isAvailable = false;
    await launchPlay();
    await findCurrentEgg();

    expect(screen.getByText('Second clue')).toBeOnTheScreen();
  });
});
