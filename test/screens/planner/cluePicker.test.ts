import { screen, tap, typeText } from '../../support/app';
import { buildHunt, buildRiddleEggs } from '../../support/builders';
import { takeAndUsePhoto } from '../../support/camera';
import {
  buildTextEggs,
  buyPremium,
  expectHuntEditor,
  expectPremiumOffer,
  getStoredEggs,
  launchHunt,
  PREMIUM,
  writeClue,
} from '../../support/planner';

async function launchCluePicker(options) {
  const services = await launchHunt(options);
  await tap('Add egg');
  return services;
}

test('the picker opens on Library, also after a clue was written', async () => {
  await launchHunt();
  await writeClue('Knock');

  await tap('Add egg');

  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
});

test('Close returns to the editor from any tab', async () => {
  await launchCluePicker();
  await tap('Write', 'tab');
  await tap('Photo', 'tab');

  await tap('Close');

  expectHuntEditor();
});

describe('the counter', () => {
  test.each(['Library', 'Write', 'Photo'])('is visible on the %s tab', async (tabName) => {
    await launchCluePicker({ eggs: [...buildTextEggs(1), ...buildRiddleEggs(2)] });

    await tap(tabName, 'tab');

    expect(screen.getByText('1 of 3 free used')).toBeOnTheScreen();
  });

  test('counts text and photo clues across all hunts', async () => {
    const otherHunts = [buildHunt({ name: 'Attic', eggs: [{ photoUri: 'attic.jpg' }] })];

    await launchCluePicker({ eggs: buildTextEggs(1), otherHunts });

    expect(screen.getByText('2 of 3 free used')).toBeOnTheScreen();
  });

  test('stops at 3 when more clues remain from Premium', async () => {
    await launchCluePicker({ eggs: buildTextEggs(5) });

    expect(screen.getByText('3 of 3 free used')).toBeOnTheScreen();
  });
});

describe('at the free limit', () => {
  const eggs = buildTextEggs(3);

  test.each(['Write', 'Photo'])('the %s tab opens Premium', async (tabName) => {
    await launchCluePicker({ eggs });

    await tap(tabName, 'tab');

    expectPremiumOffer();
  });

  test('closing Premium returns to Library', async () => {
    await launchCluePicker({ eggs });
    await tap('Write', 'tab');

    await tap('Close');

    expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
  });

  test('a riddle can still be added', async () => {
    const services = await launchHunt({ eggs, subpath: '/classic' });

    await tap(/^Add riddle: Bed/);

    expect(getStoredEggs(services)).toHaveLength(4);
  });

  test('a clue written past the tab bar is refused, and survives the purchase', async () => {
    const services = await launchHunt({ eggs, subpath: '/add/write' });
    await typeText('Clue', 'Knock');

    await tap('Save');
    expect(getStoredEggs(services)).toHaveLength(3);

    await buyPremium();
    await tap('Save');
    expect(getStoredEggs(services)[3].text).toBe('Knock');
  });

  test('a photo taken past the tab bar is refused and leaves no file', async () => {
    const services = await launchHunt({ eggs, subpath: '/add/photo' });

    await takeAndUsePhoto();

    expectPremiumOffer();
    expect(getStoredEggs(services)).toHaveLength(3);
    expect(services.photoStorage.listPhotos()).toEqual([]);
  });

  test('Premium allows a fourth custom clue', async () => {
    const services = await launchHunt({ eggs, settings: PREMIUM });

    await writeClue('Knock');

    expect(getStoredEggs(services)).toHaveLength(4);
  });
});
