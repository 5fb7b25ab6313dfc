const DEVICE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@maplibre/maplibre-react-native',
    '@op-engineering/op-sqlite',
    '@react-native-community/*',
    'react-native-image-picker',
    'react-native-sound',
  ],
  message: 'Only src/adapters/ imports device libraries.',
};

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**', 'react-native-web', 'react-dom', '/maplibre-gl'],
  message: 'src/ must build with dev/ and test/ deleted.',
};

const REACT = {
  group: ['react', 'react-native', 'react-native-*', '@react-navigation/*'],
  message: 'Services and utilities do not depend on React.',
};

/** Restricts imports in `files`. `upperLayers` names the src/ directories that they cannot use. */
function restrictImports(files, upperLayers, patterns) {
  const layerPatterns = upperLayers.map(layer => ({
    group: [`**/${layer}/*`],
    message: 'Imports run one way: screens, components, hooks and context, services, utils.',
  }));
  return {
    files,
    excludedFiles: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, ...layerPatterns, ...patterns] },
      ],
    },
  };
}

const HERMES_MESSAGE = 'Hermes lacks this API: it passes in Node and throws on the phone.';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'android/', 'ios/', 'vendor/', '*.generated.ts'],
  rules: {
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    restrictImports(['src/**'], [], [DEVICE_LIBRARIES]),
    restrictImports(['src/adapters/**'], ['screens', 'hooks', 'context'], []),
    restrictImports(['src/components/**'], ['screens'], [DEVICE_LIBRARIES]),
    restrictImports(
      ['src/hooks/**', 'src/context/**'],
      ['screens', 'components'],
      [DEVICE_LIBRARIES],
    ),
    restrictImports(
      ['src/services/**', 'src/utils/**'],
      ['screens', 'components', 'hooks', 'context', 'navigation'],
      [DEVICE_LIBRARIES, REACT],
    ),
    {
      files: ['src/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'crypto', 'structuredClone', 'window', 'document'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { property: 'throwIfAborted' },
            { object: 'Object', property: 'groupBy' },
            { object: 'Map', property: 'groupBy' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
            { object: 'Intl', property: 'PluralRules' },
            { object: 'Intl', property: 'ListFormat' },
            { object: 'AbortSignal', property: 'timeout' },
            { object: 'AbortSignal', property: 'any' },
          ].map(api => ({ ...api, message: HERMES_MESSAGE })),
          { property: 'localeCompare', message: 'Slow in Hermes: compare precomputed sort keys.' },
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    { files: ['dev/**', 'e2e/**', 'bench/**', 'test/**', '.ci/**'], env: { node: true } },
  ],
};
