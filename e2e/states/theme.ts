import { buildSampleHunt } from './sampleData';
import { buildEditorScenario } from '../support/scenarios';

const hunt = buildSampleHunt();
const scenario = buildEditorScenario(hunt, '/theme');

export const themeStates = {
  'theme-current': { scenario, expectedText: 'Set for this hunt' },
  'theme-selected': { scenario, taps: [['Living Room', 'radio']], expectedText: 'Not set yet' },
  'theme-locked': {
    scenario,
    taps: [['Chocolate Workshop, locked', 'radio']],
    expectedText: 'Needs Premium',
  },
  'theme-premium': {
    scenario: buildEditorScenario(hunt, '/theme', { premium: true }),
    expectedText: 'Set for this hunt',
  },
  'theme-track-playing': {
    scenario,
    taps: ['Preview Moonbeam'],
    expectedControl: 'Pause Moonbeam',
  },
  'theme-sound-off': {
    scenario: buildEditorScenario(hunt, '/theme', { soundOn: false }),
    expectedText: 'Sound is off, so previews are silent',
  },
  'theme-set-toast': {
    scenario: buildEditorScenario(hunt),
    isTransient: true,
    taps: [/^Theme/, ['Living Room', 'radio'], 'Set'],
    expectedText: /^Theme set/,
  },
};
