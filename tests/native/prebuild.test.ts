import { afterAll, describe, expect, test } from 'vitest';

import config from '@/app.config';
import WIDGETS from '@/lib/snapshot/android/widgets.json';
import { PALETTES } from '@/lib/theme/tokens';

import { prebuild } from './prebuild';

// Not the default, so that a name written out anywhere fails.
const APP_ID = 'org.example.earnings';
const GROUP = `group.${APP_ID}`;
const TEAM = 'ABCDE12345';

const project = await prebuild({ APP_ID, APPLE_TEAM_ID: TEAM });
afterAll(project.remove);

const { CreatorRevenue: app, RevenueWatch: watch } = project.targets;

const TARGETS = [
  ['RevenueWidgets', 'widget', '.widgets', 'IPHONEOS', '17.0'],
  ['RevenueWatch', 'watch', '.watchkitapp', 'WATCHOS', '10.0'],
  ['RevenueComplication', 'watch-widget', '.watchkitapp.complication', 'WATCHOS', '10.0'],
];

function expectTeamAndGroup(target) {
  expect(target.setting('DEVELOPMENT_TEAM')).toBe(TEAM);
  expect(target.entitlements['com.apple.security.application-groups']).toEqual([GROUP]);
  expect(target.info.AppGroup).toBe(GROUP);
}

describe.each(TARGETS)('%s', (name, folder, idSuffix, system, minimum) => {
  const target = project.targets[name];

  test('has its id, the team and the app group, and no data protection', () => {
    expect(target.setting('PRODUCT_BUNDLE_IDENTIFIER')).toBe(APP_ID + idSuffix);
    expectTeamAndGroup(target);
    expect(Object.keys(target.entitlements)).toHaveLength(1);
  });

  test("has its minimum system, and the app's version and build number", () => {
    expect(target.setting(`${system}_DEPLOYMENT_TARGET`)).toBe(minimum);
    expect(target.setting('MARKETING_VERSION').replaceAll('"', '')).toBe(config.version);
    expect(target.setting('CURRENT_PROJECT_VERSION')).toBe(app.info.CFBundleVersion);
  });

  test('compiles its own Swift and the shared Swift, with one entry point', () => {
    const sources = target.files.filter((file) => file.endsWith('.swift'));
    expect(sources).toHaveLength(project.find(`targets/{${folder},_shared}/**/*.swift`).length);
    expect(sources.filter((it) => project.read(`targets/${it}`).includes('@main'))).toHaveLength(1);
  });

  test('has a privacy manifest that declares no tracking', () => {
    const manifest = `${folder}/PrivacyInfo.xcprivacy`;
    expect(target.files).toContain(manifest);
    expect(project.readPlist(`targets/${manifest}`).NSPrivacyTracking).toBe(false);
  });

  test("has the theme's colours, and on a watch only the dark ones", () => {
    const schemes = system === 'WATCHOS' ? ['dark'] : ['light', 'dark'];
    const hexOf = (part: number) => (256 + Math.round(part * 255)).toString(16).slice(1);
    for (const token of Object.keys(PALETTES.light)) {
      const file = `targets/${folder}/Assets.xcassets/${token}.colorset/Contents.json`;
      const colors = JSON.parse(project.read(file)).colors.map(({ color }) => {
        const { red, green, blue } = color.components;
        return `${color['color-space']} #${[red, green, blue].map(hexOf).join('')}`;
      });
      expect(colors).toEqual(schemes.map((scheme) => `srgb ${PALETTES[scheme][token]}`));
    }
  });
});

describe('the iPhone app', () => {
  test('has the team, the app group and the same minimum as its widgets', () => {
    expectTeamAndGroup(app);
    expect(app.setting('IPHONEOS_DEPLOYMENT_TARGET')).toBe('17.0');
    const pods = JSON.parse(project.read('ios/Podfile.properties.json'));
    expect(pods['ios.deploymentTarget']).toBe('17.0');
  });

  test('embeds the widgets and the watch app, which embeds the complication', () => {
    expect(app.embeds).toEqual({
      'Embed Foundation Extensions': ['RevenueWidgets.appex'],
      'Embed Watch Content': ['RevenueWatch.app'],
    });
    expect(watch.embeds).toEqual({ 'Embed Foundation Extensions': ['RevenueComplication.appex'] });
    expect(watch.setting('INFOPLIST_KEY_WKCompanionAppBundleIdentifier')).toBe(APP_ID);
  });

  test('gives the watch app an icon', () => {
    expect(watch.setting('ASSETCATALOG_COMPILER_APPICON_NAME')).toBe('AppIcon');
    const icons = 'watch/Assets.xcassets/AppIcon.appiconset';
    const [image] = JSON.parse(project.read(`targets/${icons}/Contents.json`)).images;
    expect(image.platform).toBe('watchos');
    expect(watch.files).toContain(`${icons}/${image.filename}`);
  });

  test('answers the link that a widget opens', () => {
    const [, scheme] = project.read('targets/widget/RevenueWidget.swift').match(/"([\w-]+):\/\//);
    expect(app.info.CFBundleURLTypes.flatMap((it) => it.CFBundleURLSchemes)).toContain(scheme);
  });

  test('uses the scene life cycle, and may sync in the background', () => {
    expect(app.info.UIApplicationSceneManifest).toBeDefined();
    expect(app.info.UIBackgroundModes).toContain('processing');
    expect(app.info.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
  });

  test('turns the URL cache off as it launches', () => {
    expect(project.read('ios/CreatorRevenue/AppDelegate.swift')).toMatch(
      /didFinishLaunching[^{]*\{\s*URLCache.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0\)/
    );
  });

  test('links both local modules, and starts the watch link at launch', async () => {
    const linked = await project.linkedModules('apple');
    expect(linked['store-billing'].modules).toMatchObject([{ class: 'StoreBillingModule' }]);
    expect(linked['snapshot-link']).toMatchObject({
      modules: [{ class: 'SnapshotLinkModule' }],
      appDelegateSubscribers: ['SnapshotLinkSubscriber'],
    });
  });
});

describe('the Android app', () => {
  const manifest = project.read('android/app/src/main/AndroidManifest.xml');

  test('links the billing module, and not the watch link', async () => {
    const linked = await project.linkedModules('android');
    expect(JSON.stringify(linked['store-billing'])).toContain('storebilling.StoreBillingModule');
    expect(linked).not.toHaveProperty('snapshot-link');
  });

  test('has room for twenty full sources', () => {
    expect(project.read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });

  test('has a receiver for each of the three widgets', () => {
    const receivers = [...manifest.matchAll(/<receiver android:name="\.widget\.(\w+)"/g)];
    expect(receivers).toHaveLength(3);
    expect(receivers.map(([, name]) => name)).toEqual(Object.values(WIDGETS).map((it) => it.name));
  });

  // A library's own manifest can add the permission, so it must be removed and not just absent.
  test('refuses the advertising id', () => {
    expect(manifest.match(/<uses-permission[^>]*AD_ID[^>]*>/g)).toEqual([
      expect.stringContaining('tools:node="remove"'),
    ]);
  });
});
