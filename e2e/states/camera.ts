import { PHOTO_EGG } from './sampleData';
import { buildHunt } from '../../test/support/builders';
import { takePhoto, waitForCameraFrame } from '../support/actions';
import {
  denyCamera,
  failCamera,
  failPhotoEncoding,
  failStorageWrites,
  suspendCameraPrompt,
  suspendPermissionQuery,
  suspendPhotoEncoding,
} from '../support/faults';
import { buildEditorScenario, buildEggScenario } from '../support/scenarios';

const scenario = buildEditorScenario(buildHunt(), '/add/photo');

function buildSaveState(installFault, expectedText) {
  async function act(app) {
    await takePhoto(app);
    await app.getControl('Use photo').waitFor();
    await installFault(app.page);
    await app.tap('Use photo');
  }
  return { scenario, act, expectedText };
}

export const cameraStates = {
  'camera-loading': {
    beforeLoad: suspendPermissionQuery,
    scenario,
    expectedControl: ['Opening the camera', 'progressbar'],
  },
  'camera-asking': {
    beforeLoad: suspendCameraPrompt,
    scenario,
    expectedText: 'Take a picture clue',
  },
  'camera-denied': { beforeLoad: denyCamera, scenario, expectedText: 'The camera is off' },
  'camera-failed': { beforeLoad: failCamera, scenario, expectedText: 'The camera isn’t working' },
  'camera-live': { scenario, act: waitForCameraFrame, expectedControl: 'Take photo' },
  'camera-flash-on': {
    scenario,
    taps: [['Flash', 'switch']],
    act: waitForCameraFrame,
    expectedControl: 'Take photo',
  },
  'camera-disk-full': {
    scenario: { ...scenario, query: { diskFull: 1 } },
    act: takePhoto,
    expectedText: 'Not enough space',
  },
  'camera-review': { scenario, act: takePhoto, expectedText: 'Use photo' },
  'camera-saving': buildSaveState(suspendPhotoEncoding, 'Saving…'),
  'camera-save-disk-full': buildSaveState(failStorageWrites, 'Not enough space'),
  'camera-save-failed': buildSaveState(failPhotoEncoding, 'The photo couldn’t be saved'),
  'camera-retake': {
    scenario: buildEggScenario(PHOTO_EGG, '/retake'),
    act: waitForCameraFrame,
    expectedText: 'Retake egg 1',
  },
};
