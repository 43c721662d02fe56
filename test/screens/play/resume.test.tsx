import { launchWith, relaunchApp, screen, tap } from '../../support/app';
import { buildHunt } from '../../support/builders';
import { suspendApp } from '../../support/gate';
import { findCurrentEgg, getTileLabels, launchPlay, TEXT_EGGS } from '../../support/play';

test('a relaunch reopens Play at the egg that the hunters chose', async () => {
  const services = await launchWith({ hunts: [buildHunt({ eggs: TEXT_EGGS })] });
  await tap('Play Garden');
  await findCurrentEgg();
  await tap('Egg 3, not found yet');
  await relaunchApp(services);

  expect(getTileLabels()).toEqual(['Egg 1, found', 'Egg 2, not found yet', 'Egg 3, current']);
});

test('a force-close during the found animation keeps the egg found', async () => {
  const services = await launchPlay();
  await tap('Found it!');
  await relaunchApp(services);

  expect(screen.getByText('Second clue')).toBeOnTheScreen();
});

test('a force-close on the celebration reopens the celebration', async () => {
  const services = await launchPlay({ foundCount: 2 });
  await findCurrentEgg();
  await relaunchApp(services);

  expect(screen.getByText('You found them all!')).toBeOnTheScreen();
});

test('a relaunch after leaving Play opens Home', async () => {
  const services = await launchPlay();
  await tap('Back');
  await relaunchApp(services);

  expect(screen.getByText('Your hunts')).toBeOnTheScreen();
});

test('Resume on Home continues at the same egg', async () => {
  await launchPlay({ foundCount: 1 });
  await tap('Back');
  await tap('Resume Garden');

  expect(screen.getByText('Second clue')).toBeOnTheScreen();
});

test('Play shows the second hunt after the first one is left', async () => {
  const hunts = [
    buildHunt({ eggs: TEXT_EGGS }),
    buildHunt({ name: 'Park', eggs: [{ text: 'Park clue' }] }),
  ];
  await launchWith({ hunts });
  await tap('Play Garden');
  await tap('Found it!');
  await tap('Back');
  await tap('Play Park');

  expect(screen.getByText('Park clue')).toBeOnTheScreen();
});

test('leaving a Play that was started in the editor goes to Home', async () => {
  await launchWith({ hunts: [buildHunt({ eggs: TEXT_EGGS })] });
  await tap(/^Open Garden/);
  await tap('Play');
  await tap('Back');

  expect(screen).toHavePathname('/');
});

test('a long time in the background keeps the clue and its open hint', async () => {
  await launchPlay({ settings: { passcode: '1234' } });
  await tap('Show hint');
  await suspendApp(600_000);

  expect(screen.getByText('First hint')).toBeOnTheScreen();
});

test('Home opens when the hunt that was in Play no longer exists', async () => {
  await launchWith({ settings: { activeHuntId: 'deleted-hunt' } });

  expect(screen.getByText('No hunts yet')).toBeOnTheScreen();
});
