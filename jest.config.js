// Without this variable jest-expo replaces fetch with a mock that returns no status or body.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhoneTests.js'],
});

const unitProject = {
  displayName: 'unit',
  testMatch: ['<rootDir>/{src,common,scripts,plugins,dev}/**/*.test.ts'],
};

const serverProject = {
  displayName: 'server',
  testMatch: ['<rootDir>/{server,tests/integration}/**/*.test.ts'],
  // fastify.inject requires `cookie`, which is published only as an ES module.
  transformIgnorePatterns: ['/node_modules/(?!cookie/)'],
  globalSetup: '<rootDir>/tests/support/server/createTemplateDatabase.ts',
  globalTeardown: '<rootDir>/tests/support/server/dropTemplateDatabase.ts',
};

const e2eProject = {
  ...serverProject,
  displayName: 'e2e',
  testMatch: ['<rootDir>/tests/e2e/**/*.test.ts'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    unitProject,
    serverProject,
    createPhoneProject('ios'),
    createPhoneProject('android'),
    e2eProject,
  ],
};
