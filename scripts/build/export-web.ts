import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../paths';
import { expoExport } from './expo-export';
import { fingerprintSources } from './fingerprint';

const STAMP = '.fingerprint';

export function isWebCurrent(directory: string): boolean {
  const stamp = path.join(directory, STAMP);
  return existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprintSources(PROJECT_ROOT);
}

export function exportWeb(directory: string): void {
  // Taken first, so that an edit made during the export leaves the build stale.
  const fingerprint = fingerprintSources(PROJECT_ROOT);
  expoExport({
    platform: 'web',
    directory,
    // For the web alone: on a phone, tree shaking drops NativeWind's styles.
    env: { EXPO_UNSTABLE_TREE_SHAKING: '1', EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1' },
  });
  writeFileSync(path.join(directory, STAMP), fingerprint);
}
