import {
  buildExtremeHunt,
  buildLargeHunt,
  buildSampleHunt,
  EMOJI_NAME,
  LONG_NAME,
  LONG_WORD_NAME,
  RIDDLE_EGG,
  RIGHT_TO_LEFT_NAME,
} from './sampleData';
import { buildHunt, buildRiddleEggs } from '../../test/support/builders';

const DAY_MS = 86_400_000;

/** Home sorts by `updatedAt`, which is the same for every built hunt. */
function buildHomeScenario(hunts) {
  const getUpdatedAt = (index) => new Date(Date.now() - index * DAY_MS).toISOString();
  return { hunts: hunts.map((hunt, index) => ({ ...hunt, updatedAt: getUpdatedAt(index) })) };
}

const scenario = buildHomeScenario([
  buildSampleHunt({ foundCount: 2 }),
  buildHunt({ name: 'Grandma’s house', eggs: buildRiddleEggs(8), backgroundId: 'living-room' }),
  buildHunt({ name: 'Garden', eggs: buildRiddleEggs(5), foundCount: 5 }),
  buildHunt({ name: 'Cousins' }),
]);
const longWordScenario = { hunts: [buildHunt({ name: LONG_WORD_NAME, eggs: [RIDDLE_EGG] })] };
const SAMPLE_MENU = 'More actions for Easter morning';

function buildNameErrorState(name, expectedText) {
  return { taps: ['New hunt'], act: (app) => app.getField('Hunt name').fill(name), expectedText };
}

export const homeStates = {
  'home-empty': { expectedText: 'No hunts yet' },
  'home-hunts': { scenario, expectedText: 'Your hunts' },
  'home-extreme-names': {
    scenario: buildHomeScenario(
      [LONG_NAME, LONG_WORD_NAME, EMOJI_NAME, RIGHT_TO_LEFT_NAME].map((name) =>
        buildHunt({ name, eggs: [RIDDLE_EGG] }),
      ),
    ),
    expectedText: 'Your hunts',
  },
  'home-extreme-in-progress': {
    scenario: buildHomeScenario([
      buildLargeHunt({ name: LONG_WORD_NAME, foundCount: 41 }),
      buildExtremeHunt({ foundCount: 1 }),
    ]),
    expectedText: 'Your hunts',
  },
  'home-new-hunt': { taps: ['New hunt'], expectedText: 'Name your hunt' },
  'home-new-hunt-blank': buildNameErrorState(' ', 'Give your hunt a name.'),
  'home-new-hunt-too-long': buildNameErrorState(`${LONG_NAME} 2027`, /^Too long by/),
  'home-menu': { scenario, taps: [SAMPLE_MENU], expectedText: 'Duplicate' },
  'home-menu-long-word': {
    scenario: longWordScenario,
    taps: [/^More actions/],
    expectedText: 'Duplicate',
  },
  'home-delete-dialog': { scenario, taps: [SAMPLE_MENU, 'Delete'], expectedText: /^Delete “/ },
  'home-delete-dialog-long-word': {
    scenario: longWordScenario,
    taps: [/^More actions/, 'Delete'],
    expectedText: /^Delete “/,
  },
  'home-reset-dialog': { scenario, taps: [SAMPLE_MENU, 'Reset hunt'], expectedText: /^Reset “/ },
  'home-edit-dialog': { scenario, taps: [/^Open Easter morning/], expectedText: /^Edit “/ },
  'home-replay-dialog': { scenario, taps: ['Play Garden'], expectedText: 'Play “Garden” again?' },
  'home-duplicate-limit-dialog': {
    scenario,
    taps: [SAMPLE_MENU, 'Duplicate'],
    expectedText: 'Not enough free clues',
  },
  'home-duplicate-toast': {
    scenario: longWordScenario,
    isTransient: true,
    taps: [/^More actions/, 'Duplicate'],
    expectedText: /^Added “/,
  },
  'home-duplicate-disk-full-toast': {
    scenario: { ...scenario, settings: { premium: true }, query: { diskFull: 1 } },
    isTransient: true,
    taps: [SAMPLE_MENU, 'Duplicate'],
    expectedText: 'Not enough space',
  },
};
