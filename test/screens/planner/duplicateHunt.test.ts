import { launchWith, screen, tap } from '../../support/app';
import { buildHunt, buildRiddleEggs } from '../../support/builders';
import {
  buildTextEggs,
  expectPremiumOffer,
  getButton,
  getStoredHunt,
  PREMIUM,
  queryButton,
} from '../../support/planner';

const photoEggs = [{ photoUri: 'tree.jpg' }];

function launchHome({ settings, ...huntOptions }) {
  return launchWith({ hunts: [buildHunt(huntOptions)], settings });
}

async function duplicateHunt() {
  await tap(/^More actions for/);
  await tap('Duplicate');
}

async function launchAndDuplicate(options) {
  const services = await launchHome(options);
  await duplicateHunt();
  return services;
}

test('a copy has the clues, notes, PINs, mode and theme, without progress', async () => {
  const egg = { text: 'Look up', hint: 'Higher', answerNote: 'Shelf', pin: '0042' };
  const options = { sequential: true, backgroundId: 'living-room', musicId: 'tiptoe' };

  const services = await launchAndDuplicate({ eggs: [egg], foundCount: 1, ...options });

  expect(getButton(/^Open Garden \(copy\), Ready/)).toBeOnTheScreen();
  expect(getStoredHunt(services, 1)).toMatchObject({
    ...options,
    currentEggId: null,
    eggs: [{ ...egg, found: false, foundAt: null }],
  });
});

test('the copy of a 40-character name still fits 40 characters', async () => {
  const services = await launchAndDuplicate({ name: '🐣'.repeat(40) });

  expect(getStoredHunt(services, 1).name).toBe(`${'🐣'.repeat(33)} (copy)`);
});

test('deleting the original keeps the photo of the copy', async () => {
  const services = await launchAndDuplicate({ eggs: photoEggs });
  await tap('More actions for Garden');
  await tap('Delete');
  await tap('Delete');

  await tap('Play Garden (copy)');

  expect(screen.getByLabelText('Picture clue')).toBeOnTheScreen();
  expect(services.photoStorage.listPhotos()).toHaveLength(1);
});

test('a full disk shows "Not enough space" and adds no hunt', async () => {
  const services = await launchHome({ eggs: photoEggs });
  services.photoStorage.isDiskFull = true;

  await duplicateHunt();

  expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  expect(services.huntStore.getStoredHunts()).toHaveLength(1);
});

test('the custom clues of a copy take free slots', async () => {
  await launchAndDuplicate({ eggs: buildTextEggs(1) });

  await tap(/^Open Garden \(copy\)/);
  await tap('Add egg');

  expect(screen.getByText('2 of 3 free used')).toBeOnTheScreen();
});

test('Premium copies any number of custom clues', async () => {
  const services = await launchAndDuplicate({ eggs: buildTextEggs(4), settings: PREMIUM });

  expect(getStoredHunt(services, 1).eggs).toHaveLength(4);
});

test('a hunt of only custom clues that do not fit offers no riddles to copy', async () => {
  await launchAndDuplicate({ eggs: buildTextEggs(2) });

  expect(getButton('Get Premium')).toBeOnTheScreen();
  expect(queryButton('Copy riddles only')).toBeNull();
});

describe('when the custom clues do not fit the free limit', () => {
  let services;

  beforeEach(async () => {
    const eggs = [...buildTextEggs(1), ...photoEggs, ...buildRiddleEggs(2)];
    services = await launchAndDuplicate({ eggs });
  });

  test('a copy without them has the riddles, renumbered', async () => {
    await tap('Copy riddles only');

    expect(getStoredHunt(services, 1)).toMatchObject({
      customClues: [],
      eggs: [
        { position: 1, libraryRiddleId: 'classic-fridge' },
        { position: 2, libraryRiddleId: 'classic-shoes' },
      ],
    });
  });

  test('the other choice opens Premium', async () => {
    await tap('Get Premium');

    expectPremiumOffer();
  });

  test('Cancel leaves no hunt and no photo behind', async () => {
    await tap('Cancel');

    expect(services.huntStore.getStoredHunts()).toHaveLength(1);
    expect(services.photoStorage.listPhotos()).toEqual(['tree.jpg']);
  });
});
