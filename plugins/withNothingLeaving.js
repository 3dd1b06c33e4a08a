const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Only for release: a development build needs the network to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="."/>`)
  .join('\n    ');

// From Android 12, allowBackup="false" no longer stops device-to-device transfer.
const EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
    ${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
    ${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

const FILES = {
  'app/src/release/AndroidManifest.xml': RELEASE_MANIFEST,
  'app/src/main/res/xml/data_extraction_rules.xml': EXTRACTION_RULES,
};

function writeFiles(config) {
  for (const [name, content] of Object.entries(FILES)) {
    const path = join(config.modRequest.platformProjectRoot, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
  }
  return config;
}

function pointAtRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** Takes the network from Android release builds, and keeps their data out of every transfer. */
module.exports = function withNothingLeaving(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeFiles]), pointAtRules);
};
