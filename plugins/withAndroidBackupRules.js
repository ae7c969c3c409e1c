const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** The signed-out History, which no server holds. Android skips a backup above 25 MB, so photos are omitted. */
const CLOUD_RULES = `
  <include domain="file" path="SQLite/local.db"/>
  <include domain="file" path="SQLite/local.db-wal"/>`;

/** Every database and photo. */
const DEVICE_TRANSFER_RULES = '<include domain="file" path="."/>';

const XML_RESOURCES = {
  // Android 11 and earlier.
  'backup_rules.xml': `<full-backup-content>${CLOUD_RULES}</full-backup-content>`,
  'data_extraction_rules.xml': `<data-extraction-rules>
    <cloud-backup>${CLOUD_RULES}</cloud-backup>
    <device-transfer>${DEVICE_TRANSFER_RULES}</device-transfer>
  </data-extraction-rules>`,
};

async function writeResources(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const [fileName, xml] of Object.entries(XML_RESOURCES)) {
    await writeFile(path.join(directory, fileName), xml);
  }
  return config;
}

function addManifestAttributes(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  return config;
}

/**
 * Replaces expo-secure-store's rules, which back up no file. The token (domain `sharedpref`) and the
 * installation id (domain `database`) are in no rule, so they never reach another phone.
 */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeResources]), addManifestAttributes);
};
