const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()\n';

const EXCLUSION_CODE = `    var storageUrl = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("mmkv", isDirectory: true)
    var storageValues = URLResourceValues()
    storageValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: storageUrl, withIntermediateDirectories: true)
    try? storageUrl.setResourceValues(storageValues)

`;

/** Keeps MMKV's directory out of iOS backups, from which deleting the account could not erase it. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    const appDelegate = appDelegateConfig.modResults;
    if (!appDelegate.contents.includes(ANCHOR)) {
      throw new Error(`AppDelegate.swift has no line "${ANCHOR.trim()}" to insert code before.`);
    }
    if (!appDelegate.contents.includes(EXCLUSION_CODE)) {
      appDelegate.contents = appDelegate.contents.replace(ANCHOR, EXCLUSION_CODE + ANCHOR);
    }
    return appDelegateConfig;
  });
};
