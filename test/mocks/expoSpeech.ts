export const VoiceQuality = { Default: 'Default', Enhanced: 'Enhanced' };

const createInitialState = () => ({
  voices: [],
  canListVoices: true,
  /** `speak` appends; the first entry is the one being spoken. */
  queue: [],
});

export const mockEngine = createInitialState();
export const resetMockEngine = () => Object.assign(mockEngine, createInitialState());

export async function getAvailableVoicesAsync() {
  if (!mockEngine.canListVoices) throw new Error('Unable to get voices.');
  return [...mockEngine.voices];
}

export function speak(text, options) {
  mockEngine.queue.push({ text, ...options });
}

/** Only an utterance that has started reports that it stopped. */
export async function stop() {
  const [utterance] = mockEngine.queue.splice(0);
  if (utterance?.hasStarted) utterance.onStopped();
}
