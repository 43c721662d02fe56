import {
  buildExtremeHunt,
  buildLargeHunt,
  buildSampleHunt,
  COMPLETION_MESSAGE,
  EXTREME_EGGS,
  MISSING_PHOTO_EGG,
  PHOTO_EGG,
  RIDDLE_EGG,
  TEXT_EGG,
  TWO_HUNTERS,
} from './sampleData';
import { BACKGROUNDS } from '../../lib/themes';
import { buildHunt } from '../../test/support/builders';
import { buildPlayScenario, PASSCODE } from '../support/scenarios';

/** The egg of the found animation has finished its spring by then. */
const FOUND_SPRING_MS = 500;

/** In the sample hunt, `foundCount` 1 shows a riddle, 2 an egg with a PIN, and 3 a photo. */
function buildSampleScenario(foundCount, options = {}, settings = {}) {
  return buildPlayScenario(buildSampleHunt({ foundCount, ...options }), settings);
}

function buildSingleEggScenario(egg, foundCount = 0) {
  return buildPlayScenario(buildHunt({ eggs: [egg], foundCount }));
}

function buildPinState(digits, expectedText, scenario = buildSampleScenario(2)) {
  return { scenario, taps: ['Found it!'], act: (app) => app.enterCode(digits), expectedText };
}

function buildFoundState(scenario, expectedText) {
  const act = (app) => app.page.waitForTimeout(FOUND_SPRING_MS);
  return { scenario, isTransient: true, taps: ['Found it!'], act, expectedText };
}

function buildOverrideState(hunt, expectedAnswer = null) {
  return {
    scenario: buildPlayScenario(hunt, { passcode: PASSCODE }),
    taps: ['Grown-up help'],
    async act(app) {
      await app.enterCode(PASSCODE);
      if (expectedAnswer) await app.tap(/^Show where/);
    },
    expectedText: expectedAnswer ?? 'Grown-up help',
  };
}

const backgroundStates = BACKGROUNDS.map(({ id }) => [
  `play-background-${id}`,
  {
    scenario: buildSampleScenario(1, { backgroundId: id }, { premium: true }),
    expectedText: 'Egg 2 of 6',
  },
]);

const extremeClueStates = Object.entries(EXTREME_EGGS).map(([suffix, egg]) => [
  `play-${suffix}-hint`,
  { scenario: buildSingleEggScenario(egg), taps: ['Show hint'], expectedText: 'Egg 1 of 1' },
]);

export const playStates = {
  ...Object.fromEntries(backgroundStates),
  'play-sequential-turn': {
    scenario: buildSampleScenario(1, { sequential: true, hunters: TWO_HUNTERS }),
    expectedText: 'Leo’s turn',
  },
  'play-hint': {
    scenario: buildSampleScenario(1),
    taps: ['Show hint'],
    expectedText: 'Egg 2 of 6',
  },
  'play-picture-hint': {
    scenario: buildSampleScenario(1, { pictureHints: true }),
    taps: ['Show hint'],
    expectedControl: ['Picture hint: Shoes', 'img'],
  },
  'play-speaking': {
    scenario: buildSampleScenario(1),
    isTransient: true,
    taps: ['Read to me'],
    expectedText: 'Stop',
  },
  'play-muted-no-voice': {
    scenario: { ...buildSampleScenario(1, {}, { soundOn: false }), query: { voice: 'none' } },
    expectedControl: 'Turn sound on',
  },
  'play-60-eggs': {
    scenario: buildPlayScenario(buildLargeHunt({ foundCount: 41 })),
    expectedControl: ['Egg 42, current', 'img'],
  },
  'play-long-text-turn': {
    scenario: buildPlayScenario(buildExtremeHunt({ foundCount: 0 })),
    expectedText: /’s turn$/,
  },
  ...Object.fromEntries(extremeClueStates),

  'play-photo': { scenario: buildSampleScenario(3), expectedControl: ['Picture clue', 'img'] },
  'play-photo-long-hint': {
    scenario: buildSingleEggScenario({ ...PHOTO_EGG, hint: EXTREME_EGGS['long-text'].hint }),
    taps: ['Show hint'],
    expectedControl: ['Picture clue', 'img'],
  },
  'play-photo-viewer': {
    scenario: buildSampleScenario(3),
    taps: ['Make the photo bigger'],
    expectedControl: 'Close',
  },
  'play-photo-missing': {
    scenario: buildSingleEggScenario(MISSING_PHOTO_EGG),
    expectedText: 'Photo missing – retake in editor',
  },

  'play-pin': buildPinState('24', 'Crack the code!'),
  'play-pin-6-digits': buildPinState(
    '004',
    'Crack the code!',
    buildSingleEggScenario(EXTREME_EGGS['long-text']),
  ),
  'play-pin-incorrect': buildPinState('1111', 'Not quite. Try again!'),
  'play-pin-lockout': buildPinState('1111'.repeat(5), /^Try again in/),

  'play-found': buildFoundState(buildSampleScenario(1), '4 more to find'),
  'play-found-last': buildFoundState(buildSampleScenario(5), 'That’s the last one!'),

  'play-override': buildOverrideState(buildSampleHunt({ foundCount: 2 })),
  'play-override-answer': buildOverrideState(
    buildSampleHunt({ foundCount: 2 }),
    TEXT_EGG.answerNote,
  ),
  'play-override-long-answer': buildOverrideState(
    buildExtremeHunt({ foundCount: 0 }),
    EXTREME_EGGS['long-text'].answerNote,
  ),
  'play-override-finished': buildOverrideState(buildSampleHunt({ foundCount: 6 })),

  celebration: { scenario: buildSampleScenario(6), expectedText: 'You found them all!' },
  'celebration-one-egg': {
    scenario: buildSingleEggScenario(RIDDLE_EGG, 1),
    expectedText: 'You found it!',
  },
  'celebration-hunters': {
    scenario: buildSampleScenario(6, {
      hunters: TWO_HUNTERS,
      completionMessage: COMPLETION_MESSAGE,
    }),
    expectedText: 'Thank you, Mia and Leo!',
  },
  'celebration-extreme': {
    scenario: buildPlayScenario(buildExtremeHunt({ foundCount: 6 })),
    expectedText: 'You found them all!',
  },
};
