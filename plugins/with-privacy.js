const { AndroidConfig } = require('expo/config-plugins');

const TRACKING_USAGE =
  'This lets ads be personalised, and lets usage events carry one random ID. Your earnings and keys are never included.';

/** Apple's required-reason APIs, as React Native, its storage and the widgets' app group use them. */
const API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
};

const SENT_TO_A_COLLECTOR = [
  'DeviceID',
  'ProductInteraction',
  'PurchaseHistory',
  'CrashData',
  'PerformanceData',
  'OtherDiagnosticData',
];

function privacyManifest(hasCollector) {
  return {
    // The ad slot is a placeholder, so nothing is joined with another company's data. iOS blocks a
    // listed domain for those who refuse tracking, so the collector never belongs in this list.
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
    NSPrivacyCollectedDataTypes: (hasCollector ? SENT_TO_A_COLLECTOR : []).map((type) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
      // With tracking allowed, events carry an id that lasts for the install.
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
    })),
  };
}

/** Declares to both stores what this build does. docs/privacy.md has the answers for their forms. */
module.exports = function withPrivacy(config) {
  config.ios = {
    ...config.ios,
    // Without this text, even reading the tracking status ends the app.
    infoPlist: { ...config.ios?.infoPlist, NSUserTrackingUsageDescription: TRACKING_USAGE },
    privacyManifests: privacyManifest(Boolean(config.extra?.analyticsAddress)),
  };
  // The tracking library's Google dependency brings it in, and nothing reads the advertising id.
  return AndroidConfig.Permissions.withBlockedPermissions(config, [
    'com.google.android.gms.permission.AD_ID',
  ]);
};
