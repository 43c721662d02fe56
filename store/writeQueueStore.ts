import { createStore } from 'zustand/vanilla';

export interface WriteQueueState {
  hasFailedWrite: boolean;
  /** Replaces any pending write of `key`. Resolves to whether `key` was saved; never rejects. */
  enqueueWrite(key: string, write: () => Promise<void>): Promise<boolean>;
  retryWrites(): Promise<void>;
}

/** Runs writes one at a time. A failed write stays pending and is retried with the next one. */
export function createWriteQueueStore() {
  const pendingWrites = new Map<string, () => Promise<void>>();
  let lastFlush = Promise.resolve(new Set<string>());

  return createStore<WriteQueueState>((set) => {
    async function flushWrites(): Promise<Set<string>> {
      const failedKeys = new Set<string>();
      for (const [key, write] of [...pendingWrites]) {
        try {
          await write();
          if (pendingWrites.get(key) === write) pendingWrites.delete(key);
        } catch {
          failedKeys.add(key);
        }
      }
      set({ hasFailedWrite: failedKeys.size > 0 });
      return failedKeys;
    }

    function scheduleFlush() {
      lastFlush = lastFlush.then(flushWrites);
      return lastFlush;
    }

    return {
      hasFailedWrite: false,
      async enqueueWrite(key, write) {
        pendingWrites.set(key, write);
        const failedKeys = await scheduleFlush();
        return !failedKeys.has(key);
      },
      async retryWrites() {
        await scheduleFlush();
      },
    };
  });
}
