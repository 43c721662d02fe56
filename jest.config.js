const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // The reorderable list needs the real Reanimated module, which expo-router's test helper mocks.
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^react-native-reanimated/mock$': 'react-native-reanimated' },
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first screen test of a file also transforms and loads the whole app.
  testTimeout: 120_000,
};
