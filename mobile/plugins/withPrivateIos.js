const { CodeGenerator, withAppDelegate, withEntitlementsPlist } = require('expo/config-plugins');

const EXCLUDE_DOCUMENTS = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

/** Drafts' photos live in the documents folder, which iOS backs up unless it is told not to. */
const withoutDocumentBackups = (config) =>
  withAppDelegate(config, (project) => {
    project.modResults.contents = CodeGenerator.mergeContents({
      src: project.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'no-document-backups',
      comment: '//',
    }).contents;
    return project;
  });

/** Notifications are local, so the app does not ask for Apple's push service. */
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });

module.exports = (config) => withoutRemotePush(withoutDocumentBackups(config));
