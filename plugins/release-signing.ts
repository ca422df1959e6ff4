import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const RELEASE_SIGNING = `
android {
    signingConfigs {
        release {
            if (project.hasProperty('PATACA_UPLOAD_STORE_FILE')) {
                storeFile file(PATACA_UPLOAD_STORE_FILE)
                storePassword PATACA_UPLOAD_STORE_PASSWORD
                keyAlias PATACA_UPLOAD_KEY_ALIAS
                keyPassword PATACA_UPLOAD_KEY_PASSWORD
            }
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.release
        }
    }
}
`;

/** Expo's template signs a release with the debug key, which everyone has. Coming last, this overrides it. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(RELEASE_SIGNING)) gradle.modResults.contents += RELEASE_SIGNING;
    return gradle;
  });

export default withReleaseSigning;
