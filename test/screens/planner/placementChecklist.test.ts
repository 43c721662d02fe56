import { findLocation } from '../../../lib/library';
import { relaunchApp, screen, tap } from '../../support/app';
import { getRiddle } from '../../support/builders';
import { getButton, launchHunt } from '../../support/planner';

const eggs = [
  { riddleId: 'classic-fridge', pin: '0042' },
  { text: 'Knock', answerNote: 'Shed door' },
  { photoUri: 'tree.jpg' },
];

async function launchChecklist(options) {
  const services = await launchHunt({ eggs, ...options });
  await tap('Hiding list');
  return services;
}

const getCard = (name) => screen.getByRole('checkbox', { name });

test('a library egg shows its number, location, tip and PIN', async () => {
  await launchChecklist();

  for (const text of ['1', findLocation('fridge').placementInstruction, 'PIN 0042']) {
    expect(getCard('Fridge')).toHaveTextContent(text, { exact: false });
  }
});

test('an egg names the hunter whose turn it is', async () => {
  const hunters = [
    { name: 'Mia', color: 'pink' },
    { name: 'Leo', color: 'blue' },
  ];

  await launchChecklist({ hunters });

  expect(getCard('Shed door')).toHaveTextContent(/For Leo/);
});

test('a hunt in progress shows which eggs are still hidden', async () => {
  await launchChecklist({ foundCount: 1 });

  expect(getCard('Fridge')).toHaveTextContent(/Found/);
  expect(getCard('Shed door')).toHaveTextContent(/Still hidden/);
  expect(screen.getByText('2 eggs still hidden.')).toBeOnTheScreen();
});

test('Play starts from the hiding list', async () => {
  await launchChecklist();

  await tap('Play');

  expect(screen.getByText('Egg 1 of 3')).toBeOnTheScreen();
});

describe('a tick', () => {
  let services;

  beforeEach(async () => {
    services = await launchChecklist();
    await tap('Shed door', 'checkbox');
  });

  test('is counted and survives a relaunch', async () => {
    await relaunchApp(services);
    await tap(/^Open Garden/);
    await tap('Hiding list');

    expect(getCard('Shed door')).toBeChecked();
    expect(screen.getByText('1 of 3 hidden')).toBeOnTheScreen();
  });

  test('is removed by another tap', async () => {
    await tap('Shed door', 'checkbox');

    expect(getCard('Shed door')).not.toBeChecked();
  });

  test('is cleared by Reset', async () => {
    await tap('Back');
    await tap('More actions');
    await tap('Reset hunt');
    await tap('Reset');
    await tap('Hiding list');

    expect(getCard('Shed door')).not.toBeChecked();
  });
});

describe('Print', () => {
  let printHunt;

  beforeEach(async () => {
    printHunt = (await launchChecklist()).printer.printHunt;
  });

  test('sends the clues, photos and PINs in order', async () => {
    await tap('Print');

    expect(printHunt.mock.calls[0][0]).toMatchObject({
      name: 'Garden',
      eggs: [
        { clueText: getRiddle('classic-fridge').text, pin: '0042' },
        { clueText: 'Knock' },
        { photoUri: 'file:///photos/tree.jpg' },
      ],
    });
  });

  test('is disabled while the print dialog is open', async () => {
    printHunt.mockReturnValue(new Promise(() => {}));

    await tap('Print');

    expect(getButton('Print')).toBeDisabled();
  });

  test('reports a failure and can be tried again', async () => {
    printHunt.mockRejectedValue(new Error('printHunt failed.'));

    await tap('Print');

    expect(screen.getByText('Printing didn’t start. Try again.')).toBeOnTheScreen();
    expect(getButton('Print')).toBeEnabled();
  });
});
