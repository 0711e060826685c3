import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const EXCLUDE_DATABASES = `    do {
      var databases = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try databases.setResourceValues(values)
    } catch {
      NSLog("Could not exclude the database from backup: %@", error.localizedDescription)
    }`;

/**
 * Keeps expo-sqlite's directory out of iCloud and computer backups. iOS has no setting for this, only a flag
 * on the directory, so the app sets it at every launch, before any JavaScript can open a database.
 */
const withoutIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    // Throws, and so stops the build, if Expo's template ever loses the anchor.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATABASES,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'without-ios-backup',
      comment: '//',
    }).contents;
    return mod;
  });

export default withoutIosBackup;
