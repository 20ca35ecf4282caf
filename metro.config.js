const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');
const {blockList} = require('./metro.blockList');

module.exports = withNativeWind(mergeConfig(getDefaultConfig(__dirname), {resolver: {blockList}}), {
  input: './global.css',
  inlineRem: 16,
});
