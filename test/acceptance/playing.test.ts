import { enterCode, launchWith, relaunchApp, screen, tap } from '../support/app';
import { buildHunt } from '../support/builders';
import { buildTextEggs, getStoredEggs } from '../support/planner';
import { findCurrentEgg } from '../support/play';

async function launchAndPlay({ settings, ...huntOptions }) {
  const services = await launchWith({ hunts: [buildHunt(huntOptions)], settings });
  await tap('Play Garden');
  return services;
}

test('a sequential hunt locks eggs 2 to 4, and finding egg 1 shows the second clue', async () => {
  await launchAndPlay({ eggs: buildTextEggs(4), sequential: true });
  for (const position of [2, 3, 4]) {
    expect(screen.getByLabelText(`Egg ${position}, locked`)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Clue 2')).toBeNull();

  await findCurrentEgg();

  expect(screen.getByText('Egg 2 of 4')).toBeOnTheScreen();
  expect(screen.getByText('Clue 2')).toBeOnTheScreen();
});

test('an egg with PIN 2468 rejects 1111 and is found with 2468', async () => {
  const services = await launchAndPlay({ eggs: [{ text: 'Clue 1', pin: '2468' }] });
  await tap('Found it!');

  await enterCode('1111');
  expect(screen.getByText('Not quite. Try again!')).toBeOnTheScreen();
  expect(getStoredEggs(services)[0].found).toBe(false);

  await enterCode('2468');
  expect(getStoredEggs(services)[0].found).toBe(true);
});

test('Back in Play asks for the passcode, and a wrong code keeps Play open', async () => {
  await launchAndPlay({ eggs: buildTextEggs(2), settings: { passcode: '1234' } });

  await tap('Back');
  expect(screen.getByText('Enter the secret-keeper passcode.')).toBeOnTheScreen();
  await enterCode('4321');

  expect(screen.getByText('That’s not the passcode.')).toBeOnTheScreen();
  expect(screen).toHavePathname('/play');
});

test('a half-found hunt resumes at the same egg after a force-close', async () => {
  const services = await launchAndPlay({ eggs: buildTextEggs(4) });
  await findCurrentEgg();
  await findCurrentEgg();

  await relaunchApp(services);

  expect(screen.getByText('Egg 3 of 4')).toBeOnTheScreen();
  expect(screen.getByText('Clue 3')).toBeOnTheScreen();
});
