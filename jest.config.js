const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver',
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first screen test of a file also transforms and loads the whole app.
  testTimeout: 120_000,
};
