import {
  buildExtremeHunt,
  buildLargeHunt,
  buildSampleHunt,
  EXTREME_EGGS,
  LONG_NAME,
  LONG_WORD_NAME,
  RIDDLE_EGG,
  RIGHT_TO_LEFT_NAME,
} from './sampleData';
import { buildHunt } from '../../test/support/builders';
import { getCenter } from '../support/AppDriver';
import { createMousePointer, moveCard } from '../support/drag';
import { buildEditorScenario } from '../support/scenarios';

const scenario = buildEditorScenario(buildSampleHunt());
const extremeScenario = buildEditorScenario(buildExtremeHunt());

/** A virtualised list grows as it scrolls, so one scroll does not reach its end. */
async function scrollToEnd(app) {
  const list = app.page.getByTestId('egg-list');
  await list.waitFor();
  await app.page.waitForFunction(
    (element) => {
      element.scrollTop = element.scrollHeight;
      return element.querySelector('[aria-label^="Egg 60:"]') !== null;
    },
    await list.elementHandle(),
    { timeout: 30_000 },
  );
}

async function liftFirstCard(app) {
  const card = app.getEggCards().first();
  await card.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await moveCard(createMousePointer(app.page), card, (await getCenter(card)).y + 30);
}

export const editorStates = {
  'editor-empty': {
    scenario: buildEditorScenario(buildHunt()),
    expectedText: 'Let’s hide some eggs',
  },
  'editor-eggs': { scenario, expectedText: 'Easter morning' },
  'editor-passcode-suggestion': { scenario, expectedText: 'Set a passcode' },
  'editor-dragging': { scenario, act: liftFirstCard, expectedControl: /^Egg 1: / },
  'editor-in-progress': {
    scenario: buildEditorScenario(buildSampleHunt({ foundCount: 3, sequential: true })),
    expectedControl: /^Egg 1: .*found/,
  },
  'editor-one-egg-long-word': {
    scenario: buildEditorScenario(buildHunt({ name: LONG_WORD_NAME, eggs: [RIDDLE_EGG] })),
    expectedText: LONG_WORD_NAME,
  },
  'editor-right-to-left': {
    scenario: buildEditorScenario(
      buildHunt({ name: RIGHT_TO_LEFT_NAME, eggs: [EXTREME_EGGS['right-to-left']] }),
    ),
    expectedText: RIGHT_TO_LEFT_NAME,
  },
  'editor-extreme': { scenario: extremeScenario, expectedText: LONG_NAME },
  'editor-extreme-cards': { scenario: extremeScenario, expectedControl: /^Egg 3: / },
  'editor-60-eggs': {
    scenario: buildEditorScenario(buildLargeHunt()),
    act: scrollToEnd,
    expectedControl: /^Egg 60: /,
  },
  'editor-rename': { scenario, taps: [/^Rename/], expectedControl: ['Hunt name', 'textbox'] },
  'editor-rename-error': {
    scenario,
    taps: [/^Rename/],
    act: (app) => app.getField('Hunt name').clear(),
    expectedText: 'Give your hunt a name.',
  },
  'editor-menu': { scenario, taps: ['More actions'], expectedText: 'Duplicate' },
};
