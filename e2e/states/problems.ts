import { buildSampleHunt } from './sampleData';
import { failPhotoReads, failStorageReads, failStorageWrites } from '../support/faults';
import { buildEditorScenario, buildPlayScenario } from '../support/scenarios';
import { HUNT_KEY_PREFIX, SETTINGS_KEY } from '../support/storage';

const CORRUPT_VALUE = '{"schemaVersion":1,';
const NEWER_VALUE = '{"schemaVersion":999}';
const hunt = buildSampleHunt();

function buildFailedWriteState(scenario, name, role = 'button') {
  async function act(app) {
    await failStorageWrites(app.page);
    await app.tap(name, role);
  }
  return { scenario, act, expectedText: 'Your latest changes aren’t saved yet' };
}

export const problemStates = {
  'problem-load-failed': {
    beforeLoad: failStorageReads,
    scenario: { hunts: [hunt] },
    expectedText: 'Your hunts didn’t load',
  },
  'problem-render-error': {
    beforeLoad: failPhotoReads,
    scenario: buildEditorScenario(hunt),
    expectedText: 'Something went wrong',
  },
  'problem-hunts-unreadable': {
    scenario: {
      hunts: [hunt],
      rawValues: {
        [`${HUNT_KEY_PREFIX}corrupt`]: CORRUPT_VALUE,
        [`${HUNT_KEY_PREFIX}newer`]: NEWER_VALUE,
      },
    },
    expectedText: '1 hunt couldn’t be opened',
  },
  'problem-settings-corrupt': {
    scenario: { rawValues: { [SETTINGS_KEY]: CORRUPT_VALUE } },
    expectedText: /^Your hunts are safe/,
  },
  'problem-settings-newer': {
    scenario: { rawValues: { [SETTINGS_KEY]: NEWER_VALUE } },
    expectedText: /^They were saved by a newer version/,
  },
  'problem-write-failed-editor': buildFailedWriteState(
    buildEditorScenario(hunt),
    /^Find eggs in order/,
    'switch',
  ),
  'problem-write-failed-play': buildFailedWriteState(
    buildPlayScenario(buildSampleHunt({ foundCount: 0 })),
    'Egg 2, not found yet',
  ),
  'not-found-page': { scenario: { path: '/unknown' }, expectedText: /that page\.$/ },
  'not-found-hunt': { scenario: { path: '/hunt/unknown' }, expectedText: /that hunt\.$/ },
  'not-found-egg': {
    scenario: buildEditorScenario(hunt, '/egg/unknown'),
    expectedText: /that egg\.$/,
  },
  'not-found-location': {
    scenario: buildEditorScenario(hunt, '/location/unknown'),
    expectedText: /that hiding spot\.$/,
  },
};
