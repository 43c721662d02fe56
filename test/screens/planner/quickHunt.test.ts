import { findLocation } from '../../../lib/library';
import { screen, tap } from '../../support/app';
import { buildRiddleEggs, getRiddle } from '../../support/builders';
import {
  buyPremium,
  expectHuntEditor,
  expectPremiumOffer,
  getButton,
  getLabels,
  getStoredEggs,
  getStoredHunt,
  launchHunt,
  PREMIUM,
  queryButton,
} from '../../support/planner';

const INDOOR_ROOM_NAMES = ['Kitchen', 'Living room', 'Bedroom', 'Bathroom', 'Hall'];
let services;

async function launchQuickHunt(settings) {
  services = await launchHunt({ settings });
  await tap('Quick hunt');
}

const getRiddles = () => getStoredEggs(services).map((egg) => getRiddle(egg.libraryRiddleId));
const getLocations = () => getStoredEggs(services).map((egg) => findLocation(egg.locationId));

test('Quick hunt is offered only in an empty editor', async () => {
  await launchHunt({ eggs: buildRiddleEggs(1) });

  expectHuntEditor();
  expect(queryButton('Quick hunt')).toBeNull();
});

describe('for a free user', () => {
  beforeEach(() => launchQuickHunt());

  test('it adds the 8 Classic riddles', async () => {
    await tap('Add 8 eggs');

    expectHuntEditor();
    expect(new Set(getRiddles().filter((riddle) => riddle.free)).size).toBe(8);
  });

  test('it offers no more than 8 eggs', () => {
    expect(getButton('More eggs')).toBeDisabled();
  });

  test('a removed location is left out', async () => {
    await tap('Remove Sofa');

    await tap('Add 7 eggs');

    expect(getLocations().map(({ id }) => id)).not.toContain('sofa');
  });

  test('Close adds nothing', async () => {
    await tap('Close');

    expect(getStoredEggs(services)).toEqual([]);
  });

  test.each(['Riddles by age', 'Choose the rooms', 'Swap spots'])(
    '"%s" leads to Premium',
    async (choiceName) => {
      await tap(choiceName);

      expectPremiumOffer();
    },
  );

  test('a purchase unlocks the choices in place', async () => {
    await tap('Riddles by age');
    await buyPremium();

    await tap('10+', 'radio');
    await tap('Add 8 eggs');

    expect(getRiddles().map((riddle) => riddle.ageRange)).toEqual(Array(8).fill('10+'));
  });
});

describe('with Premium', () => {
  async function toggleIndoorRooms() {
    for (const roomName of INDOOR_ROOM_NAMES) await tap(roomName, 'checkbox');
  }

  beforeEach(() => launchQuickHunt(PREMIUM));

  test('it opens on 8 eggs and all indoor rooms', () => {
    expect(getLabels(/^Swap /)).toHaveLength(8);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5);
    expect(screen.getByRole('checkbox', { name: 'Outdoors' })).not.toBeChecked();
  });

  test('it adds the locations that it shows, in that order', async () => {
    const shownLabels = getLabels(/^Swap /);

    await tap('Add 8 eggs');

    expect(getLocations().map(({ name }) => `Swap ${name}`)).toEqual(shownLabels);
  });

  test('no location repeats, and consecutive eggs are in different rooms', async () => {
    await tap('More eggs');

    await tap('Add 9 eggs');

    const locations = getLocations();
    expect(new Set(locations).size).toBe(9);
    expect(locations.filter(({ room }, index) => room === locations[index + 1]?.room)).toEqual([]);
  });

  test('a swap replaces one location and keeps the others', async () => {
    const [swappedLabel, ...keptLabels] = getLabels(/^Swap /);

    await tap(swappedLabel);

    const labels = getLabels(/^Swap /);
    expect(labels).toHaveLength(8);
    expect(labels).not.toContain(swappedLabel);
    expect(labels).toEqual(expect.arrayContaining(keptLabels));
  });

  test('it uses only the chosen rooms', async () => {
    await toggleIndoorRooms();
    await tap('Outdoors', 'checkbox');

    await tap('Add 8 eggs');

    expect(getLocations().map(({ room }) => room)).toEqual(Array(8).fill('outdoors'));
  });

  test('it asks for a room when none is chosen', async () => {
    await toggleIndoorRooms();

    expect(screen.getByText('Choose at least one room.')).toBeOnTheScreen();
    expect(getButton(/^Add /)).toBeDisabled();
  });

  test.each([
    ['3–4', true],
    ['7–9', false],
  ])('ages %s set picture hints to %s', async (ageLabel, expectedPictureHints) => {
    await tap(ageLabel, 'radio');

    await tap('Add 8 eggs');

    expect(getStoredHunt(services).pictureHints).toBe(expectedPictureHints);
  });
});
