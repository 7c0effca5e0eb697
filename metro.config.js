const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // NativeWind defaults to 14 on a phone; the spacing scale assumes 16.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
