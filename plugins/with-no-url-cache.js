const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const NO_CACHE = '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)\n';

/** By default iOS writes requests to its disk cache, with the API keys in their headers. */
module.exports = function withNoUrlCache(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error('AppDelegate has no launch method to extend.');
    if (!contents.includes(NO_CACHE)) {
      mod.modResults.contents = contents.replace(LAUNCH, `$&${NO_CACHE}`);
    }
    return mod;
  });
};
