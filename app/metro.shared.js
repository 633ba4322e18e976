const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { copyScanEngine } = require('./scripts/copyScanEngine');

module.exports = (projectRoot) => {
  copyScanEngine(projectRoot);
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('wasm');
  // A module runs when it is first used, not at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
