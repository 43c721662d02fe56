import { getAnnouncements } from '../../support/accessibility';
import { launchWith, screen, tap, typeText } from '../../support/app';

const SAVE_FAILURE_MESSAGE = 'Your latest changes aren’t saved yet';
let huntStore;

const getStoredNames = () => huntStore.getStoredHunts().map(({ name }) => name);

beforeEach(async () => {
  jest.clearAllMocks();
  ({ huntStore } = await launchWith());
  huntStore.shouldFailWrites = true;
  await tap('New hunt');
  await typeText('Hunt name', 'Garden');
  await tap('Create');
});

test('a failed write keeps the screen’s state and says so', () => {
  expect(screen.getByRole('button', { name: 'Rename Garden' })).toBeOnTheScreen();
  expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('a failed write is announced once', () => {
  expect(getAnnouncements().filter((message) => message === SAVE_FAILURE_MESSAGE)).toHaveLength(1);
});

test('the notice and the unsaved hunt follow the planner to Home', async () => {
  await tap('Back');

  expect(screen.getByText('Garden')).toBeOnTheScreen();
  expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('the notice stays when the retry fails', async () => {
  await tap('Try again');

  expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('a successful retry saves the hunt and removes the notice', async () => {
  huntStore.shouldFailWrites = false;
  await tap('Try again');

  expect(getStoredNames()).toEqual(['Garden']);
  expect(screen.queryByText(SAVE_FAILURE_MESSAGE)).toBeNull();
});

test('an unrelated change retries the write', async () => {
  await tap('Back');
  await tap('Settings');
  huntStore.shouldFailWrites = false;
  await tap('Music and sounds', 'switch');

  expect(getStoredNames()).toEqual(['Garden']);
});

test('a retry does not bring back a hunt that was deleted meanwhile', async () => {
  for (const name of ['More actions', 'Delete', 'Delete']) await tap(name);
  huntStore.shouldFailWrites = false;
  await tap('Try again');

  expect(getStoredNames()).toEqual([]);
});
