import { launchWith, screen, tap, typeText } from '../../support/app';
import { buildHunt, getRiddle } from '../../support/builders';
import {
  buildTextEggs,
  expectPremiumOffer,
  getBackgroundId,
  getStoredEggs,
  PREMIUM,
} from '../../support/planner';

const hunt = buildHunt({
  eggs: [{ riddleId: 'apron-1' }, ...buildTextEggs(4)],
  backgroundId: 'burrow',
  musicId: 'moonbeam',
});
let services;

/** Starts and ends on Home. */
async function restorePurchases(outcome) {
  jest.spyOn(services.billing, 'restore').mockResolvedValue(outcome);
  await tap('Settings');
  await tap('Restore purchases');
  await tap('Back');
}

beforeEach(async () => {
  services = await launchWith({ hunts: [hunt], settings: PREMIUM });
  await restorePurchases('none');
});

test('losing Premium changes no stored hunt', () => {
  expect(services.huntStore.getStoredSettings().premium).toBe(false);
  expect(services.huntStore.getStoredHunts()).toEqual([hunt]);
});

test('a Premium riddle stays playable, on the default background', async () => {
  await tap('Play Garden');

  expect(screen.getByText(getRiddle('apron-1').text)).toBeOnTheScreen();
  expect(getBackgroundId()).toBe('meadow');
});

test.each([
  ['a Premium riddle', 1],
  ['a fourth custom clue', 5],
])('%s stays editable', async (_, position) => {
  await tap(/^Open Garden/);
  await tap(new RegExp(`^Egg ${position}:`));
  await typeText('Hint', 'Look low');

  await tap('Save');

  expect(getStoredEggs(services)[position - 1].hint).toBe('Look low');
});

test('a new custom clue follows the free rules', async () => {
  await tap(/^Open Garden/);
  await tap('Add egg');

  await tap('Write', 'tab');

  expectPremiumOffer();
});

test('the theme falls back to the default until Restore finds the purchase', async () => {
  await tap(/^Open Garden/);
  expect(screen.getByText('Meadow · Morning Hop')).toBeOnTheScreen();
  await tap('Find eggs in order', 'switch');
  await tap('Back');

  await restorePurchases('found');
  await tap(/^Open Garden/);

  expect(screen.getByText('Burrow · Moonbeam')).toBeOnTheScreen();
});
