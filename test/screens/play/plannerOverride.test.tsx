import { getRenderedText } from '../../support/accessibility';
import { ANDROID_BACK_CASES } from '../../support/androidBack';
import { advanceTime, enterCode, screen, tap } from '../../support/app';
import {
  enterIncorrectCodes,
  passAdultCheck,
  PASSCODE,
  queryGate,
  suspendApp,
} from '../../support/gate';
import { findCurrentEgg, FOUND_ANIMATION_MS, getFoundFlags, launchPlay } from '../../support/play';

const EGGS = [
  { text: 'First clue' },
  { riddleId: 'classic-fridge', answerNote: 'Behind the yoghurt', pin: '2468' },
  { text: 'Third clue', answerNote: 'By the compost' },
];

function launchGuardedPlay(options) {
  return launchPlay({ eggs: EGGS, foundCount: 1, settings: { passcode: PASSCODE }, ...options });
}

async function openOverride() {
  await tap('Grown-up help');
  await enterCode(PASSCODE);
}

describe('access to grown-up help', () => {
  test('is refused with an incorrect passcode', async () => {
    await launchGuardedPlay();
    await tap('Grown-up help');
    await enterIncorrectCodes(1);

    expect(getRenderedText()).not.toContain('Count it as found');
  });

  test('requires the adult check when no passcode is set', async () => {
    await launchPlay();
    await tap('Grown-up help');
    expect(getRenderedText()).not.toContain('Count it as found');

    await passAdultCheck();
    expect(screen.getByText('Count it as found')).toBeOnTheScreen();
  });

  test.each(['Grown-up help', 'Back'])('does not carry over to a later "%s"', async (name) => {
    await launchGuardedPlay();
    await openOverride();
    await tap('Back to the hunt');
    await tap(name);

    expect(queryGate()).toBeOnTheScreen();
  });
});

describe('a revealed answer', () => {
  beforeEach(async () => {
    await launchGuardedPlay();
    await openOverride();
    await tap(/Show where egg 2 is/);
  });

  test('gives the location and note of the current egg only', () => {
    expect(screen.getByText('Fridge')).toBeOnTheScreen();
    expect(screen.getByText('Behind the yoghurt')).toBeOnTheScreen();
    expect(getRenderedText()).not.toContain('By the compost');
  });

  test.each([
    ['"Back to the hunt"', () => tap('Back to the hunt')],
    ...ANDROID_BACK_CASES,
    ['60 seconds in the background', () => suspendApp(60_000)],
  ])('is removed by %s, and the hunt goes on', async (_, closeOverride) => {
    await closeOverride();

    expect(getRenderedText()).not.toMatch(/Fridge|yoghurt/);
    expect(screen.getByText('Egg 2 of 3')).toBeOnTheScreen();
  });

  test('is hidden again when help is reopened', async () => {
    await tap('Back to the hunt');
    await openOverride();

    expect(getRenderedText()).not.toMatch(/Fridge|yoghurt/);
  });
});

describe('counting an egg as found', () => {
  test('needs no PIN, even during its lockout', async () => {
    const services = await launchGuardedPlay();
    await tap('Found it!');
    await enterIncorrectCodes(5);
    await tap('Close');
    await openOverride();
    await tap(/Count it as found/);
    await advanceTime(FOUND_ANIMATION_MS);

    expect(getFoundFlags(services)).toEqual([true, true, false]);
    expect(screen.getByText('Third clue')).toBeOnTheScreen();
  });

  test('is not offered on the celebration', async () => {
    await launchGuardedPlay({ foundCount: 3 });
    await openOverride();

    expect(screen.queryByText('Count it as found')).toBeNull();
  });
});

describe('putting an egg back', () => {
  test('takes the one found last, not the one with the highest number', async () => {
    const services = await launchGuardedPlay({ foundCount: 0 });
    await tap('Egg 3, not found yet');
    await findCurrentEgg();
    await findCurrentEgg();
    await openOverride();
    await tap(/Put back egg 1/);

    expect(getFoundFlags(services)).toEqual([false, false, true]);
    expect(screen.getByText('First clue')).toBeOnTheScreen();
  });

  test('reopens a finished hunt from the celebration', async () => {
    const { huntStore } = await launchGuardedPlay({ foundCount: 3, sequential: true });
    await openOverride();
    await tap(/Put back egg 3/);

    expect(screen.getByText('Third clue')).toBeOnTheScreen();
    expect(huntStore.getStoredHunts()[0].status).toBe('in_progress');
  });

  test('is not offered before any egg is found', async () => {
    await launchGuardedPlay({ foundCount: 0 });
    await openOverride();

    expect(screen.queryByText(/Put back/)).toBeNull();
  });
});

test('grown-up help shows the location without the PIN', async () => {
  await launchGuardedPlay();
  await openOverride();
  await tap(/^Show where egg 2 is/);

  expect(screen.getByText('Behind the yoghurt')).toBeOnTheScreen();
  expect(getRenderedText()).not.toContain('2468');
});
