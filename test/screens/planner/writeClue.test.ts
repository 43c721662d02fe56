import { relaunchApp, screen, tap, typeText } from '../../support/app';
import { takeAndUsePhoto } from '../../support/camera';
import {
  expectHuntEditor,
  getButton,
  getExitActions,
  getStoredEggs,
  launchHunt,
} from '../../support/planner';

let services;

async function openWriteTab() {
  await tap('Add egg');
  await tap('Write', 'tab');
}

async function relaunchToWriteTab() {
  await relaunchApp(services);
  await tap(/^Open Garden/);
  await openWriteTab();
}

function expectClueText(expectedText) {
  expect(screen.getByLabelText('Clue')).toHaveDisplayValue(expectedText);
}

beforeEach(async () => {
  services = await launchHunt();
  await openWriteTab();
});

test('Save adds an egg with trimmed fields, and the clue keeps its line breaks', async () => {
  await typeText('Clue', ' Knock twice\nand look 🐣 ');
  await typeText('Hint', ' Wood ');
  await typeText('Where it’s hidden', ' Shed door ');
  await typeText('Egg PIN', '0042');

  await tap('Save');

  expectHuntEditor();
  expect(getStoredEggs(services)).toMatchObject([
    { text: 'Knock twice\nand look 🐣', hint: 'Wood', answerNote: 'Shed door', pin: '0042' },
  ]);
});

test('optional fields that are blank are stored as null', async () => {
  await typeText('Clue', 'Knock');
  await typeText('Hint', '  ');

  await tap('Save');

  expect(getStoredEggs(services)).toMatchObject([{ hint: null, answerNote: null, pin: null }]);
});

test('a blank clue is refused', async () => {
  await typeText('Clue', ' \n ');

  await tap('Save');

  expect(screen.getByText('Write a clue for the hunters.')).toBeOnTheScreen();
  expect(getStoredEggs(services)).toEqual([]);
});

describe('a draft', () => {
  beforeEach(() => typeText('Clue', 'Knock'));

  test.each(getExitActions('Close'))(
    'is kept when %s is answered with "Keep editing"',
    async (_, leavePicker) => {
      await leavePicker();
      await tap('Keep editing');

      expectClueText('Knock');
    },
  );

  test('survives a switch to Photo', async () => {
    await tap('Photo', 'tab');
    await tap('Write', 'tab');

    expectClueText('Knock');
  });

  test('survives a switch to Photo and a relaunch', async () => {
    await tap('Photo', 'tab');

    await relaunchToWriteTab();

    expectClueText('Knock');
  });

  test('does not stop "Use photo" from opening the Clue Editor', async () => {
    await tap('Photo', 'tab');

    await takeAndUsePhoto();

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(getButton('Delete')).toBeOnTheScreen();
  });

  test('is gone after Discard', async () => {
    await tap('Photo', 'tab');
    await tap('Write', 'tab');
    await tap('Close');
    await tap('Discard');

    await openWriteTab();

    expectClueText('');
  });

  test('is kept without a question when the picker is closed from another tab', async () => {
    await tap('Library', 'tab');
    await tap('Close');

    await openWriteTab();

    expectClueText('Knock');
  });

  test('is gone after it is saved as an egg', async () => {
    await tap('Photo', 'tab');
    await tap('Write', 'tab');
    await tap('Save');

    await relaunchToWriteTab();

    expectClueText('');
  });
});
