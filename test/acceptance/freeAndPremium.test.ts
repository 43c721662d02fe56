import { relaunchApp, screen, tap } from '../support/app';
import { openPhotoTab, takeAndUsePhoto } from '../support/camera';
import { createFakeServices } from '../support/fakeServices';
import {
  buildTextEggs,
  buyPremium,
  expectPremiumOffer,
  getEggCardLabels,
  getLabels,
  launchHunt,
  writeClue,
} from '../support/planner';

const ROOM_NAMES = ['Kitchen', 'Living room', 'Bedroom', 'Bathroom', 'Hall', 'Outdoors'];

/** Returns the labels of the location tiles. The grid is virtualised, so it goes room by room. */
async function collectLocationLabels() {
  const labels = [];
  for (const roomName of ROOM_NAMES) {
    await tap(roomName, 'radio');
    labels.push(...getLabels().filter((label) => label && label !== 'Close'));
  }
  return labels;
}

/** Starts and ends in the Hunt Editor. */
async function expectEverythingUnlocked() {
  await tap('Add egg');
  expect(screen.queryByText(/free used/)).toBeNull();
  const locationLabels = await collectLocationLabels();
  expect(locationLabels.length).toBeGreaterThan(20);
  expect(locationLabels.filter((label) => label.includes('locked'))).toEqual([]);
  await tap('Close');

  await tap('Theme');
  expect(getLabels('Moonlit Wood', 'radio')).toHaveLength(1);
  expect(getLabels(/locked/, 'radio')).toEqual([]);
  await tap('Back');
}

test('two text clues and a photo use the free clues, and a fourth opens Premium', async () => {
  await launchHunt();
  await writeClue('Under the stairs');
  await writeClue('Behind the door');
  await openPhotoTab();
  await takeAndUsePhoto();
  await tap('Save');

  await tap('Add egg');
  expect(screen.getByText('3 of 3 free used')).toBeOnTheScreen();

  await tap('Write', 'tab');
  expectPremiumOffer();
});

test('deleting a custom egg at the free limit allows one new custom clue', async () => {
  await launchHunt({ eggs: buildTextEggs(3) });
  await tap(/^Egg 2:/);
  await tap('Delete');
  await tap('Delete egg');

  await writeClue('Under the stairs');
  expect(getEggCardLabels()[2]).toContain('Under the stairs');

  await tap('Add egg');
  await tap('Write', 'tab');
  expectPremiumOffer();
});

test('a free user can select only 8 riddles, and every location shows a lock', async () => {
  await launchHunt({ subpath: '/add' });

  const locationLabels = await collectLocationLabels();
  expect(locationLabels.length).toBeGreaterThan(20);
  expect(locationLabels.filter((label) => !label.includes('locked'))).toEqual([]);

  await tap('Classic');
  expect(getLabels(/^Add riddle/)).toHaveLength(8);
});

test('Premium removes the counter and all locks, and Restore does so after a reinstall', async () => {
  await launchHunt({ eggs: buildTextEggs(3) });
  await tap('Add egg');
  await tap('Write', 'tab');
  await buyPremium();
  await tap('Close');
  await expectEverythingUnlocked();

  await relaunchApp(createFakeServices());
  await tap('Settings');
  expect(screen.queryByText(/Unlocked/)).toBeNull();
  await tap('Restore purchases');
  await tap('Back');
  await tap('New hunt');
  await tap('Create');
  await expectEverythingUnlocked();
});
