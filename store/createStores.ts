import { createFeedbackStore } from './feedbackStore';
import { createGateStore } from './gateStore';
import { createHuntsStore } from './huntsStore';
import { createHuntWriter } from './huntWriter';
import { createPhotoActions } from './photoActions';
import { createPurchaseStore } from './purchaseStore';
import { createSettingsStore } from './settingsStore';
import { createStartupStore } from './startupStore';
import { createWriteQueueStore } from './writeQueueStore';
import type { Services } from '../services/Services';

export function createStores(services: Services) {
  const writeQueue = createWriteQueueStore();
  const settings = createSettingsStore(services.huntStore, writeQueue);
  const hunts = createHuntsStore(createHuntWriter(services, writeQueue), settings);
  const gate = createGateStore(settings);
  return {
    writeQueue,
    settings,
    hunts,
    gate,
    startup: createStartupStore(services, hunts, settings),
    purchase: createPurchaseStore(services.billing, settings, gate),
    feedback: createFeedbackStore(),
    photoActions: createPhotoActions(services.photoStorage, hunts),
  };
}

export type Stores = ReturnType<typeof createStores>;
