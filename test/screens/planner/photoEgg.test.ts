import { fireEvent } from 'expo-router/testing-library';

import { relaunchApp, screen, tap, typeText } from '../../support/app';
import { buildHunt } from '../../support/builders';
import { takeAndUsePhoto } from '../../support/camera';
import {
  buildTextEggs,
  expectHuntEditor,
  getStoredEggs,
  launchClueEditor,
} from '../../support/planner';

const PHOTO_MISSING = 'Photo missing – retake in editor';
let services;

function expectOriginalPhoto() {
  expect(getStoredEggs(services)[0].photoUri).toBe('tree.jpg');
  expect(services.photoStorage.listPhotos()).toContain('tree.jpg');
}

// The other hunt's clues put the planner at the free limit.
beforeEach(async () => {
  const otherHunts = [buildHunt({ name: 'Attic', eggs: buildTextEggs(2) })];
  services = await launchClueEditor({ photoUri: 'tree.jpg' }, { otherHunts });
});

test('a photo egg saves a hint without clue text', async () => {
  await typeText('Hint', 'Look up');

  await tap('Save');

  expect(getStoredEggs(services)).toMatchObject([{ text: null, hint: 'Look up' }]);
});

test('deleting a photo egg deletes its file', async () => {
  await tap('Delete');
  await tap('Delete egg');

  expect(services.photoStorage.listPhotos()).toEqual([]);
});

describe('Retake', () => {
  test('replaces the file under a new name, without a new free slot', async () => {
    await tap('Retake');

    await takeAndUsePhoto();

    const [{ photoUri }] = getStoredEggs(services);
    expect(photoUri).not.toBe('tree.jpg');
    expect(services.photoStorage.listPhotos()).toEqual([photoUri]);
    expect(screen.getByLabelText('Picture clue')).toBeOnTheScreen();
  });

  test('keeps the photo when it is closed', async () => {
    await tap('Retake');
    await tap('Take photo');

    await tap('Close');

    expectOriginalPhoto();
  });

  test.each([
    ['the photo', () => (services.photoStorage.isDiskFull = true)],
    ['the record', () => (services.huntStore.shouldFailWrites = true)],
  ])('keeps the photo when the disk is too full for %s', async (_, fillDisk) => {
    await tap('Retake');
    await tap('Take photo');
    fillDisk();

    await tap('Use photo');

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    expectOriginalPhoto();
  });

  test('saves typed fields first, since a permission change can end the app', async () => {
    await typeText('Hint', 'Look up');

    await tap('Retake');

    expect(getStoredEggs(services)[0].hint).toBe('Look up');
  });

  test('leaves no unsaved change when a saved field was trimmed', async () => {
    await typeText('Hint', 'Look up ');
    await tap('Retake');
    await takeAndUsePhoto();

    await tap('Back');

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expectHuntEditor();
  });
});

describe('a missing file', () => {
  beforeEach(async () => {
    services.photoStorage.files.clear();
    await relaunchApp(services);
    await tap(/^Open Garden/);
  });

  test('is reported on the egg card', () => {
    expect(screen.getByText(PHOTO_MISSING)).toBeOnTheScreen();
  });

  test('is reported in the Clue Editor until it is retaken', async () => {
    await tap(/^Egg 1:/);
    expect(screen.getByText(PHOTO_MISSING)).toBeOnTheScreen();

    await tap('Retake');
    await takeAndUsePhoto();

    expect(screen.queryByText(PHOTO_MISSING)).toBeNull();
  });
});

test('a file that cannot be decoded is reported until it is retaken', async () => {
  fireEvent(screen.getByLabelText('Picture clue'), 'error', { nativeEvent: { error: 'Corrupt' } });
  expect(screen.getByText(PHOTO_MISSING)).toBeOnTheScreen();

  await tap('Retake');
  await takeAndUsePhoto();

  expect(screen.getByLabelText('Picture clue')).toBeOnTheScreen();
});
