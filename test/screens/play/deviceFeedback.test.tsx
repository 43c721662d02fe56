import { notificationAsync } from 'expo-haptics';

import { getAnnouncements } from '../../support/accessibility';
import { advanceTime, enterCode, launchWith, screen, tap } from '../../support/app';
import { buildHunt } from '../../support/builders';
import { enterIncorrectCodes } from '../../support/gate';
import { findCurrentEgg, launchPlay, TEXT_EGGS } from '../../support/play';

const PIN_EGGS = [{ text: 'First clue', pin: '2468' }];
const mockKeepAwake = { lockCount: 0 };

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    require('react').useEffect(() => {
      mockKeepAwake.lockCount += 1;
      return () => (mockKeepAwake.lockCount -= 1);
    }, []),
}));

beforeEach(() => jest.clearAllMocks());

describe('haptics', () => {
  test('confirm a found egg', async () => {
    await launchPlay();
    await tap('Found it!');

    expect(notificationAsync.mock.calls).toEqual([['success']]);
  });

  test('signal an incorrect PIN', async () => {
    await launchPlay({ eggs: PIN_EGGS });
    await tap('Found it!');
    await enterCode('1111');

    expect(notificationAsync.mock.calls).toEqual([['error']]);
  });

  test('do not stop the hunt on a device that rejects them', async () => {
    notificationAsync.mockRejectedValueOnce(new Error('Haptics are unavailable.'));
    await launchPlay();
    await findCurrentEgg();

    expect(screen.getByText('Second clue')).toBeOnTheScreen();
  });
});

test('the screen is kept awake in Play only', async () => {
  await launchWith({ hunts: [buildHunt({ eggs: TEXT_EGGS })] });
  expect(mockKeepAwake.lockCount).toBe(0);

  await tap('Play Garden');
  expect(mockKeepAwake.lockCount).toBe(1);

  await tap('Back');
  expect(mockKeepAwake.lockCount).toBe(0);
});

describe('a screen reader hears', () => {
  test('each clue, hint and found egg, then the celebration', async () => {
    await launchPlay({ foundCount: 1 });
    await tap('Show hint');
    await findCurrentEgg();
    await findCurrentEgg();

    expect(getAnnouncements()).toEqual([
      expect.stringContaining('Second clue'),
      'Second hint',
      'Hooray! 1 more to find',
      expect.stringContaining('Third clue'),
      'Hooray! That’s the last one!',
      expect.stringMatching(/^You found them\sall!$/),
    ]);
  });

  test('whose turn it is', async () => {
    await launchPlay({ hunters: [{ name: 'Mia', color: 'pink' }] });

    expect(getAnnouncements()).toEqual([expect.stringContaining('Mia’s turn')]);
  });

  test('a picture hint that has no text', async () => {
    await launchPlay({ eggs: [{ riddleId: 'classic-fridge', hint: null }], pictureHints: true });
    await tap('Show hint');

    expect(getAnnouncements().at(-1)).toMatch(/picture hint/i);
  });

  test('the PIN pad, each rejected PIN, and the wait only once', async () => {
    await launchPlay({ eggs: PIN_EGGS });
    await tap('Found it!');
    await enterIncorrectCodes(5);
    await advanceTime(5000);

    expect(getAnnouncements().slice(1)).toEqual([
      'Crack the code!',
      ...Array(5).fill('Not quite. Try again!'),
      'Try again in 30 seconds',
    ]);
  });
});
