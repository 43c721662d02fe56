import { advanceTime, screen, tap } from '../../support/app';
import { countConfettiPieces, recordPadOffsets } from '../../support/motion';
import { FOUND_ANIMATION_MS, launchPlay } from '../../support/play';

// Reanimated reads the system setting from this global once, when it loads, and warns about it.
jest.mock('react-native-worklets', () => {
  global._REANIMATED_IS_REDUCED_MOTION = true;
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  return jest.requireActual('react-native-worklets');
});

beforeAll(() => console.warn.mockRestore());

test('a found egg throws no confetti', async () => {
  await launchPlay();
  await tap('Found it!');

  expect(countConfettiPieces()).toBe(0);
});

test('the celebration throws no confetti', async () => {
  await launchPlay({ foundCount: 3 });

  expect(countConfettiPieces()).toBe(0);
});

test('Undo is still offered before the next clue appears', async () => {
  await launchPlay();
  await tap('Found it!');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

  await advanceTime(FOUND_ANIMATION_MS);
  expect(screen.getByText('Second clue')).toBeOnTheScreen();
});

test('an incorrect PIN shows its message without a shake', async () => {
  await launchPlay({ eggs: [{ text: 'First clue', pin: '2468' }] });
  await tap('Found it!');
  const offsets = await recordPadOffsets('1111');

  expect(new Set(offsets)).toEqual(new Set([0]));
  expect(screen.getByText('Not quite. Try again!')).toBeOnTheScreen();
});
