const { compilerOptions } = require('./jsconfig.json');

// Workers inherit this, so tests with local dates give the same result on every machine.
process.env.TZ = 'UTC';

const ES_MODULE_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'standard-navigation',
  'uuid',
];

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    `<rootDir>/${target.replace('*', '$1')}`,
  ]),
);

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/domain/src'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  moduleNameMapper,
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: 'node',
  transform: { '\\.(js|jsx|mjs)$': 'babel-jest' },
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.jsx', '<rootDir>/src/services/device/**/*.test.js'],
    transform: { '\\.pmtiles$': 'jest-expo/src/preset/assetFileTransformer.js' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/dev/jest/setUpPhoneMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/setUpTestingLibrary.js'],
  };
}

module.exports = {
  // The first test of a file also pays for transforming the modules that React Native loads lazily.
  testTimeout: 60_000,
  // By default Jest leaves one core idle, which doubles the run time on two cores.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    {
      ...nodeConfig,
      displayName: 'node',
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/src/services/device/', '\\.integration\\.test\\.js$'],
    },
    { ...nodeConfig, displayName: 'integration', testMatch: ['**/*.integration.test.js'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
