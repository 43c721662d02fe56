import { testOnAndroid } from '../../support/androidBack';
import { advanceTime, screen, setAppState, tap } from '../../support/app';
import { camera, openPhotoTab } from '../../support/camera';
import { getButton, launchHunt, launchUnlockedEditor, queryButton } from '../../support/planner';

const DENIAL_TITLE = 'The camera is off';

async function launchCamera(cameraState) {
  Object.assign(camera, cameraState);
  await launchHunt();
  await openPhotoTab();
}

async function returnFromSystemSettings(permissionStatus) {
  await setAppState('background');
  camera.permissionStatus = permissionStatus;
  await setAppState('active');
  await advanceTime(100);
}

test('the Clue Picker does not ask until Photo is opened', async () => {
  camera.permissionStatus = 'undetermined';

  await launchHunt({ subpath: '/add' });

  expect(camera.promptCount).toBe(0);
});

test('Photo asks once, and shows the live view when allowed', async () => {
  await launchCamera({ permissionStatus: 'undetermined' });

  expect(camera.promptCount).toBe(1);
  expect(getButton('Take photo')).toBeEnabled();
});

test('there is no preview and no settings button while the prompt is open', async () => {
  await launchCamera({ permissionStatus: 'undetermined', promptDurationMs: 5000 });

  expect(camera.previewCount).toBe(0);
  expect(queryButton('Open settings')).toBeNull();
});

test('a prompt that stays open for over a minute does not lock the planner', async () => {
  Object.assign(camera, { permissionStatus: 'undetermined', promptDurationMs: 61_000 });
  await launchUnlockedEditor();
  await openPhotoTab();

  await advanceTime(62_000);

  expect(getButton('Take photo')).toBeEnabled();
});

test('a denial is not followed by another prompt on return to the app', async () => {
  await launchCamera({ permissionStatus: 'undetermined', promptAnswer: 'denied' });

  await returnFromSystemSettings('denied');

  expect(screen.getByText(DENIAL_TITLE)).toBeOnTheScreen();
  expect(camera.promptCount).toBe(1);
});

test('a permission granted in system settings takes effect on return', async () => {
  await launchCamera({ permissionStatus: 'denied' });
  await tap('Open settings');

  await returnFromSystemSettings('granted');

  expect(getButton('Take photo')).toBeEnabled();
});

test('a permission revoked in system settings stops the preview on return', async () => {
  await launchCamera();

  await returnFromSystemSettings('denied');

  expect(screen.getByText(DENIAL_TITLE)).toBeOnTheScreen();
  expect(camera.previewCount).toBe(0);
});

test('a final denial offers only system settings', async () => {
  await launchCamera({ permissionStatus: 'denied', canAskAgain: false });

  expect(getButton('Open settings')).toBeOnTheScreen();
  expect(queryButton('Ask again')).toBeNull();
});

// On iOS every denial is final.
testOnAndroid('a first denial can be asked again', async () => {
  await launchCamera({ permissionStatus: 'denied' });

  await tap('Ask again');

  expect(getButton('Take photo')).toBeEnabled();
});
