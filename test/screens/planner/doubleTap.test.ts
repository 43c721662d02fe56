import { doubleTap, launchWith, screen, tap, typeText } from '../../support/app';
import { buildHunt, buildRiddleEggs } from '../../support/builders';
import { camera, openPhotoTab } from '../../support/camera';
import { openRoute } from '../../support/navigation';
import {
  BUY_LABEL,
  expectHuntEditor,
  getStoredEggs,
  launchClueEditor,
  launchHunt,
  tapTwiceInOneFrame,
} from '../../support/planner';

const eggs = buildRiddleEggs(2);

describe('a double tap', () => {
  test('on Create makes one hunt', async () => {
    const services = await launchWith();
    await tap('New hunt');

    await tapTwiceInOneFrame('Create');

    expect(services.huntStore.getStoredHunts()).toHaveLength(1);
  });

  test('on Duplicate makes one copy', async () => {
    const services = await launchHunt({ eggs });
    await tap('More actions');

    await tapTwiceInOneFrame('Duplicate');

    expect(services.huntStore.getStoredHunts()).toHaveLength(2);
  });

  test('on Delete does not also confirm the deletion', async () => {
    const services = await launchWith({ hunts: [buildHunt({ eggs })] });
    await tap('More actions for Garden');

    await doubleTap('Delete');

    expect(services.huntStore.getStoredHunts()).toHaveLength(1);
  });

  test('on a riddle adds one egg', async () => {
    const services = await launchHunt({ subpath: '/classic' });

    await doubleTap(/^Add riddle: Bed/);

    expect(getStoredEggs(services)).toHaveLength(1);
  });

  test('on Save adds one written clue', async () => {
    const services = await launchHunt({ subpath: '/add/write' });
    await typeText('Clue', 'Knock');

    await tapTwiceInOneFrame('Save');

    expect(getStoredEggs(services)).toHaveLength(1);
  });

  test('on Save does not start Play on the screen below', async () => {
    await launchClueEditor({ text: 'Knock' });

    await doubleTap('Save', 'Play');

    expectHuntEditor();
  });

  test('on the shutter takes one photo', async () => {
    await launchHunt({ subpath: '/add/photo' });

    await tapTwiceInOneFrame('Take photo');

    expect(camera.captureCount).toBe(1);
  });

  test('on "Use photo" adds one egg and one file', async () => {
    const services = await launchHunt();
    await openPhotoTab();
    await tap('Take photo');

    await tapTwiceInOneFrame('Use photo');

    expect(getStoredEggs(services)).toHaveLength(1);
    expect(services.photoStorage.listPhotos()).toHaveLength(1);
  });

  test('in Quick hunt adds the eggs once', async () => {
    const services = await launchHunt({ subpath: '/quick' });

    await tapTwiceInOneFrame('Add 8 eggs');

    expect(getStoredEggs(services)).toHaveLength(8);
  });

  test('on the price buys once', async () => {
    const services = await launchWith();
    await openRoute('/premium');
    const buy = jest.spyOn(services.billing, 'buy');

    await tapTwiceInOneFrame(BUY_LABEL);

    expect(buy).toHaveBeenCalledTimes(1);
  });

  test('on Print prints once', async () => {
    const services = await launchHunt({ eggs, subpath: '/checklist' });

    await doubleTap('Print');

    expect(services.printer.printHunt).toHaveBeenCalledTimes(1);
  });

  test('on an egg card opens one Clue Editor', async () => {
    await launchHunt({ eggs });

    await tapTwiceInOneFrame(/^Egg 1:/);
    await tap('Back');

    expectHuntEditor();
  });

  test('on Back leaves one screen', async () => {
    await launchClueEditor({ text: 'Knock' });

    await doubleTap('Back');

    expect(screen.getByText('Garden')).toBeOnTheScreen();
    expectHuntEditor();
  });
});
