const { appleTarget } = require('../../plugins/apple-target');

// This folder's name must sort after the watch app's, or it is embedded in the phone app.
module.exports = appleTarget('watchOS', {
  type: 'watch-widget',
  name: 'RevenueComplication',
  bundleIdentifier: '.watchkitapp.complication',
});
