import { serializeValue } from '../../../lib/storedValues';
import { launchApp, screen, tap } from '../../support/app';
import { buildHunt } from '../../support/builders';
import { createFakeServices } from '../../support/fakeServices';
import { findCurrentEgg, TEXT_EGGS } from '../../support/play';

const CORRUPT_MESSAGE = '1 hunt couldn’t be opened';
const unreadableHunt = buildHunt({ name: 'Attic', eggs: TEXT_EGGS, foundCount: 1 });
const serializeWith = (fields) => serializeValue({ ...unreadableHunt, ...fields });

function launchWithUnreadableHunt(json, settings = null) {
  const services = createFakeServices({ hunts: [buildHunt({ eggs: TEXT_EGGS })], settings });
  services.huntStore.huntJsons.set(unreadableHunt.id, json);
  return launchApp(services);
}

describe.each([
  ['truncated', serializeWith({}).slice(0, 100), CORRUPT_MESSAGE],
  ['empty', '', CORRUPT_MESSAGE],
  ['null', 'null', CORRUPT_MESSAGE],
  ['invalid', serializeWith({ eggs: 'none' }), CORRUPT_MESSAGE],
  ['newer', serializeWith({ schemaVersion: 99 }), 'Update Cottontrail to open 1 hunt'],
])('a stored hunt that is %s', (_, json, expectedMessage) => {
  test('is reported on Home', async () => {
    await launchWithUnreadableHunt(json);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByText('Attic')).toBeNull();
  });

  test('is left untouched while another hunt is played', async () => {
    const { huntStore } = await launchWithUnreadableHunt(json);
    await tap('Play Garden');
    await findCurrentEgg();

    expect(screen.getByText('Second clue')).toBeOnTheScreen();
    expect(huntStore.huntJsons.get(unreadableHunt.id)).toBe(json);
  });
});

test('Home opens and reports the hunt when the one that was in Play is corrupt', async () => {
  await launchWithUnreadableHunt('{', { activeHuntId: unreadableHunt.id });

  expect(screen.getByText(CORRUPT_MESSAGE)).toBeOnTheScreen();
});
