import { createFakeServices } from './fakeServices';
import { createStores } from '../../store/createStores';

/** Creates and loads the stores as a launch does. Call it again with `services` to relaunch. */
export async function loadStores(services) {
  const stores = createStores(services);
  await stores.startup.getState().loadData();
  return { ...stores, ...services, services };
}

/** Loads the stores from fake services that hold `storedData.hunts` and `storedData.settings`. */
export function loadStoresWith(storedData = {}) {
  return loadStores(createFakeServices(storedData));
}
