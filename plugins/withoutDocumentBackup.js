const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const LAUNCH_RETURN_STATEMENT = /return super\.application\(application, didFinishLaunchingWithOptions:/;
const EXCLUSION_SOURCE = `    do {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      var documentsUrl = URL.documentsDirectory
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Excluding Documents from backup failed: %@", error.localizedDescription)
    }`;

/**
 * Keeps the photos and signatures in the iOS Documents directory out of iCloud and computer backups. The flag can only
 * be set at run time, and expo-file-system has no call for it.
 */
module.exports = function withoutDocumentBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: LAUNCH_RETURN_STATEMENT,
      offset: 0,
      tag: 'waydesk-document-backup',
      comment: '//',
    }).contents;
    return modConfig;
  });
};
