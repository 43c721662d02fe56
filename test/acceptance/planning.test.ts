import { launchWith, relaunchApp, screen, tap, typeText } from '../support/app';
import { buildRiddleEggs } from '../support/builders';
import { camera, openPhotoTab } from '../support/camera';
import {
  dropEgg,
  getBackgroundId,
  getButton,
  getEggCardLabels,
  launchHunt,
} from '../support/planner';

test('a fresh install has no hunts, and a new hunt opens empty with Play disabled', async () => {
  await launchWith();
  expect(screen.getByText('No hunts yet')).toBeOnTheScreen();

  await tap('New hunt');
  await typeText('Hunt name', 'Garden');
  await tap('Create');

  expect(getButton('Rename Garden')).toBeOnTheScreen();
  expect(getEggCardLabels()).toEqual([]);
  expect(getButton('Play')).toBeDisabled();
});

test('dragging egg 4 to the top renumbers the list, and the order survives a restart', async () => {
  const expectedLabels = ['1: Kitchen table', '2: Fridge', '3: Shoes', '4: Bed'].map((label) =>
    expect.stringContaining(`Egg ${label}`),
  );
  const services = await launchHunt({ eggs: buildRiddleEggs(4) });

  await dropEgg(3, 0);
  expect(getEggCardLabels()).toEqual(expectedLabels);

  await relaunchApp(services);
  await tap(/^Open Garden/);
  expect(getEggCardLabels()).toEqual(expectedLabels);
});

test('a chosen background reaches Play only after Set', async () => {
  await launchHunt({ eggs: buildRiddleEggs(1) });
  await tap('Theme');
  await tap('Living Room', 'radio');
  await tap('Back');
  await tap('Play');
  expect(getBackgroundId()).toBe('meadow');

  await tap('Back');
  await tap(/^Open Garden/);
  await tap('Edit hunt');
  await tap('Theme');
  await tap('Living Room', 'radio');
  await tap('Set');
  await tap('Resume');

  expect(screen.getByText('Egg 1 of 1')).toBeOnTheScreen();
  expect(getBackgroundId()).toBe('living-room');
});

test('a denied camera shows an explanation and a button that opens system settings', async () => {
  Object.assign(camera, { permissionStatus: 'undetermined', promptAnswer: 'denied' });
  const services = await launchHunt();

  await openPhotoTab();
  expect(screen.getByText(/turn on the camera/)).toBeOnTheScreen();

  await tap('Open settings');
  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});
