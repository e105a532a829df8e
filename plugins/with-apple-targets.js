const fs = require('node:fs');
const path = require('node:path');

const withTargets = require('@bacons/apple-targets/app.plugin');
const plist = require('@expo/plist').default;
const { withFinalizedMod } = require('expo/config-plugins');
const { globSync } = require('tinyglobby');

const { APP_GROUPS, MINIMUM, appGroupOf } = require('./apple-target');

// The targets read one file and send nothing. They use no API that needs a declared reason.
const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: [],
};

function rewrite(file, change) {
  fs.writeFileSync(file, change(fs.readFileSync(file, 'utf8')));
}

function finishTarget(folder, info) {
  fs.writeFileSync(path.join(folder, 'PrivacyInfo.xcprivacy'), plist.build(PRIVACY_MANIFEST));
  rewrite(path.join(folder, 'Info.plist'), (text) =>
    plist.build({ ...plist.parse(text), ...info })
  );
  // The library labels sRGB values as Display P3, which would make them brighter than the app's.
  for (const file of globSync('**/*.colorset/Contents.json', { cwd: folder, absolute: true })) {
    rewrite(file, (text) => text.replaceAll('display-p3', 'srgb'));
  }
}

/** Adds the watch app, its complication and the widgets, which share an app group with the app. */
module.exports = function withAppleTargets(config) {
  const group = appGroupOf(config);
  // Swift reads the group's name from here, so that it follows APP_ID.
  const info = { AppGroup: group };
  config.ios = {
    ...config.ios,
    deploymentTarget: MINIMUM.iOS,
    entitlements: { ...config.ios.entitlements, [APP_GROUPS]: [group] },
    infoPlist: { ...config.ios.infoPlist, ...info },
  };
  return withFinalizedMod(withTargets(config), [
    'ios',
    (mod) => {
      const where = { cwd: mod.modRequest.projectRoot, absolute: true };
      for (const file of globSync('targets/*/expo-target.config.js', where)) {
        finishTarget(path.dirname(file), info);
      }
      return mod;
    },
  ]);
};
