const fs = require('node:fs');
const path = require('node:path');

const DOMAIN_DIRECTORIES = [
  'archive',
  'database',
  'formats',
  'geodesy',
  'gnss',
  'models',
  'photos',
  'runtime',
  'survey',
  'tiles',
  'weather',
].map(name => `./src/${name}`);

const VIEW_DIRECTORIES = ['components', 'hooks', 'map', 'modals'].map(
  name => `./src/${name}`,
);

const SCREEN_NAMES = fs.readdirSync(path.join(__dirname, 'src/screens'));

const NATIVE_DEVICE_MODULES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/netinfo',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-background-actions',
  'react-native-ble-plx',
  'react-native-bluetooth-classic',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-sensors',
  'react-native-share',
  'react-native-sound',
  'react-native-tcp-socket',
  'react-native-vision-camera',
  'react-native-zip-archive',
];

const UNAVAILABLE_GLOBALS = [
  'Buffer',
  'crypto',
  'DecompressionStream',
  'document',
  'DOMParser',
  'localStorage',
  'process',
  'structuredClone',
  'WebAssembly',
  'window',
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const restrictImports = patterns => [
  'error',
  {
    paths: [
      {
        name: 'lucide-react-native',
        message: 'Import each icon from lucide-react-native/icons/<name>.',
        allowTypeImports: true,
      },
    ],
    patterns: [{group: ['node:*'], message: HERMES_MESSAGE}, ...patterns],
  },
];

const NATIVE_MODULE_PATTERN = {
  group: NATIVE_DEVICE_MODULES,
  message: 'Only src/device imports native device modules.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', '.cache', 'test-results'],
  settings: {
    'import/resolver': {'babel-module': {extensions: ['.ts', '.tsx', '.js']}},
  },
  rules: {
    // Binary formats and checksums need bitwise operators.
    'no-bitwise': 'off',
    'no-void': ['error', {allowAsStatement: true}],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          {target: DOMAIN_DIRECTORIES, from: VIEW_DIRECTORIES},
          {
            target: [...DOMAIN_DIRECTORIES, ...VIEW_DIRECTORIES],
            from: ['./src/screens', './src/device'],
          },
          {target: './src/screens', from: './src/device'},
          {target: ['./App.tsx', './src/**/!(*.test).{ts,tsx}'], from: './dev'},
          ...SCREEN_NAMES.map(name => ({
            target: `./src/screens/${name}`,
            from: './src/screens',
            except: [`./${name}`],
          })),
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/consistent-type-imports': [
          'error',
          {disallowTypeAnnotations: false},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/no-restricted-imports': restrictImports([
          NATIVE_MODULE_PATTERN,
        ]),
        'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted', message: HERMES_MESSAGE},
          {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
          {object: 'Map', property: 'groupBy', message: HERMES_MESSAGE},
          {
            object: 'Intl',
            property: 'RelativeTimeFormat',
            message: HERMES_MESSAGE,
          },
          {object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE},
          {object: 'Intl', property: 'DisplayNames', message: HERMES_MESSAGE},
          {object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE},
        ],
        'react/jsx-no-literals': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'JSXAttribute[name.name=/^(aria-label|description|hint|label|message|placeholder|title)$/] > Literal[value=/[a-z]{2}/]',
            message: 'Text that users see comes from i18next.',
          },
        ],
      },
    },
    {
      files: DOMAIN_DIRECTORIES.map(directory => `${directory}/**`),
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/no-restricted-imports': restrictImports([
          NATIVE_MODULE_PATTERN,
          {
            group: ['react', 'react-native', 'react-i18next'],
            message: 'Domain directories import no React.',
          },
        ]),
      },
    },
    {
      files: ['src/device/**'],
      rules: {'@typescript-eslint/no-restricted-imports': restrictImports([])},
    },
    {
      // The developer panel is plain DOM and has no NativeWind.
      files: ['dev/preview/**'],
      rules: {'react-native/no-inline-styles': 'off'},
    },
  ],
};
