import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';

import AppState from './mocks/appState';
import { players } from './mocks/expoAudio';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// expo-router's test helper installs Reanimated's mock, which the reorderable list cannot run on.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('expo-audio', () => require('./mocks/expoAudio'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('react-native/Libraries/AppState/AppState', () => require('./mocks/appState'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

beforeEach(async () => {
  AppState.currentState = 'active';
  players.length = 0;
  await AsyncStorage.clear();
});
