import { getRenderedText } from '../../support/accessibility';
import { launchWith, screen, tap } from '../../support/app';
import { buildHunt, buildRiddleEggs } from '../../support/builders';
import { findCurrentEgg, getFoundFlags, launchPlay, TEXT_EGGS } from '../../support/play';

const HUNTERS = [
  { name: 'Mia', color: 'pink' },
  { name: 'Theo', color: 'teal' },
];
const COMPLETION_MESSAGE = 'Your baskets are behind the sofa!';

describe('the celebration', () => {
  test('follows the last egg and finishes the hunt', async () => {
    const { huntStore } = await launchPlay({ foundCount: 2 });
    await findCurrentEgg();

    expect(screen.getByRole('heading', { name: 'You found them all!' })).toBeOnTheScreen();
    expect(huntStore.getStoredHunts()[0]).toMatchObject({ status: 'finished', currentEggId: null });
  });

  test('uses the singular for a hunt of one egg', async () => {
    await launchPlay({ eggs: [TEXT_EGGS[0]], foundCount: 1 });

    expect(screen.getByText('You found it!')).toBeOnTheScreen();
    expect(screen.getByText('1 egg. Happy Easter!')).toBeOnTheScreen();
  });

  test('has a mute button', async () => {
    const { huntStore } = await launchPlay({ foundCount: 3 });
    await tap('Mute sound');

    expect(huntStore.getStoredSettings().soundOn).toBe(false);
  });

  test('leads back to Home', async () => {
    await launchPlay({ foundCount: 3 });
    await tap('Back');

    expect(screen.getByRole('button', { name: /^Open Garden, Finished/ })).toBeOnTheScreen();
  });

  test('thanks each hunter and names no winner', async () => {
    await launchPlay({ hunters: HUNTERS, foundCount: 3 });

    expect(screen.getByText('Thank you, Mia and Theo!')).toBeOnTheScreen();
    expect(getRenderedText()).not.toMatch(/\b(winner|wins|won)\b/i);
  });

  test('is the only screen that shows the final message', async () => {
    await launchPlay({ completionMessage: COMPLETION_MESSAGE, foundCount: 2 });
    expect(getRenderedText()).not.toContain(COMPLETION_MESSAGE);

    await findCurrentEgg();
    expect(screen.getByText(COMPLETION_MESSAGE)).toBeOnTheScreen();
  });
});

describe('playing a finished hunt', () => {
  const launchFinishedHunt = () =>
    launchWith({ hunts: [buildHunt({ eggs: TEXT_EGGS, foundCount: 3 })] });

  test('resets it and starts from the first egg', async () => {
    const services = await launchFinishedHunt();
    await tap('Play Garden');
    await tap('Reset and play');

    expect(screen.getByText('First clue')).toBeOnTheScreen();
    expect(getFoundFlags(services)).toEqual([false, false, false]);
  });

  test('keeps its progress when the offer is cancelled', async () => {
    const services = await launchFinishedHunt();
    await tap('Play Garden');
    await tap('Cancel');

    expect(getFoundFlags(services)).toEqual([true, true, true]);
  });
});

describe('turns', () => {
  const getTurn = () => screen.getByText(/’s turn$/).props.children;

  test('rotate through the hunters', async () => {
    await launchPlay({ hunters: HUNTERS, eggs: buildRiddleEggs(4) });
    const turns = [];
    for (let index = 0; index < 4; index += 1) {
      turns.push(getTurn());
      await findCurrentEgg();
    }

    expect(turns).toEqual(['Mia’s turn', 'Theo’s turn', 'Mia’s turn', 'Theo’s turn']);
  });

  test('stay with their egg when hunters skip ahead', async () => {
    await launchPlay({ hunters: HUNTERS });
    await tap('Egg 2, not found yet');

    expect(getTurn()).toBe('Theo’s turn');
  });

  test('are shown on a picture clue', async () => {
    await launchPlay({ hunters: HUNTERS, eggs: [{ photoUri: 'bench.jpg' }] });

    expect(getTurn()).toBe('Mia’s turn');
  });

  test('are absent without named hunters', async () => {
    await launchPlay();

    expect(screen.queryByText(/’s turn/)).toBeNull();
  });
});
