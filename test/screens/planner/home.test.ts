import { launchWith, screen, tap, typeText } from '../../support/app';
import { buildHunt, buildRiddleEggs } from '../../support/builders';
import {
  expectHuntEditor,
  getButton,
  getExitActions,
  getStoredEggs,
  getStoredHunt,
} from '../../support/planner';

const eggs = buildRiddleEggs(3);

function launchHome(huntOptions) {
  return launchWith({ hunts: [buildHunt(huntOptions)] });
}

async function chooseMenuAction(actionName) {
  await tap('More actions for Garden');
  await tap(actionName);
}

describe('the list', () => {
  test.each([
    ['Draft', {}, /No eggs/],
    ['Ready', { eggs }, /3 eggs/],
    ['In progress', { eggs, foundCount: 1 }, /1 of 3 eggs found/],
    ['Finished', { eggs, foundCount: 3 }, /3 eggs/],
  ])('shows the name, egg count and status of a hunt that is %s', async (status, hunt, count) => {
    await launchHome(hunt);

    expect(screen.getByText('Garden')).toBeOnTheScreen();
    expect(screen.getByText(status)).toBeOnTheScreen();
    expect(screen.getByText(count)).toBeOnTheScreen();
  });

  test('disables Play for a hunt without eggs', async () => {
    await launchHome();

    expect(getButton('Play Garden')).toBeDisabled();
  });

  test('shows a change made in the editor after going back', async () => {
    await launchHome();
    await tap(/^Open Garden/);
    await tap('Quick hunt');
    await tap('Add 8 eggs');

    await tap('Back');

    expect(getButton(/^Open Garden, Ready, 8 eggs/)).toBeOnTheScreen();
  });
});

describe('New hunt', () => {
  let services;

  beforeEach(async () => {
    services = await launchWith();
    await tap('New hunt');
  });

  test('suggests a name that typing replaces', () => {
    const nameField = screen.getByLabelText('Hunt name');

    expect(nameField).toHaveDisplayValue(/\S/);
    expect(nameField).toHaveProp('selectTextOnFocus', true);
  });

  test('opens a draft with sequential mode off', async () => {
    await tap('Create');

    expect(screen.getByRole('switch', { name: 'Find eggs in order' })).not.toBeChecked();
    expect(getStoredHunt(services)).toMatchObject({ status: 'draft', sequential: false });
  });

  test.each(getExitActions('Cancel'))('creates nothing after %s', async (_, dismissSheet) => {
    await dismissSheet();

    expect(screen.getByText('No hunts yet')).toBeOnTheScreen();
    expect(services.huntStore.getStoredHunts()).toEqual([]);
  });

  test.each([
    ['blank', ' \n ', 'Give your hunt a name.'],
    ['41-character', 'x'.repeat(41), 'Too long by 1 character.'],
  ])('refuses a %s name', async (_, name, expectedError) => {
    await typeText('Hunt name', name);
    await tap('Create');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(services.huntStore.getStoredHunts()).toEqual([]);
  });

  test.each([
    ['trims a name and turns its line breaks into spaces', ' Back\ngarden ', 'Back garden'],
    ['accepts 40 emoji', '🐣'.repeat(40), '🐣'.repeat(40)],
    ['accepts right-to-left text', 'صيد البيض', 'صيد البيض'],
  ])('%s', async (_, name, expectedName) => {
    await typeText('Hunt name', name);
    await tap('Create');

    expect(getStoredHunt(services).name).toBe(expectedName);
  });
});

describe('Delete', () => {
  test('keeps the hunt when the confirmation is cancelled', async () => {
    const services = await launchHome({ eggs });
    await chooseMenuAction('Delete');

    await tap('Cancel');

    expect(screen.getByText('Garden')).toBeOnTheScreen();
    expect(services.huntStore.getStoredHunts()).toHaveLength(1);
  });

  test('removes the hunt and its photos, and no other', async () => {
    const otherHunt = buildHunt({ name: 'Attic', eggs: [{ photoUri: 'attic.jpg' }] });
    const services = await launchWith({
      hunts: [buildHunt({ eggs: [{ photoUri: 'garden.jpg' }] }), otherHunt],
    });
    await chooseMenuAction('Delete');

    await tap('Delete');

    expect(screen.queryByText('Garden')).toBeNull();
    expect(services.huntStore.getStoredHunts()).toEqual([otherHunt]);
    expect(services.photoStorage.listPhotos()).toEqual(['attic.jpg']);
  });
});

describe('Reset hunt', () => {
  test('keeps the progress when the confirmation is cancelled', async () => {
    await launchHome({ eggs, foundCount: 2 });
    await chooseMenuAction('Reset hunt');

    await tap('Cancel');

    expect(screen.getByText('2 of 3 eggs found')).toBeOnTheScreen();
  });

  test('clears the found flags and returns the hunt to ready', async () => {
    const services = await launchHome({ eggs, foundCount: 2 });
    await chooseMenuAction('Reset hunt');

    await tap('Reset');

    expect(screen.getByText('Ready')).toBeOnTheScreen();
    expect(getStoredEggs(services).map((egg) => egg.found)).toEqual([false, false, false]);
  });
});

describe('Play on a finished hunt', () => {
  beforeEach(async () => {
    await launchHome({ eggs, foundCount: 3 });
    await tap('Play Garden');
  });

  test('offers to reset, and then starts at the first egg', async () => {
    await tap('Reset and play');

    expect(screen.getByText('Egg 1 of 3')).toBeOnTheScreen();
  });

  test('leaves the hunt finished when the offer is cancelled', async () => {
    await tap('Cancel');

    expect(screen.getByText('Finished')).toBeOnTheScreen();
  });
});

describe('opening a hunt in progress', () => {
  let services;

  beforeEach(async () => {
    services = await launchHome({ eggs, foundCount: 1 });
    await tap(/^Open Garden/);
  });

  test('stays on Home when the confirmation is cancelled', async () => {
    await tap('Cancel');

    expect(screen).toHavePathname('/');
  });

  test('confirms once, and keeps the found flags through an edit', async () => {
    await tap('Edit hunt');
    await tap(/^Egg 1:/);
    await typeText('Hint', 'Look low');
    await tap('Save');

    expectHuntEditor();
    expect(getStoredEggs(services)[0]).toMatchObject({ hint: 'Look low', found: true });
  });

  test('resumes at an unfound egg after the current egg is deleted', async () => {
    const nextClue = getStoredEggs(services)[2].text;
    await tap('Edit hunt');
    await tap(/^Egg 2:/);
    await tap('Delete');
    await tap('Delete egg');

    await tap('Resume');

    expect(screen.getByText('Egg 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText(nextClue)).toBeOnTheScreen();
  });
});
