const { appleTarget } = require('../../plugins/apple-target');

module.exports = appleTarget('iOS', {
  type: 'widget',
  name: 'RevenueWidgets',
  bundleIdentifier: '.widgets',
});
