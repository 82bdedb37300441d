const missingHermesApis = ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'ios', '/server', 'src/api/schema.d.ts'],
  rules: {
    // Navigator options and list props take render functions.
    'react/no-unstable-nested-components': ['warn', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'no-restricted-imports': [
          'error',
          {patterns: ['**/dev/**', '**/test/**', '**/services/native/**']},
        ],
        'no-restricted-properties': [
          'error',
          ...missingHermesApis.map(property => ({
            object: 'Intl',
            property,
            message: 'Hermes does not implement it.',
          })),
        ],
      },
    },
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {files: ['dev/**', 'test/**'], env: {browser: true, node: true}},
  ],
};
