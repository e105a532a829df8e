const { require: requireTypeScript } = require('tsx/cjs/api');

const { PALETTES } = requireTypeScript('../lib/theme/tokens.ts', module.filename);

const APP_GROUPS = 'com.apple.security.application-groups';

/** The oldest systems that the Swift is written for. */
const MINIMUM = { iOS: '17.0', watchOS: '10.0' };

/** One name serves both devices, though each has a container of its own. */
function appGroupOf(config) {
  return `group.${config.ios.bundleIdentifier}`;
}

/** The theme as colour sets. A watch is always dark, and ignores a set's dark variant. */
function colorsFor(system) {
  const { light, dark } = PALETTES;
  const color = (name) =>
    system === 'watchOS' ? dark[name] : { light: light[name], dark: dark[name] };
  return {
    ...Object.fromEntries(Object.keys(light).map((name) => [name, color(name)])),
    $accent: color('chart'),
    $widgetBackground: color('card'),
  };
}

/** What each `expo-target.config.js` exports: its own settings over those that all targets share. */
function appleTarget(system, settings) {
  return (config) => ({
    displayName: config.name,
    deploymentTarget: MINIMUM[system],
    entitlements: { [APP_GROUPS]: [appGroupOf(config)] },
    colors: colorsFor(system),
    ...settings,
  });
}

module.exports = { APP_GROUPS, MINIMUM, appGroupOf, appleTarget };
