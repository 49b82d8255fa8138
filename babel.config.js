const {version: babelRuntimeVersion} = require('@babel/runtime/package.json');

module.exports = {
  // Without the version, Babel copies its newer helpers into every module instead of importing them.
  presets: [['module:@react-native/babel-preset', {enableBabelRuntime: babelRuntimeVersion}]],
  // zod uses `export * as`. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
