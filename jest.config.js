const { availableParallelism } = require('node:os');
const path = require('node:path');

const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@miblanchard',
  '@react-native',
  '@react-navigation',
  'expo',
  'react-native',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    setupFiles: ['<rootDir>/test/removeNodeOnlyIntl.ts', ...preset.setupFiles],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      // The react-native export of these packages is a browser build or an ES module.
      '^axios$': require.resolve('axios'),
      '^lucide-react-native/icons/(.*)$': `${path.dirname(require.resolve('lucide-react-native'))}/icons/$1.js`,
    },
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/startServers.ts',
  globalTeardown: '<rootDir>/test/stopServers.ts',
  maxWorkers: Math.min(3, availableParallelism()),
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['<rootDir>/{src,test}/**/*.test.ts?(x)']),
    createProject('android', ['<rootDir>/test/acceptance/**/*.test.ts?(x)']),
  ],
};
