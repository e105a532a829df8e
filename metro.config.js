const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { trimLibraries } = require('./scripts/build/trim-libraries');

const config = getDefaultConfig(__dirname);

// The web build inlines the app's configuration, and Metro's cache would keep the old one.
config.cacheVersion = JSON.stringify(getConfig(__dirname, { skipPlugins: true }).exp.extra);

// A module runs when it is first used, so the figures are drawn before charts and forms load.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Development keeps the whole libraries, so that a newly used export needs no restart.
const trimmed = trimLibraries(__dirname);
config.resolver.resolveRequest = (context, name, platform) =>
  !context.dev && trimmed.has(name)
    ? { type: 'sourceFile', filePath: trimmed.get(name) }
    : context.resolveRequest(context, name, platform);

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
});
