const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { copyScanEngine } = require('./scripts/copyScanEngine');

module.exports = (projectRoot) => {
  copyScanEngine(projectRoot);
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('wasm');
  // On a phone a module runs when it is first used, not at launch. The web build is split into chunks for that.
  config.transformer.getTransformOptions = async (_entries, { platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform !== 'web' },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
