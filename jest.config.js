const {availableParallelism} = require('node:os');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@exodus',
  '@react-native',
  '@react-navigation',
  '@lucide',
  '@shopify',
  'exifreader',
  'nativewind',
  'lineclip',
  'lucide-react-native',
  'standard-navigation',
  'saxen',
  'shpjs',
  'but-unzip',
  'parsedbf',
  'uuid',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  transform: {
    // The project's own Babel plugins would double the time that libraries take to compile.
    'node_modules/.+\\.[cm]?[jt]sx?$': [
      'babel-jest',
      {configFile: false, presets: ['module:@react-native/babel-preset']},
    ],
    '\\.[cm]?[jt]sx?$': 'babel-jest',
    '\\.(otf|png|css)$':
      '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
  ],
};

module.exports = {
  // The tests spend a fifth of their time waiting for the disk and for sockets.
  maxWorkers: availableParallelism() + 1,
  testTimeout: 120_000,
  testSequencer: '<rootDir>/dev/testing/TestSequencer.js',
  projects: [
    {
      ...sharedConfig,
      displayName: 'domain',
      testMatch: ['**/*.test.ts'],
      testEnvironment: 'node',
      testPathIgnorePatterns: ['<rootDir>/dev/interop/'],
    },
    {
      ...sharedConfig,
      displayName: 'components',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      testEnvironmentOptions: {
        customExportConditions: ['require', 'react-native'],
      },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        '@shopify/react-native-skia/jestSetup.js',
        'react-native-gesture-handler/jestSetup.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpComponentTests.js'],
    },
  ],
};
