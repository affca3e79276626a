const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const withAndroidBackupRules = require('./withAndroidBackupRules');

/** The default is 6 MB, and an import holds the old and the new records at the same time. */
const DATABASE_SIZE_MEGABYTES = '200';

/**
 * Raises the size limit of AsyncStorage's database, and sets the device backup rules.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidStorage(config) {
  return withGradleProperties(withAndroidBackupRules(config), (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MEGABYTES,
    );
    return gradleConfig;
  });
};
