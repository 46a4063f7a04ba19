const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android caps AsyncStorage at 6 MB, and ten years of daily practice take some 30 MB.
// This is a ceiling: the database takes only the room that it needs.
const LIMIT_MB = 512;

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(LIMIT_MB),
    );
    return gradle;
  });
