// Workers inherit this, so no result depends on the machine's time zone.
process.env.TZ = 'UTC';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@formatjs',
  '@reduxjs',
  '@shopify',
  'emoji-regex',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

const sharedConfig = {
  transform: {
    // Metro sets the same flag for the app's source, from `app.json`.
    '/mobile/src/.*(?<!\\.test)\\.tsx?$': [
      'babel-jest',
      { caller: { supportsReactCompiler: true } },
    ],
    '\\.(mjs|[jt]sx?)$': 'babel-jest',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  setupFiles: ['<rootDir>/test/setup/setupPropertyTests.ts'],
};

module.exports = {
  // Only detects a hang: a file's first test also transforms React Native's lazy modules.
  testTimeout: 180_000,
  // A worker that has grown to gigabytes misses Jest's exit timeout.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'domain',
      testEnvironment: 'node',
      roots: ['<rootDir>/src/domain', '<rootDir>/src/data', '<rootDir>/dev/training'],
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setup/setupApp.ts'],
      testMatch: ['<rootDir>/{src,test,scripts}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/src/(domain|data)/'],
    },
  ],
};
