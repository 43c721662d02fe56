import { screen, tap } from '../../support/app';
import { getRiddle } from '../../support/builders';
import { findCurrentEgg, launchPlay } from '../../support/play';

const FRIDGE_EGG = { riddleId: 'classic-fridge' };

describe('text hints', () => {
  test('stay hidden until "Show hint" is pressed', async () => {
    await launchPlay();
    expect(screen.queryByText('First hint')).toBeNull();

    await tap('Show hint');
    expect(screen.getByText('First hint')).toBeOnTheScreen();
    expect(screen.getByText('First clue')).toBeOnTheScreen();
  });

  test('are not offered for an egg without a hint', async () => {
    await launchPlay({ foundCount: 2 });

    expect(screen.queryByRole('button', { name: 'Show hint' })).toBeNull();
  });

  test.each([
    ['the egg is found', findCurrentEgg],
    ['another tile is opened', () => tap('Egg 2, not found yet')],
  ])('close when %s', async (_, changeEgg) => {
    await launchPlay();
    await tap('Show hint');
    await changeEgg();

    expect(screen.queryByText(/^(First|Second) hint$/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Show hint' })).toBeOnTheScreen();
  });
});

describe('picture hints', () => {
  test('are absent unless the planner turned them on', async () => {
    await launchPlay({ eggs: [FRIDGE_EGG] });
    await tap('Show hint');

    expect(screen.queryByLabelText(/^Picture hint/)).toBeNull();
  });

  test('appear with the text only after "Show hint"', async () => {
    await launchPlay({ eggs: [FRIDGE_EGG], pictureHints: true });
    expect(screen.queryByLabelText(/^Picture hint/)).toBeNull();

    await tap('Show hint');
    expect(screen.getByLabelText('Picture hint: Fridge')).toBeOnTheScreen();
    expect(screen.getByText(getRiddle(FRIDGE_EGG.riddleId).hint)).toBeOnTheScreen();
  });

  test('are offered for a riddle whose text hint was removed', async () => {
    await launchPlay({ eggs: [{ ...FRIDGE_EGG, hint: null }], pictureHints: true });
    await tap('Show hint');

    expect(screen.getByLabelText('Picture hint: Fridge')).toBeOnTheScreen();
  });

  test('are not offered for a custom clue, which has no location', async () => {
    await launchPlay({ eggs: [{ text: 'First clue' }], pictureHints: true });

    expect(screen.queryByRole('button', { name: 'Show hint' })).toBeNull();
  });
});
