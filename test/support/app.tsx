import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { createFakeServices } from './fakeServices';
import { AppProvider } from '../../hooks/AppProvider';
import { emitAppState } from '../mocks/appState';

/** Longer than the double-tap interval. */
const TAP_INTERVAL_MS = 450;
const TAP_EVENT = { nativeEvent: { pageX: 0, pageY: 0 } };

export { screen };

/** Advances the clock in steps, so that each timer can render and schedule the next. */
export async function advanceTime(durationMs) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 1000) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, 1000)));
  }
}

/** Starts the app through the real router. */
export async function launchApp(services, initialUrl = '/') {
  const wrapper = ({ children }) => <AppProvider services={services}>{children}</AppProvider>;
  renderRouter('./app', { initialUrl, wrapper });
  await advanceTime(TAP_INTERVAL_MS);
  return services;
}

/** Starts the app with stored `hunts` and `settings`, and returns its services. */
export function launchWith({ url = '/', ...storedData } = {}) {
  return launchApp(createFakeServices(storedData), url);
}

/** Force-closes the app and starts it with the same stored data. */
export function relaunchApp(services) {
  screen.unmount();
  return launchApp(services);
}

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }), TAP_EVENT);
  await advanceTime(TAP_INTERVAL_MS);
}

/** The second tap lands on `secondName`, when the first one replaces the control. */
export async function doubleTap(name, secondName = name) {
  fireEvent.press(screen.getByRole('button', { name }), TAP_EVENT);
  await advanceTime(100);
  fireEvent.press(screen.getByRole('button', { name: secondName }), TAP_EVENT);
  await advanceTime(TAP_INTERVAL_MS);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(1);
}

export async function enterCode(code) {
  for (const digit of code) {
    fireEvent.press(screen.getByRole('button', { name: digit }), TAP_EVENT);
  }
  await advanceTime(TAP_INTERVAL_MS);
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(TAP_INTERVAL_MS);
}

export async function setAppState(state) {
  act(() => emitAppState(state));
  await advanceTime(1);
}
