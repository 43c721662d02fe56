/** Returns a promise with the functions that settle it. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}

/** Resolves when no promise callback is left to run. Requires real timers. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
