import { screen, tap } from '../../support/app';
import {
  buyPremium,
  expectHuntEditor,
  expectPremiumOffer,
  getExitActions,
  getLabels,
  getStoredHunt,
  launchHunt,
  queryButton,
} from '../../support/planner';

const DEFAULT_THEME = { backgroundId: 'meadow', musicId: 'morning-hop' };
let services;

async function launchTheme(options) {
  services = await launchHunt(options);
  await tap('Theme');
}

function getSelectedLabels() {
  return screen
    .getAllByRole('radio', { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

test('a free user has two backgrounds, two tunes and "No music" without a lock', async () => {
  await launchTheme();

  expect(getLabels(undefined, 'radio').filter((label) => !label.includes('locked'))).toEqual([
    'Meadow, in use',
    'Living Room',
    'Morning Hop, in use',
    'Tiptoe',
    'No music',
  ]);
});

describe('a selection', () => {
  beforeEach(async () => {
    await launchTheme();
    await tap('Living Room', 'radio');
    await tap('Tiptoe', 'radio');
  });

  test('is previewed and not saved', () => {
    expect(screen.getByLabelText('Preview of Living Room')).toBeOnTheScreen();
    expect(getStoredHunt(services)).toMatchObject(DEFAULT_THEME);
  });

  test('is shown apart from what is set', () => {
    expect(getSelectedLabels()).toEqual(['Living Room', 'Tiptoe']);
    expect(getLabels(/in use/, 'radio')).toEqual(['Meadow, in use', 'Morning Hop, in use']);
  });

  test('is saved and confirmed by Set', async () => {
    await tap('Set');

    expectHuntEditor();
    expect(screen.getByText('Theme set: Living Room · Tiptoe')).toBeOnTheScreen();
    expect(getStoredHunt(services)).toMatchObject({
      backgroundId: 'living-room',
      musicId: 'tiptoe',
    });
  });

  test.each(getExitActions('Back'))('is discarded by %s', async (_, leaveScreen) => {
    await leaveScreen();
    await tap('Theme');

    expect(getSelectedLabels()).toEqual(['Meadow, in use', 'Morning Hop, in use']);
  });
});

test('"No music" can be set without Premium', async () => {
  await launchTheme();
  await tap('No music', 'radio');

  await tap('Set');

  expect(screen.getByText('Meadow · No music')).toBeOnTheScreen();
});

describe('a locked item', () => {
  beforeEach(() => launchTheme());

  test('is previewed', async () => {
    await tap('Burrow', 'radio');

    expect(screen.getByLabelText('Preview of Burrow')).toBeOnTheScreen();
  });

  test.each(['Burrow', 'Moonbeam'])('such as %s leads to Premium in place of Set', async (name) => {
    await tap(name, 'radio');
    expect(queryButton('Set')).toBeNull();

    await tap('Unlock');

    expectPremiumOffer();
  });

  test('stays selected through a purchase, and is saved only by Set', async () => {
    await tap('Burrow', 'radio');
    await tap('Moonbeam', 'radio');
    await tap('Unlock');
    await buyPremium();
    expect(getStoredHunt(services)).toMatchObject(DEFAULT_THEME);

    await tap('Set');

    expect(getStoredHunt(services)).toMatchObject({ backgroundId: 'burrow', musicId: 'moonbeam' });
  });
});

test.each([
  ['locked', { backgroundId: 'burrow', musicId: 'moonbeam' }],
  ['unknown', { backgroundId: 'volcano', musicId: 'drums' }],
])('a stored theme that is %s opens on the default', async (_, storedTheme) => {
  await launchTheme(storedTheme);

  expect(getSelectedLabels()).toEqual(['Meadow, in use', 'Morning Hop, in use']);
});
