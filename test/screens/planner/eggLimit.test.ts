import { screen, tap, typeText } from '../../support/app';
import { buildRiddleEggs } from '../../support/builders';
import { takeAndUsePhoto } from '../../support/camera';
import { getStoredEggs, launchHunt } from '../../support/planner';

const FULL_MESSAGE = /This hunt is full/;

test('a hunt takes its 500th egg and refuses the next with a message', async () => {
  const services = await launchHunt({ eggs: buildRiddleEggs(499), subpath: '/classic' });

  await tap(/^Add riddle: Bed/);
  expect(screen.queryByText(FULL_MESSAGE)).toBeNull();
  await tap(/^Add riddle: Bed/);

  expect(screen.getByText(FULL_MESSAGE)).toBeOnTheScreen();
  expect(getStoredEggs(services)).toHaveLength(500);
});

test('a full hunt refuses a written clue and keeps the text', async () => {
  await launchHunt({ eggs: buildRiddleEggs(500), subpath: '/add/write' });
  await typeText('Clue', 'One more');

  await tap('Save');

  expect(screen.getByText(FULL_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Clue')).toHaveDisplayValue('One more');
});

test('a full hunt refuses a photo and keeps no file', async () => {
  const services = await launchHunt({ eggs: buildRiddleEggs(500), subpath: '/add/photo' });

  await takeAndUsePhoto();

  expect(screen.getByText(FULL_MESSAGE)).toBeOnTheScreen();
  expect(services.photoStorage.listPhotos()).toEqual([]);
});
