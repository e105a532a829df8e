const { appleTarget } = require('../../plugins/apple-target');

module.exports = appleTarget('watchOS', {
  type: 'watch',
  name: 'RevenueWatch',
  bundleIdentifier: '.watchkitapp',
  icon: '../../assets/icon.png',
  frameworks: ['SwiftUI', 'WatchConnectivity', 'WidgetKit'],
});
