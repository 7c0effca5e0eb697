const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Without the runtime's version, Babel copies its newer helpers into hundreds of modules.
    ['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }],
    'nativewind/babel',
  ],
};
