import * as fc from 'fast-check';

import { flushPromises } from './deferred';
import { createFakeServices } from './fakeServices';
import { applyHuntEdit, getWrappedItem, huntEditArbitrary } from './huntEditArbitrary';
import { loadStores } from './stores';
import { createHunt } from '../../lib/huntEdits';
import { HuntRuleError } from '../../lib/huntRules';
import { StorageFullError } from '../../services/photos/PhotoStorage';

const CAPTURE_URI = 'file:///cache/capture.jpg';

async function confirmChange({ hunt, saveResult }) {
  return (await saveResult) ? hunt.id : null;
}

/** Each resolves to the id of the hunt whose save the app confirmed, or to null. */
const HUNT_ACTIONS = {
  createHunt: ({ hunts }) =>
    confirmChange(hunts.getState().addHunt((context) => createHunt('Garden', context))),
  editHunt: ({ hunts }, hunt, edit) =>
    confirmChange(
      hunts
        .getState()
        .editHunt(hunt.id, (current, context) => applyHuntEdit(current, edit, context)),
    ),
  deleteHunt: ({ hunts }, hunt) =>
    confirmChange({ hunt, saveResult: hunts.getState().deleteHunt(hunt.id) }),
  copyHunt: async ({ photoActions }, hunt) => confirmChange(await photoActions.copyHunt(hunt)),
  async addPhoto({ photoActions }, hunt) {
    await photoActions.addPhotoClue(hunt.id, CAPTURE_URI);
    return hunt.id;
  },
  async replacePhoto({ photoActions }, hunt, { index }) {
    const photoEggs = hunt.eggs.filter((egg) => egg.photoUri);
    if (photoEggs.length === 0) return null;
    await photoActions.replacePhoto(hunt.id, getWrappedItem(photoEggs, index).id, CAPTURE_URI);
    return hunt.id;
  },
};

const ACTION_WEIGHTS = {
  editHunt: 10,
  addPhoto: 4,
  replacePhoto: 3,
  copyHunt: 2,
  createHunt: 1,
  deleteHunt: 1,
  failWrites: 2,
  fillDisk: 1,
  repairStorage: 3,
  restart: 2,
};

/** Generates planner and hunter actions, with storage faults and restarts among them. */
export const actionsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom(
      ...Object.entries(ACTION_WEIGHTS).flatMap(([type, weight]) => Array(weight).fill(type)),
    ),
    huntIndex: fc.nat(5),
    edit: huntEditArbitrary,
    /** When not null, the next action starts after this many microtasks, with writes in flight. */
    microtaskCount: fc.option(fc.nat(8), { freq: 2 }),
  }),
  { maxLength: 60, size: 'max' },
);

/** After `abortSignal` fires, calls never reach `service` or return, as after a force-close. */
function bindToProcess(service, abortSignal) {
  return new Proxy(service, {
    get: (target, key) => (abortSignal.aborted ? () => new Promise(() => {}) : target[key]),
  });
}

/**
 * Runs `actions` on the real stores, and returns one snapshot per action. `confirmedVersions` lists,
 * per hunt id, the version of the last confirmed save and all later ones; undefined is a deletion.
 */
export async function simulateActions(actions, settings) {
  const services = createFakeServices({ settings });
  const { huntStore, photoStorage } = services;
  const huntHistory = [];
  const confirmedIndexes = new Map();
  const errors = [];
  let abortController;
  let app;

  const getHunts = () => [...app.hunts.getState().hunts.values()];

  async function restart() {
    abortController?.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    app = await loadStores({
      ...services,
      huntStore: bindToProcess(huntStore, signal),
      photoStorage: bindToProcess(photoStorage, signal),
    });
    app.hunts.subscribe(({ hunts }) => signal.aborted || huntHistory.push(hunts));
  }

  async function runHuntAction({ type, huntIndex, edit }) {
    const hunt = getWrappedItem(getHunts(), huntIndex);
    const historyIndex = huntHistory.length;
    try {
      const huntId = await HUNT_ACTIONS[hunt ? type : 'createHunt'](app, hunt, edit);
      if (huntId === null) return;
      confirmedIndexes.set(huntId, Math.max(historyIndex, confirmedIndexes.get(huntId) ?? 0));
    } catch (error) {
      const isRefusal = error instanceof HuntRuleError || error instanceof StorageFullError;
      const isHuntDeleted = hunt && !app.hunts.getState().hunts.has(hunt.id);
      if (!isRefusal && !isHuntDeleted) errors.push(error);
    }
  }

  const deviceActions = {
    restart,
    failWrites: () => (huntStore.shouldFailWrites = true),
    fillDisk: () => (photoStorage.isDiskFull = true),
    repairStorage: () => (huntStore.shouldFailWrites = photoStorage.isDiskFull = false),
  };

  function takeSnapshot() {
    return {
      hunts: getHunts(),
      storedHunts: huntStore.getStoredHunts(),
      photoFiles: photoStorage.listPhotos(),
      confirmedVersions: [...confirmedIndexes].map(([huntId, historyIndex]) => ({
        huntId,
        versions: huntHistory.slice(historyIndex).map((hunts) => hunts.get(huntId)),
      })),
    };
  }

  await restart();
  const snapshots = [];
  for (const action of [...actions, { type: 'restart', microtaskCount: null }]) {
    if (action.type in deviceActions) await deviceActions[action.type]();
    else void runHuntAction(action);
    if (action.microtaskCount === null) await flushPromises();
    for (let count = 0; count < action.microtaskCount; count += 1) await Promise.resolve();
    snapshots.push(takeSnapshot());
  }
  if (errors.length > 0) throw errors[0];
  return snapshots;
}
