const fs = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

// AsyncStorage stops at 6 MB unless told otherwise. This holds the largest backup twice over, as restoring needs.
const withRoomForBooks = (config) =>
  withGradleProperties(config, (project) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(project.modResults, 'AsyncStorage_db_size_in_MB', '600');
    return project;
  });

// The phone's own backup takes the books, and leaves the tokens.
const withBackupRules = (config) =>
  withAndroidManifest(config, (project) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return project;
  });

const withResources = (config) =>
  withDangerousMod(config, [
    'android',
    (project) => {
      fs.cpSync(
        path.join(__dirname, 'android-res'),
        path.join(project.modRequest.platformProjectRoot, 'app/src/main/res'),
        { recursive: true },
      );
      return project;
    },
  ]);

module.exports = (config) => withPlugins(config, [withRoomForBooks, withBackupRules, withResources]);
