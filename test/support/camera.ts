import { tap } from './app';
import { resetCamera } from '../mocks/expoCamera';

export { camera } from '../mocks/expoCamera';

// Importing this module replaces expo-camera for the test file.
jest.mock('expo-camera', () => require('../mocks/expoCamera'));
beforeEach(resetCamera);

/** Starts in the Hunt Editor and ends in the live view. */
export async function openPhotoTab() {
  await tap('Add egg');
  await tap('Photo', 'tab');
}

/** Starts in the live view. */
export async function takeAndUsePhoto() {
  await tap('Take photo');
  await tap('Use photo');
}
