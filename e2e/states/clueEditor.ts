import { EXTREME_EGGS, MISSING_PHOTO_EGG, PHOTO_EGG, RIDDLE_EGG, TEXT_EGG } from './sampleData';
import { buildHunt } from '../../test/support/builders';
import { addTextClue } from '../support/actions';
import { buildEditorScenario, buildEggScenario, PASSCODE } from '../support/scenarios';

const writeScenario = buildEditorScenario(buildHunt(), '/add/write');

function buildFieldErrorState(label, value, expectedText) {
  return { scenario: writeScenario, act: (app) => app.getField(label).fill(value), expectedText };
}

const extremeClueStates = Object.entries(EXTREME_EGGS).map(([suffix, egg]) => [
  `clue-editor-${suffix}`,
  { scenario: buildEggScenario(egg), expectedText: 'Egg 1' },
]);

export const clueEditorStates = {
  'write-empty': { scenario: writeScenario, expectedText: '0 of 3 free used' },
  'write-blank-error': {
    scenario: writeScenario,
    taps: ['Save'],
    expectedText: 'Write a clue for the hunters.',
  },
  'write-too-long-error': buildFieldErrorState(
    'Clue',
    `${EXTREME_EGGS['long-text'].text} The end.`,
    /^Too long by/,
  ),
  'write-pin-error': buildFieldErrorState('Egg PIN', '246', 'Use 4 to 6 digits.'),
  'write-saved-toast': {
    scenario: buildEditorScenario(buildHunt()),
    isTransient: true,
    act: (app) => addTextClue(app, { Clue: TEXT_EGG.text }),
    expectedText: 'Egg 1 added',
  },
  'clue-editor-text': { scenario: buildEggScenario(TEXT_EGG), expectedText: 'Egg 1' },
  'clue-editor-riddle': { scenario: buildEggScenario(RIDDLE_EGG), expectedText: 'Fridge' },
  'clue-editor-photo': { scenario: buildEggScenario(PHOTO_EGG), expectedText: 'Picture clue' },
  'clue-editor-photo-missing': {
    scenario: buildEggScenario(MISSING_PHOTO_EGG),
    expectedText: 'Photo missing – retake in editor',
  },
  ...Object.fromEntries(extremeClueStates),
  'clue-editor-riddle-sheet-free': {
    scenario: buildEggScenario(RIDDLE_EGG),
    taps: ['Change riddle'],
    expectedControl: ['Change riddle', 'heading'],
  },
  'clue-editor-riddle-sheet-premium': {
    scenario: buildEggScenario(RIDDLE_EGG, '/egg', { premium: true }),
    taps: ['Change riddle'],
    expectedControl: ['Change riddle', 'heading'],
  },
  'clue-editor-pin-equals-passcode': {
    scenario: {
      hunts: [buildHunt({ eggs: [{ ...TEXT_EGG, pin: PASSCODE }] })],
      settings: { passcode: PASSCODE },
    },
    taps: [/^Open Garden/],
    async act(app) {
      await app.enterCode(PASSCODE);
      await app.tap(/^Egg 1: /);
    },
    expectedText: 'This PIN is also your passcode',
  },
  'clue-editor-delete-dialog': {
    scenario: buildEggScenario(TEXT_EGG),
    taps: ['Delete'],
    expectedText: 'Delete egg 1?',
  },
  'clue-editor-discard-dialog': {
    scenario: buildEditorScenario(buildHunt({ eggs: [TEXT_EGG] })),
    taps: [/^Egg 1: /],
    async act(app) {
      await app.getField('Hint').fill('Woof!');
      await app.tap('Back');
    },
    expectedText: 'Discard your changes?',
  },
};
