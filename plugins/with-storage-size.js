const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Twenty sources at the 1.9 MB limit of a record, with room for SQLite to rewrite them.
const MEGABYTES = 64;

/** Android's AsyncStorage stops at 6 MB unless it is told otherwise. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (mod) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', String(MEGABYTES));
    return mod;
  });
};
