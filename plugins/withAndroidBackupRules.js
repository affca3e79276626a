const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

// An include rule would drop everything else, so there are only exclude rules.
const PHOTO_EXCLUSION = { exclude: [{ $: { domain: 'file', path: 'photos' } }] };

/** The rule files, by their path under `res/`. */
const RULE_FILES = {
  // Android 7 to 11 have one set of rules for cloud backup and for phone-to-phone transfer.
  'xml/backup_rules.xml': { 'full-backup-content': PHOTO_EXCLUSION },
  // Android 12 and later transfer everything, because there is no device-transfer section.
  'xml/data_extraction_rules.xml': {
    'data-extraction-rules': { 'cloud-backup': [PHOTO_EXCLUSION] },
  },
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res',
      );
      for (const [filePath, xml] of Object.entries(RULE_FILES)) {
        await XML.writeXMLAsync({ path: path.join(resourceDirectory, filePath), xml });
      }
      return modConfig;
    },
  ]);
}

/**
 * Keeps the photos out of Android's cloud backup, which uploads nothing at all above 25 MB.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(withRuleFiles(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });
};
