const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_ANCHOR = '    let delegate = ReactNativeDelegate()';
const EXCLUSION_CODE = `    for directoryName in ["SQLite", "tiles"] {
      var directoryUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(directoryName, isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: directoryUrl, withIntermediateDirectories: true)
      try? directoryUrl.setResourceValues(resourceValues)
    }

`;

/** Keeps the databases and tiles out of iCloud backups; no Expo module can set this attribute. */
module.exports = function withIosBackupExclusion(config) {
    return withAppDelegate(config, (modConfig) => {
        const { contents } = modConfig.modResults;
        if (!contents.includes(LAUNCH_ANCHOR)) {
            throw new Error(
                `AppDelegate.swift does not contain the anchor "${LAUNCH_ANCHOR.trim()}"`,
            );
        }
        if (!contents.includes(EXCLUSION_CODE)) {
            modConfig.modResults.contents = contents.replace(
                LAUNCH_ANCHOR,
                EXCLUSION_CODE + LAUNCH_ANCHOR,
            );
        }
        return modConfig;
    });
};
