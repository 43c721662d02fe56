import { startActiveTimeout } from '../../services/activeTimeout';
import { emitAppState } from '../mocks/appState';

const DURATION_MS = 15_000;

let onTimeout;

function advanceTimeInState(state, durationMs) {
  emitAppState(state);
  jest.advanceTimersByTime(durationMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  onTimeout = jest.fn();
});

afterEach(() => jest.useRealTimers());

describe('a timeout started while the app is active', () => {
  let cancelTimeout;

  beforeEach(() => {
    cancelTimeout = startActiveTimeout(DURATION_MS, onTimeout);
  });

  afterEach(() => cancelTimeout());

  it('does not fire early', () => {
    jest.advanceTimersByTime(DURATION_MS - 1);
    expect(onTimeout).not.toHaveBeenCalled();
  });

  it('fires after the duration', () => {
    jest.advanceTimersByTime(DURATION_MS);
    expect(onTimeout).toHaveBeenCalledTimes(1);
  });

  it.each(['inactive', 'background'])('does not count time while %s', (state) => {
    advanceTimeInState(state, 10 * DURATION_MS);
    advanceTimeInState('active', DURATION_MS - 1);
    expect(onTimeout).not.toHaveBeenCalled();
  });

  it('adds up separate active periods', () => {
    for (let periodCount = 0; periodCount < 3; periodCount += 1) {
      advanceTimeInState('background', DURATION_MS);
      advanceTimeInState('active', DURATION_MS / 3);
    }
    expect(onTimeout).toHaveBeenCalledTimes(1);
  });

  it('counts an active period once when iOS reports inactive and then background', () => {
    jest.advanceTimersByTime(5000);
    advanceTimeInState('inactive', 1000);
    advanceTimeInState('background', 1000);
    advanceTimeInState('active', DURATION_MS - 5001);
    expect(onTimeout).not.toHaveBeenCalled();
  });

  it('is not restarted by a repeated active event', () => {
    advanceTimeInState('active', DURATION_MS - 1);
    advanceTimeInState('active', 1);
    expect(onTimeout).toHaveBeenCalledTimes(1);
  });

  it('does not fire again after a later foreground', () => {
    jest.advanceTimersByTime(DURATION_MS);
    advanceTimeInState('background', DURATION_MS);
    advanceTimeInState('active', DURATION_MS);
    expect(onTimeout).toHaveBeenCalledTimes(1);
  });

  it.each(['active', 'background'])('never fires after a cancellation while %s', (state) => {
    emitAppState(state);
    cancelTimeout();
    advanceTimeInState('active', DURATION_MS);
    expect(onTimeout).not.toHaveBeenCalled();
  });
});

describe('a timeout started while the app is in the background', () => {
  beforeEach(() => {
    emitAppState('background');
    startActiveTimeout(DURATION_MS, onTimeout);
  });

  it('does not count time until the app is active', () => {
    jest.advanceTimersByTime(DURATION_MS);
    expect(onTimeout).not.toHaveBeenCalled();
  });

  it('fires after the duration once the app is active', () => {
    advanceTimeInState('active', DURATION_MS);
    expect(onTimeout).toHaveBeenCalledTimes(1);
  });
});
