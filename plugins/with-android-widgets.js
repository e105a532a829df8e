const { withPlugins } = require('expo/config-plugins');

const WIDGETS = require('../lib/snapshot/android/widgets.json');

/** The shortest period that Android grants. */
const PERIOD_MILLISECONDS = 30 * 60 * 1000;

/** Before Android 12, launchers work out the number of cells from this length. */
const lengthOf = (cells) => `${70 * cells - 30}dp`;

module.exports = function withAndroidWidgets(config) {
  const widgets = Object.values(WIDGETS).map(({ columns, rows, ...names }) => ({
    ...names,
    minWidth: lengthOf(columns),
    minHeight: lengthOf(rows),
    targetCellWidth: columns,
    targetCellHeight: rows,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: PERIOD_MILLISECONDS,
  }));
  return withPlugins(config, [['react-native-android-widget', { widgets }]]);
};
