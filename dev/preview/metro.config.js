const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const path = require('node:path');
const {blockList} = require('../../metro.blockList');
const {servePage} = require('./servePage');

function resolveRequest(context, moduleName, platform) {
  const webModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest({...context, preferNativePlatform: false}, webModuleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(path.resolve(__dirname, '../..')), {
  resolver: {
    blockList,
    platforms: ['web'],
    resolverMainFields: ['browser', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  transformer: {assetRegistryPath: 'react-native-web/dist/cjs/modules/AssetRegistry'},
  serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
  server: {
    enhanceMiddleware: metroMiddleware => (request, response, next) =>
      servePage(request, response).then(isServed => isServed || metroMiddleware(request, response, next), next),
  },
});
