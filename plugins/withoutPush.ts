import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';

const FIREBASE_SWITCHES = ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'];

/**
 * Notifications are local only, but expo-notifications links Firebase, and it and expo-widgets add Apple's push
 * entitlement. List this plugin before them: the first one listed edits last.
 */
const withoutPush: ConfigPlugin = (config) => {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of FIREBASE_SWITCHES) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    return mod;
  });
};

export default withoutPush;
