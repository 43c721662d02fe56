import { advanceTime, screen, setAppState, tap } from '../../support/app';
import { camera, openPhotoTab, takeAndUsePhoto } from '../../support/camera';
import {
  expectHuntEditor,
  getButton,
  getStoredEggs,
  getStoredHunt,
  launchHunt,
  queryButton,
} from '../../support/planner';

const CAMERA_FAILURE = 'The camera isn’t working';
let services;

async function launchCamera(cameraState) {
  Object.assign(camera, cameraState);
  services = await launchHunt();
  await openPhotoTab();
}

function expectCapturesDeleted() {
  expect(camera.captureUris).not.toEqual([]);
  expect(services.photoStorage.deleteCapture.mock.calls.flat()).toEqual(camera.captureUris);
}

describe('the live view', () => {
  test('offers no photo library', async () => {
    await launchCamera();

    expect(getButton('Take photo')).toBeOnTheScreen();
    expect(queryButton(/choose|library|gallery/i)).toBeNull();
  });

  test('enables the shutter only when the camera is ready', async () => {
    await launchCamera({ bindDurationMs: 2000 });
    expect(getButton('Take photo')).toBeDisabled();

    await advanceTime(2000);

    expect(getButton('Take photo')).toBeEnabled();
  });

  test('keeps the shutter enabled after a return from the background', async () => {
    await launchCamera();

    await setAppState('background');
    await setAppState('active');

    expect(getButton('Take photo')).toBeEnabled();
  });

  test('allows one capture at a time', async () => {
    await launchCamera({ captureDurationMs: 2000 });

    await tap('Take photo');
    await tap('Take photo');

    expect(camera.captureCount).toBe(1);
  });

  test('turns the flash on', async () => {
    await launchCamera();

    await tap('Flash', 'switch');

    expect(screen.getByTestId('camera-view')).toHaveProp('flash', 'on');
  });

  test('exists only while its tab is shown', async () => {
    await launchCamera();
    expect(camera.previewCount).toBe(1);

    await tap('Library', 'tab');

    expect(camera.previewCount).toBe(0);
  });
});

describe('a camera failure', () => {
  test('at start offers a retry that opens the camera again', async () => {
    await launchCamera({ shouldFailMount: true });
    expect(screen.getByText(CAMERA_FAILURE)).toBeOnTheScreen();
    camera.shouldFailMount = false;

    await tap('Try again');

    expect(getButton('Take photo')).toBeEnabled();
  });

  test.each([
    ['rejects', { captureOutcome: 'error' }],
    ['never settles', { captureDurationMs: 3_600_000 }],
  ])('is shown when a capture %s', async (_, cameraState) => {
    await launchCamera(cameraState);

    await tap('Take photo');
    await advanceTime(15_000);

    expect(screen.getByText(CAMERA_FAILURE)).toBeOnTheScreen();
  });

  test('deletes a capture that arrives after the timeout', async () => {
    await launchCamera({ captureDurationMs: 16_000 });

    await tap('Take photo');
    await advanceTime(17_000);

    expectCapturesDeleted();
  });
});

test('a capture without a URI is a save failure that can be retried', async () => {
  await launchCamera({ captureOutcome: 'missingUri' });

  await tap('Take photo');

  expect(screen.getByText('The photo couldn’t be saved')).toBeOnTheScreen();
  expect(getButton('Take photo')).toBeEnabled();
});

test('the shutter shows "Not enough space" on a full disk', async () => {
  await launchCamera();
  services.photoStorage.isDiskFull = true;

  await tap('Take photo');

  expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  expect(camera.captureCount).toBe(0);
});

describe('the review', () => {
  beforeEach(async () => {
    await launchCamera();
    await tap('Take photo');
  });

  test('shows the capture and has saved nothing yet', () => {
    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
    expect(getStoredEggs(services)).toEqual([]);
  });

  test('"Use photo" saves the egg at once and opens its Clue Editor', async () => {
    await tap('Use photo');

    const [egg] = getStoredEggs(services);
    expect(screen).toHavePathname(`/hunt/${egg.huntId}/egg/${egg.id}`);
    expect(services.photoStorage.listPhotos()).toEqual([egg.photoUri]);
  });

  test('Back after "Use photo" returns to the Hunt Editor', async () => {
    await tap('Use photo');

    await tap('Back');

    expectHuntEditor();
  });

  test.each(['Retake', 'Close', 'Use photo'])('"%s" deletes the capture', async (actionName) => {
    await tap(actionName);

    expectCapturesDeleted();
  });

  test('Retake leads to one egg with the second capture', async () => {
    const savePhoto = jest.spyOn(services.photoStorage, 'savePhoto');

    await tap('Retake');
    await takeAndUsePhoto();

    expect(savePhoto.mock.calls).toEqual([[camera.captureUris[1]]]);
  });

  test('disables its buttons while the photo is being saved', async () => {
    jest.spyOn(services.photoStorage, 'savePhoto').mockReturnValue(new Promise(() => {}));

    await tap('Use photo');

    expect(getButton('Saving…')).toBeDisabled();
    expect(getButton('Retake')).toBeDisabled();
  });

  describe.each([
    ['the photo', (isFull) => (services.photoStorage.isDiskFull = isFull)],
    ['the record', (isFull) => (services.huntStore.shouldFailWrites = isFull)],
  ])('when the disk is too full for %s', (_, setDiskFull) => {
    beforeEach(async () => {
      setDiskFull(true);
      await tap('Use photo');
    });

    test('shows "Not enough space", keeps the capture and uses no free slot', () => {
      expect(screen.getByText('Not enough space')).toBeOnTheScreen();
      expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
      expect(screen.getByText('0 of 3 free used')).toBeOnTheScreen();
      expect(services.photoStorage.deleteCapture).not.toHaveBeenCalled();
    });

    test('saves one egg and one file after space is freed', async () => {
      setDiskFull(false);

      await tap('Use photo');

      const { eggs, customClues } = getStoredHunt(services);
      expect(customClues).toHaveLength(1);
      expect(services.photoStorage.listPhotos()).toEqual(eggs.map((egg) => egg.photoUri));
    });
  });
});
