const path = require('node:path');

const PRESET = 'module:@react-native/babel-preset';

function isAppSource(filePath = '') {
  return filePath.startsWith(path.join(__dirname, 'src')) && !/\.test\.tsx?$/.test(filePath);
}

module.exports = {
  presets: [PRESET],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // Like Metro's inline requires, this evaluates an import at its first use, so that a Jest
      // test loads only the screens and libraries that it reaches.
      test: isAppSource,
      env: { test: { presets: [[PRESET, { lazyImportExportTransform: () => true }]] } },
    },
  ],
};
