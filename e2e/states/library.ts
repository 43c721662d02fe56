import { buildSampleHunt, TEXT_EGG } from './sampleData';
import { MAX_EGG_COUNT } from '../../lib/limits';
import { buildHunt, buildRiddleEggs } from '../../test/support/builders';
import { buildEditorScenario } from '../support/scenarios';

const hunt = buildSampleHunt();
const premiumScenario = buildEditorScenario(hunt, '/add', { premium: true });
const locationScenario = buildEditorScenario(hunt, '/location/watering-can', { premium: true });

function buildSearchState(query, expectedText) {
  const act = (app) => app.getField('Search hiding spots').fill(query);
  return { scenario: premiumScenario, act, expectedText };
}

export const libraryStates = {
  'library-free': { scenario: buildEditorScenario(hunt, '/add'), expectedText: 'Classic' },
  'library-free-limit': {
    scenario: buildEditorScenario(buildHunt({ eggs: Array(3).fill(TEXT_EGG) }), '/add'),
    expectedText: '3 of 3 free used',
  },
  'library-premium': { scenario: premiumScenario, expectedText: 'Classic' },
  'library-room-filter': {
    scenario: premiumScenario,
    taps: [['Outdoors', 'radio']],
    expectedText: 'Flower pot',
  },
  'library-search': buildSearchState('couch', 'Sofa'),
  'library-search-no-results': buildSearchState('trampoline', 'No spot by that name'),
  'library-classic': {
    scenario: buildEditorScenario(hunt, '/classic'),
    expectedText: 'Free riddles',
  },
  'library-location': { scenario: locationScenario, expectedText: 'Watering can' },
  'library-riddle-added': {
    scenario: locationScenario,
    taps: [/^Add riddle: Ages 3–4/],
    expectedText: 'Egg 7 added',
  },
  'library-hunt-full-toast': {
    scenario: buildEditorScenario(buildHunt({ eggs: buildRiddleEggs(MAX_EGG_COUNT) }), '/classic'),
    isTransient: true,
    taps: [/^Add riddle: Fridge/],
    expectedText: /^This hunt is full/,
  },
};
