import { fireEvent } from 'expo-router/testing-library';

import { enterCode, launchWith, screen, tap } from '../../support/app';
import { buildHunt } from '../../support/builders';
import { PASSCODE, queryGate, suspendApp } from '../../support/gate';
import { launchPlay } from '../../support/play';

const settings = { passcode: PASSCODE };
const eggs = [{ photoUri: 'bench.jpg', pin: '2468', answerNote: 'By the compost' }];

/** Android ignores `aria-modal`, so an ancestor of the content itself must be hidden. */
function isHiddenFromScreenReaders(text) {
  let element = screen.getByText(text, { includeHiddenElements: true });
  while (element && !element.props['aria-hidden']) element = element.parent;
  return element !== null;
}

async function coverEditor() {
  await launchWith({ hunts: [buildHunt({ eggs })], settings });
  await tap(/^Open Garden/);
  await enterCode(PASSCODE);
  await suspendApp(60_000);
}

describe.each([
  ['the gate', 'Grown-ups only', () => tap('Back')],
  ['the PIN pad', 'Crack the code!', () => tap('Found it!')],
  ['the full-screen photo', 'Picture clue', () => tap('Make the photo bigger')],
  ['grown-up help', 'Grown-up help', () => tap('Grown-up help').then(() => enterCode(PASSCODE))],
])('%s', (_, label, openOverlay) => {
  beforeEach(async () => {
    await launchPlay({ eggs, settings });
    await openOverlay();
  });

  test('hides Play from screen readers', () => {
    expect(isHiddenFromScreenReaders('Egg 1 of 1')).toBe(true);
  });

  test('returns to Play on the screen reader’s escape gesture', () => {
    fireEvent(screen.getAllByLabelText(label)[0], 'accessibilityEscape');

    expect(isHiddenFromScreenReaders('Egg 1 of 1')).toBe(false);
  });
});

test('the gate hides Home from screen readers', async () => {
  await launchWith({ settings });
  await tap('Settings');

  expect(isHiddenFromScreenReaders('No hunts yet')).toBe(true);
});

test('the background cover hides the answers from screen readers', async () => {
  await coverEditor();

  expect(isHiddenFromScreenReaders('By the compost')).toBe(true);
});

test('the background cover ignores the screen reader’s escape gesture', async () => {
  await coverEditor();
  fireEvent(queryGate(), 'accessibilityEscape');

  expect(queryGate()).toBeOnTheScreen();
});
