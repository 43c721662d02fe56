import { getAnnouncements, getRenderedText } from '../../support/accessibility';
import { enterCode, launchWith, screen, tap } from '../../support/app';
import { buildHunt } from '../../support/builders';
import { enterIncorrectCodes, PASSCODE } from '../../support/gate';
import { launchPlay } from '../../support/play';

const PIN = '2468';
const EGGS = [
  { riddleId: 'classic-fridge', answerNote: 'Behind the yoghurt', pin: PIN },
  { riddleId: 'classic-sofa', answerNote: 'Under the left cushion' },
  { photoUri: 'bench.jpg', answerNote: 'By the compost' },
];
const ANSWER_PATTERN = /fridge|sofa|yoghurt|left cushion|compost|2468|1234/i;

async function enterPin(code) {
  await tap('Found it!');
  await enterCode(code);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['the clue', async () => {}],
  ['the open hint', () => tap('Show hint')],
  ['a picture clue', () => tap('Egg 3, not found yet')],
  ['the PIN pad', () => enterPin('246')],
  ['a rejected PIN', () => enterPin('1111')],
  ['the PIN lockout', () => tap('Found it!').then(() => enterIncorrectCodes(5))],
  ['the found animation', () => enterPin(PIN)],
  ['the gate of grown-up help', () => tap('Grown-up help')],
])('no text, label or announcement gives an answer on %s', async (_, showState) => {
  await launchPlay({ eggs: EGGS, settings: { passcode: PASSCODE } });
  await showState();

  expect(getRenderedText()).not.toMatch(ANSWER_PATTERN);
  expect(getAnnouncements().join('\n')).not.toMatch(ANSWER_PATTERN);
});

test('the editor and its answers are unmounted when Play starts from it', async () => {
  await launchWith({ hunts: [buildHunt({ eggs: EGGS })] });
  await tap(/^Open Garden/);
  expect(getRenderedText()).toMatch(ANSWER_PATTERN);

  await tap('Play');
  expect(getRenderedText()).not.toMatch(ANSWER_PATTERN);
});

test.each([
  ['a clue', 0],
  ['the celebration', 3],
])('%s offers no route to Premium, Settings or a link', async (_, foundCount) => {
  await launchPlay({ foundCount, backgroundId: 'farmyard' });

  expect(getRenderedText()).not.toMatch(/premium|settings|unlock/i);
  expect(screen.queryByRole('link')).toBeNull();
});
