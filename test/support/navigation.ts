import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import { advanceTime } from './app';

/** Navigates from inside the app, so that only the route guards can refuse `url`. */
export async function openRoute(url) {
  act(() => router.push(url));
  await advanceTime(500);
}
