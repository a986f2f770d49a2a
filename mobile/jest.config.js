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
  transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  setupFiles: ['<rootDir>/test/setupPropertyTests.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'domain',
      testEnvironment: 'node',
      roots: ['<rootDir>/src/domain', '<rootDir>/src/data'],
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setupApp.ts'],
      testMatch: ['<rootDir>/{src,test,scripts}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/src/(domain|data)/'],
    },
  ],
};
