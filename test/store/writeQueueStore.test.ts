import { createWriteQueueStore } from '../../store/writeQueueStore';
import { createDeferred, flushPromises } from '../support/deferred';

let queue;
let enqueueWrite;

const createWrite = () => jest.fn(async () => {});
const createWriteThatFailsOnce = () => createWrite().mockRejectedValueOnce(new Error('Disk full.'));

/** Starts a write of `key` that stays in flight until the returned deferred is settled. */
async function startSlowWrite(key) {
  const deferred = createDeferred();
  const saveResult = enqueueWrite(key, () => deferred.promise);
  await flushPromises();
  return { ...deferred, saveResult };
}

beforeEach(() => {
  queue = createWriteQueueStore();
  ({ enqueueWrite } = queue.getState());
});

describe('a successful write', () => {
  it('resolves to true', async () => {
    expect(await enqueueWrite('first', createWrite())).toBe(true);
  });

  it('is not repeated by later writes', async () => {
    const write = createWrite();
    await enqueueWrite('first', write);
    await enqueueWrite('second', createWrite());
    expect(write).toHaveBeenCalledTimes(1);
  });
});

describe('a write in flight', () => {
  it('delays the next write', async () => {
    await startSlowWrite('first');
    const nextWrite = createWrite();
    void enqueueWrite('second', nextWrite);
    await flushPromises();
    expect(nextWrite).not.toHaveBeenCalled();
  });

  it('is followed by only the latest of several writes to its key', async () => {
    const slowWrite = await startSlowWrite('first');
    const writes = [createWrite(), createWrite()];
    const saveResults = writes.map((write) => enqueueWrite('first', write));
    slowWrite.resolve();
    await Promise.all(saveResults);
    expect(writes.map((write) => write.mock.calls.length)).toEqual([0, 1]);
  });

  it('does not fail a later write of its key by failing', async () => {
    const slowWrite = await startSlowWrite('first');
    const nextResult = enqueueWrite('first', createWrite());
    slowWrite.reject(new Error('Disk full.'));
    expect(await Promise.all([slowWrite.saveResult, nextResult])).toEqual([false, true]);
  });
});

describe('a failed write', () => {
  it('resolves to false', async () => {
    expect(await enqueueWrite('first', createWriteThatFailsOnce())).toBe(false);
  });

  it('resolves to false when it throws synchronously', async () => {
    const write = () => {
      throw new Error('Disk full.');
    };
    expect(await enqueueWrite('first', write)).toBe(false);
  });

  it('is reported', async () => {
    await enqueueWrite('first', createWriteThatFailsOnce());
    expect(queue.getState().hasFailedWrite).toBe(true);
  });

  it('is retried with the next write of any key', async () => {
    const write = createWriteThatFailsOnce();
    await enqueueWrite('first', write);
    await enqueueWrite('second', createWrite());
    expect(write).toHaveBeenCalledTimes(2);
  });

  it('is no longer reported after a successful retry', async () => {
    await enqueueWrite('first', createWriteThatFailsOnce());
    await queue.getState().retryWrites();
    expect(queue.getState().hasFailedWrite).toBe(false);
  });

  it('never overwrites a later value of its key', async () => {
    const write = createWriteThatFailsOnce();
    await enqueueWrite('first', write);
    await enqueueWrite('first', createWrite());
    await queue.getState().retryWrites();
    expect(write).toHaveBeenCalledTimes(1);
  });
});

describe('a write that keeps failing', () => {
  beforeEach(() => enqueueWrite('first', () => Promise.reject(new Error('Disk full.'))));

  it('does not block other keys', async () => {
    expect(await enqueueWrite('second', createWrite())).toBe(true);
  });

  it('stays reported after another key is saved', async () => {
    await enqueueWrite('second', createWrite());
    expect(queue.getState().hasFailedWrite).toBe(true);
  });
});
