import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { CATALOGUE } from '@/lib/analytics/catalogue';
import { hostsOf } from '@/lib/runtime/hosts';
import { PROVIDERS } from '@/lib/sources/registry';

const page = readFileSync('docs/privacy.md', 'utf8');
const codeIn = (text: string) => [...text.matchAll(/`([^`]+)`/g)].map(([, code]) => code);

/** The cells of each row of the table under a heading. */
function tableUnder(heading: string) {
  const [section] = page.split(`# ${heading}\n`)[1].split('\n#');
  const rows = section.split('\n').filter((line) => line.startsWith('|'));
  return rows.slice(2).map((row) => row.split('|').slice(1, -1));
}

/** What prebuild would write, with every plugin run. */
function nativeConfig(ANALYTICS_ADDRESS: string) {
  const args = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ANALYTICS_ADDRESS };
  return JSON.parse(execFileSync(process.execPath, args, { env, encoding: 'utf8', stdio: 'pipe' }));
}

test('the privacy page lists every event, property and value, and no other', () => {
  const kinds = Object.fromEntries(
    tableUnder('Values').map(([kind, values]) => [kind.trim(), codeIn(values)])
  );
  const listed = tableUnder('Events').map(([name, , props]) => [
    codeIn(name)[0],
    Object.fromEntries(
      [...props.matchAll(/`(\w+)` \(([^)]+)\)/g)].map(([, key, kindNames]) => [
        key,
        kindNames.split(', ').flatMap((kind) => kinds[kind] ?? codeIn(kind)),
      ])
    ),
  ]);
  const asText = JSON.stringify(CATALOGUE).replace(/(true|false)/g, '"$1"');
  expect(Object.fromEntries(listed)).toEqual(JSON.parse(asText));
});

test('the hosts shown are those that the build can call', () => {
  const hosts = (edges, collector = null) => hostsOf(edges, collector).map(({ host }) => host);
  const plain = hosts({ google: null, rateAddress: null });
  expect(plain).toHaveLength(4);
  expect(plain.join()).not.toContain('google');
  expect(
    hosts({ google: {}, rateAddress: 'https://rates.example/all.json' }, 'collector.example')
  ).toEqual([
    ...new Set(PROVIDERS.flatMap((it) => it.hosts)),
    'accounts.google.com',
    'rates.example',
    'collector.example',
  ]);
});

test('a default build declares no collection, and has no advertising id', () => {
  const { ios, _internal } = nativeConfig('');
  const { infoPlist } = _internal.modResults.ios;
  expect(infoPlist.NSUserTrackingUsageDescription).toMatch(/earnings and keys are never included/);
  expect(ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
  expect(ios.privacyManifests.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
    NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
  });
  const permissions = _internal.modResults.android.manifest.manifest['uses-permission'];
  expect(permissions.filter(({ $ }) => $['android:name'].endsWith('AD_ID'))).toMatchObject([
    { $: { 'tools:node': 'remove' } },
  ]);
}, 120_000);

test('a build with a collector declares what the privacy page says, and still no tracking', () => {
  const { privacyManifests } = nativeConfig('https://collector.example').ios;
  expect(privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
  });
  expect(privacyManifests.NSPrivacyCollectedDataTypes).toMatchObject(
    tableUnder('Data types with a collector').map(([, type]) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${codeIn(type)[0]}`,
      NSPrivacyCollectedDataTypeTracking: false,
    }))
  );
}, 120_000);
