const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// expo-sqlite stores databases in Documents/SQLite. Caches is not backed up, but iOS purges it.
// The flag is set at every launch, because some file operations reset it.
const SWIFT_SOURCE = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on Documents/SQLite failed: %@", error.localizedDescription)
    }`;

/** Excludes the database directory from iCloud backup before React Native starts. */
module.exports = function withICloudBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    // mergeContents throws if the anchor is missing, so a template change fails the prebuild.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'goldpin-icloud-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
