const listeners = new Set();

const AppState = {
  currentState: 'active',
  addEventListener(eventName, listener) {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export function emitAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}

export default AppState;
