const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // Runs the React Compiler, as the app's bundles do.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  resolver: 'react-native-worklets/jest/resolver',
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first screen test of a file also transforms and loads the whole app.
  testTimeout: 120_000,
  // Each screen test file retains a copy of the app, so a long-lived worker runs out of memory.
  workerIdleMemoryLimit: '1.5GB',
};
