import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** From Android 12 on, `allowBackup: false` no longer stops a transfer to a new phone. The rules are in modules/app-setup. */
const withNoDataExtraction: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:dataExtractionRules'] = '@xml/no_data_extraction';
    return manifest;
  });

export default withNoDataExtraction;
