import { enterCode, launchWith, screen, tap } from '../../support/app';
import { buildHunt } from '../../support/builders';
import { enterIncorrectCodes, getCountdownSeconds, PASSCODE } from '../../support/gate';
import { findCurrentEgg, getFoundFlags, launchPlay, TEXT_EGGS } from '../../support/play';

const SAVE_FAILURE_MESSAGE = 'Your latest changes aren’t saved yet';

async function launchWithFailingWrites(options) {
  const services = await launchPlay(options);
  services.huntStore.shouldFailWrites = true;
  return services;
}

test('Play starts although nothing can be saved', async () => {
  const { huntStore } = await launchWith({ hunts: [buildHunt({ eggs: TEXT_EGGS })] });
  huntStore.shouldFailWrites = true;
  await tap('Play Garden');

  expect(screen.getByText('First clue')).toBeOnTheScreen();
});

test('Play reports an unsaved egg and continues to the celebration', async () => {
  await launchWithFailingWrites({ foundCount: 1 });
  await findCurrentEgg();
  expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();

  await findCurrentEgg();
  expect(screen.getByText('You found them all!')).toBeOnTheScreen();
});

test('an unsaved egg is saved with the next change', async () => {
  const services = await launchWithFailingWrites();
  await findCurrentEgg();
  services.huntStore.shouldFailWrites = false;
  await tap('Mute sound');

  expect(getFoundFlags(services)).toEqual([true, false, false]);
  expect(screen.queryByText(SAVE_FAILURE_MESSAGE)).toBeNull();
});

test('Play can be left although nothing can be saved', async () => {
  await launchWithFailingWrites({ settings: { passcode: PASSCODE } });
  await findCurrentEgg();
  await tap('Back');
  await enterCode(PASSCODE);

  expect(screen).toHavePathname('/');
});

test.each([
  ['PIN', 'Found it!', 30],
  ['passcode', 'Back', 60],
])('the %s lockout applies although it cannot be saved', async (_, buttonName, expectedSeconds) => {
  await launchWithFailingWrites({
    eggs: [{ text: 'First clue', pin: '2468' }],
    settings: { passcode: PASSCODE },
  });
  await tap(buttonName);
  await enterIncorrectCodes(5);

  expect(getCountdownSeconds()).toBe(expectedSeconds);
});
