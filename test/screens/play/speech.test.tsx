import { act } from 'expo-router/testing-library';

import { players } from '../../mocks/expoAudio';
import { launchApp, screen, setAppState, tap } from '../../support/app';
import { createPlayServices, launchPlay } from '../../support/play';

const querySpeakButton = () => screen.queryByRole('button', { name: 'Read to me' });

describe('"Read to me"', () => {
  test('is absent when the phone has no on-device voice', async () => {
    const services = createPlayServices();
    services.speech.findVoiceId.mockResolvedValue(null);
    await launchApp(services);

    expect(querySpeakButton()).toBeNull();
  });

  test('speaks the clue, and not the closed hint, only when pressed', async () => {
    const { speech } = await launchPlay();
    await tap('Read to me');

    expect(speech.speak.mock.calls).toEqual([['First clue', 'test-voice']]);
    expect(screen.getByText('First clue')).toBeOnTheScreen();
  });

  test('speaks the open hint after the clue', async () => {
    const { speech } = await launchPlay();
    await tap('Show hint');
    await tap('Read to me');

    expect(speech.speak.mock.lastCall[0]).toMatch(/^First clue\s+First hint$/);
  });

  test('is offered on a picture clue only for its open hint', async () => {
    const { speech } = await launchPlay({ eggs: [{ photoUri: 'bench.jpg', hint: 'Sit down' }] });
    expect(querySpeakButton()).toBeNull();

    await tap('Show hint');
    await tap('Read to me');
    expect(speech.speak.mock.lastCall[0]).toBe('Sit down');
  });
});

describe('while a clue is being read', () => {
  let speech;
  let musicPlayer;
  let normalVolume;

  beforeEach(async () => {
    ({ speech } = await launchPlay());
    musicPlayer = players.find((player) => player.loop);
    normalVolume = musicPlayer.volume;
    await tap('Read to me');
    speech.stop.mockClear();
  });

  test('the music is lowered, not paused', () => {
    expect(musicPlayer.playing).toBe(true);
    expect(musicPlayer.volume).toBeLessThan(normalVolume / 2);
  });

  test('the end of the speech restores the music and the button', async () => {
    await act(async () => speech.stop());

    expect(musicPlayer.volume).toBe(normalVolume);
    expect(querySpeakButton()).toBeOnTheScreen();
  });

  test.each([
    ['Stop', () => tap('Stop')],
    ['finding the egg', () => tap('Found it!')],
    ['opening another egg', () => tap('Egg 2, not found yet')],
    ['going to the background', () => setAppState('background')],
  ])('%s ends the speech and restores the music', async (_, interrupt) => {
    await interrupt();

    expect(speech.stop).toHaveBeenCalled();
    expect(musicPlayer.volume).toBe(normalVolume);
  });

  test('leaving Play ends the speech', async () => {
    await tap('Back');

    expect(speech.stop).toHaveBeenCalled();
  });
});
