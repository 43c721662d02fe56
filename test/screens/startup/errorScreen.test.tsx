import { enterCode, launchApp, launchWith, screen, tap } from '../../support/app';
import { buildHunt } from '../../support/builders';
import { PASSCODE, queryGate } from '../../support/gate';
import { createPlayServices, findCurrentEgg, getFoundFlags } from '../../support/play';

const ERROR_TITLE = 'Something went wrong';
const eggs = [{ text: 'First clue' }, { photoUri: 'bench.jpg' }];

/** Makes each render of a photo throw. */
function breakPhotoRendering({ photoStorage }) {
  return jest.spyOn(photoStorage, 'getPhotoUri').mockImplementation(() => {
    throw new Error('getPhotoUri failed.');
  });
}

// React reports each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

describe('after a render error in Play', () => {
  let services;
  let getPhotoUri;

  beforeEach(async () => {
    services = createPlayServices({ eggs, settings: { passcode: PASSCODE } });
    getPhotoUri = breakPhotoRendering(services);
    await launchApp(services);
    await findCurrentEgg();
  });

  test('the error screen is shown without technical detail, and progress is kept', () => {
    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(/getPhotoUri/)).toBeNull();
    expect(getFoundFlags(services)).toEqual([true, false]);
  });

  test('"Try again" returns to the same egg', async () => {
    getPhotoUri.mockRestore();
    await tap('Try again');

    expect(screen.getByText('Egg 2 of 2')).toBeOnTheScreen();
  });

  test('Play can be left through the gate when the error repeats', async () => {
    await tap('Try again');
    await tap('Go to your hunts');
    await enterCode(PASSCODE);

    expect(screen.getByText('Your hunts')).toBeOnTheScreen();
  });
});

test('"Try again" after a repeating error in the editor opens a locked Home', async () => {
  const services = await launchWith({
    hunts: [buildHunt({ eggs })],
    settings: { passcode: PASSCODE },
  });
  breakPhotoRendering(services);
  await tap(/^Open Garden/);
  await enterCode(PASSCODE);
  await tap('Try again');
  await tap('Settings');

  expect(queryGate()).toBeOnTheScreen();
});
