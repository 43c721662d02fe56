import {
  buildExtremeHunt,
  buildLargeHunt,
  buildSampleHunt,
  COMPLETION_MESSAGE,
  LONG_COMPLETION_MESSAGE,
  TWO_HUNTERS,
} from './sampleData';
import { ROOM_NAMES, ROOMS } from '../../lib/library';
import { buildHunt } from '../../test/support/builders';
import { failPrinting, suspendPrinting } from '../support/faults';
import { buildEditorScenario } from '../support/scenarios';

const INDOOR_ROOMS = ROOMS.filter((room) => room !== 'outdoors');
const premiumQuickScenario = buildEditorScenario(buildHunt(), '/quick', { premium: true });
const checklistScenario = buildEditorScenario(buildSampleHunt(), '/checklist');
const optionsScenario = buildEditorScenario(
  buildSampleHunt({
    hunters: TWO_HUNTERS,
    pictureHints: true,
    completionMessage: COMPLETION_MESSAGE,
  }),
  '/options',
);

function buildChecklistState(hunt, expectedText) {
  return { scenario: buildEditorScenario(hunt, '/checklist'), expectedText };
}

function buildPrintState(installFault, expectedText) {
  async function act(app) {
    await installFault(app.page);
    await app.tap('Print');
  }
  return { scenario: checklistScenario, isTransient: true, act, expectedText };
}

export const huntSetupStates = {
  'quick-hunt-free': {
    scenario: buildEditorScenario(buildHunt(), '/quick'),
    expectedText: 'Quick hunt',
  },
  'quick-hunt-free-locks': {
    scenario: buildEditorScenario(buildHunt(), '/quick'),
    expectedText: 'Swap spots',
  },
  'quick-hunt-premium': { scenario: premiumQuickScenario, expectedText: 'Quick hunt' },
  'quick-hunt-no-rooms': {
    scenario: premiumQuickScenario,
    taps: INDOOR_ROOMS.map((room) => [ROOM_NAMES[room], 'checkbox']),
    expectedText: 'Choose at least one room.',
  },

  'checklist-hiding': {
    scenario: checklistScenario,
    taps: [[/Fridge/, 'checkbox']],
    expectedText: '1 of 6 hidden',
  },
  'checklist-in-progress': buildChecklistState(
    buildSampleHunt({ foundCount: 2, hunters: TWO_HUNTERS }),
    '4 eggs still hidden.',
  ),
  'checklist-finished': buildChecklistState(
    buildSampleHunt({ foundCount: 6 }),
    'Every egg has been found.',
  ),
  'checklist-extreme': buildChecklistState(buildExtremeHunt({ foundCount: 1 }), 'PIN 004200'),
  'checklist-60-eggs': buildChecklistState(buildLargeHunt(), '0 of 60 hidden'),
  'checklist-printing': buildPrintState(suspendPrinting, 'Print'),
  'checklist-print-failed-toast': buildPrintState(failPrinting, /^Printing didn’t start/),

  'options-empty': {
    scenario: buildEditorScenario(buildSampleHunt(), '/options'),
    expectedText: 'Hunters and hints',
  },
  'options-filled': { scenario: optionsScenario, expectedText: 'Hunters and hints' },
  'options-6-hunters': {
    scenario: buildEditorScenario(buildExtremeHunt(), '/options'),
    expectedText: 'Maximilian Alexander',
  },
  'options-message-error': {
    scenario: optionsScenario,
    act: (app) => app.getField('Final message').fill(`${LONG_COMPLETION_MESSAGE} The end.`),
    expectedText: /^Too long by/,
  },
  'options-new-hunter': {
    scenario: optionsScenario,
    taps: ['Add a hunter'],
    expectedText: 'New hunter',
  },
  'options-new-hunter-error': {
    scenario: optionsScenario,
    taps: ['Add a hunter', 'Save'],
    expectedText: 'Type this hunter’s name.',
  },
  'options-edit-hunter': { scenario: optionsScenario, taps: [/^Mia/], expectedText: 'Edit hunter' },
};
