import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const RESOURCE = 'xml/data_extraction_rules';

/** Each domain is copied on its own, so excluding the root alone is not enough. */
const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
  $: { domain, path: '.' },
}));

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/${RESOURCE}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } } },
      });
      return mod;
    },
  ]);

/** Since Android 12, `allowBackup: false` no longer stops a transfer to a new device. These rules do. */
const withoutAndroidTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@${RESOURCE}`;
    return mod;
  });

export default withoutAndroidTransfer;
