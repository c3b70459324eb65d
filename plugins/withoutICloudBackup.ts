import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const EXCLUDE_DATABASE_FOLDER = `    do {
      var folder = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try folder.setResourceValues(values)
    } catch {
      NSLog("Could not exclude the rides from backups: %@", error.localizedDescription)
    }`;

/** Marks expo-sqlite's folder at every launch, since no Expo library offers that. AsyncStorage marks its own. */
const withoutICloudBackup: ConfigPlugin = (config) => {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATABASE_FOLDER,
      tag: 'rollspur-no-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
};

export default withoutICloudBackup;
