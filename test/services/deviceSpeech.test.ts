import { Platform } from 'react-native';

import { createDeviceSpeech } from '../../services/speech/deviceSpeech';
import { mockEngine, resetMockEngine } from '../mocks/expoSpeech';

jest.mock('expo-speech', () => require('../mocks/expoSpeech'));

const VOICE_ID = 'en-us-x-sfg-local';
const buildVoice = (identifier, language = 'en-US', quality = 'Default') => ({
  identifier,
  language,
  quality,
});
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
const listQueuedTexts = () => mockEngine.queue.map(({ text }) => text);

let speech;

beforeEach(() => {
  resetMockEngine();
  mockEngine.voices = [buildVoice(VOICE_ID)];
  speech = createDeviceSpeech();
});

afterEach(() => jest.restoreAllMocks());

describe('findVoiceId', () => {
  test('Android accepts only a voice that is marked as local', async () => {
    mockEngine.voices = [buildVoice('en-us-x-sfg-network')];
    expect(await speech.findVoiceId()).toBe(Platform.OS === 'ios' ? 'en-us-x-sfg-network' : null);
  });

  test('resolves to null without an English voice', async () => {
    mockEngine.voices = [buildVoice('fr-fr-x-vlf-local', 'fr-FR')];
    expect(await speech.findVoiceId()).toBeNull();
  });

  test('resolves to null when the engine fails', async () => {
    mockEngine.canListVoices = false;
    expect(await speech.findVoiceId()).toBeNull();
  });

  test("prefers the accent of the device's region", async () => {
    jest
      .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
      .mockReturnValue({ locale: 'en-AU' });
    mockEngine.voices.push(buildVoice('en-au-x-aua-local', 'en-AU'));
    expect(await speech.findVoiceId()).toBe('en-au-x-aua-local');
  });

  test('prefers an enhanced voice', async () => {
    mockEngine.voices.push(buildVoice('en-us-x-iol-local', 'en-US', 'Enhanced'));
    expect(await speech.findVoiceId()).toBe('en-us-x-iol-local');
  });

  test("passes over Apple's novelty voices", async () => {
    mockEngine.voices.unshift(buildVoice('com.apple.speech.synthesis.voice.Bubbles'));
    expect(await speech.findVoiceId()).toBe(VOICE_ID);
  });
});

describe('speak', () => {
  test('uses the voice, a language without a region and a slightly slow rate', async () => {
    void speech.speak('Look in the shoes', VOICE_ID);
    await flushPromises();
    expect(mockEngine.queue).toMatchObject([
      { text: 'Look in the shoes', voice: VOICE_ID, language: 'en', rate: 0.9 },
    ]);
  });

  test.each(['onDone', 'onStopped', 'onError'])('resolves only at %s', async (callbackName) => {
    const onResolved = jest.fn();
    void speech.speak('Look in the shoes', VOICE_ID).then(onResolved);
    await flushPromises();
    expect(onResolved).not.toHaveBeenCalled();

    mockEngine.queue[0][callbackName]();
    await flushPromises();
    expect(onResolved).toHaveBeenCalled();
  });

  test('interrupts the previous text instead of queueing', async () => {
    const firstSpeech = speech.speak('First', VOICE_ID);
    await flushPromises();
    mockEngine.queue[0].hasStarted = true;
    void speech.speak('Second', VOICE_ID);
    await firstSpeech;
    await flushPromises();
    expect(listQueuedTexts()).toEqual(['Second']);
  });

  test('two immediate calls speak only the second text', async () => {
    void speech.speak('First', VOICE_ID);
    void speech.speak('Second', VOICE_ID);
    await flushPromises();
    expect(listQueuedTexts()).toEqual(['Second']);
  });

  test('a voice that was removed is not replaced by the default voice', async () => {
    await speech.speak('Look in the shoes', 'en-gb-x-removed-local');
    expect(listQueuedTexts()).toEqual([]);
  });

  test('stop resolves an utterance that the engine has not started', async () => {
    const activeSpeech = speech.speak('Look in the shoes', VOICE_ID);
    await flushPromises();
    speech.stop();
    await expect(activeSpeech).resolves.toBeUndefined();
  });

  test('stop directly after speak keeps the engine silent', async () => {
    void speech.speak('Look in the shoes', VOICE_ID);
    speech.stop();
    await flushPromises();
    expect(listQueuedTexts()).toEqual([]);
  });
});
