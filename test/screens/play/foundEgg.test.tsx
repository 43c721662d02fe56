import { advanceTime, doubleTap, screen, tap } from '../../support/app';
import { findCurrentEgg, FOUND_ANIMATION_MS, getFoundFlags, launchPlay } from '../../support/play';

describe('"Found it!"', () => {
  test('saves the egg before the animation ends', async () => {
    const services = await launchPlay();
    await tap('Found it!');

    expect(screen.getByText('Hooray!')).toBeOnTheScreen();
    expect(services.huntStore.getStoredHunts()[0].eggs[0]).toMatchObject({
      found: true,
      foundAt: expect.any(String),
    });
  });

  test('keeps the next clue hidden during the animation', async () => {
    await launchPlay();
    await tap('Found it!');

    expect(screen.getByText('Egg 1 of 3')).toBeOnTheScreen();
    expect(screen.getByText('2 more to find')).toBeOnTheScreen();
    expect(screen.queryByText('Second clue')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Found it!' })).toBeNull();
  });

  test('shows the next clue by itself', async () => {
    await launchPlay();
    await findCurrentEgg();

    expect(screen.getByText('Egg 2 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Second clue')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('marks one egg on a double tap, and does not hit Undo', async () => {
    const services = await launchPlay();
    await doubleTap('Found it!', 'Undo');
    await advanceTime(FOUND_ANIMATION_MS);

    expect(getFoundFlags(services)).toEqual([true, false, false]);
  });
});

describe('Undo', () => {
  test.each([
    ['sequential', true],
    ['free', false],
  ])('returns to the same clue in %s mode', async (_, sequential) => {
    const services = await launchPlay({ sequential, foundCount: 1 });
    await tap('Found it!');
    await tap('Undo');
    await advanceTime(FOUND_ANIMATION_MS);

    expect(screen.getByText('Second clue')).toBeOnTheScreen();
    expect(getFoundFlags(services)).toEqual([true, false, false]);
  });

  test('returns to an egg that was opened out of order', async () => {
    await launchPlay();
    await tap('Egg 3, not found yet');
    await tap('Found it!');
    await tap('Undo');

    expect(screen.getByText('Third clue')).toBeOnTheScreen();
  });

  test('reopens the hunt after the last egg', async () => {
    const { huntStore } = await launchPlay({ foundCount: 2 });
    await tap('Found it!');
    await tap('Undo');

    expect(screen.getByText('Third clue')).toBeOnTheScreen();
    expect(huntStore.getStoredHunts()[0].status).toBe('in_progress');
  });

  test('does not mark the egg again on a double tap', async () => {
    const services = await launchPlay();
    await tap('Found it!');
    await doubleTap('Undo', 'Found it!');

    expect(getFoundFlags(services)).toEqual([false, false, false]);
  });
});
