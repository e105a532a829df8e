import path from 'node:path';
import { parseArgs } from 'node:util';

import { PROJECT_ROOT, WEB_DIR } from '../paths';
import { runCommand } from '../run-command';
import { bundleCli } from './bundle-cli';
import { exportNative } from './export-native';
import { exportWeb, isWebCurrent } from './export-web';

const USAGE = `Usage: npm run build -- [web] [ios] [android] [cli] [--out DIR] [--if-stale]
  --out DIR    Build one target there. An export empties the folder first
  --if-stale   Skip the web build if its sources have not changed`;

interface Target {
  readonly directory: string;
  readonly build: (directory: string) => void;
  readonly isCurrent?: (directory: string) => boolean;
}

const DIST = path.join(PROJECT_ROOT, 'dist');

// One at a time: NativeWind blanks its compiled native styles whenever an export starts.
const TARGETS = new Map<string, Target>([
  ['web', { directory: WEB_DIR, build: exportWeb, isCurrent: isWebCurrent }],
  ['ios', { directory: path.join(DIST, 'ios'), build: (to) => exportNative('ios', to) }],
  [
    'android',
    { directory: path.join(DIST, 'android'), build: (to) => exportNative('android', to) },
  ],
  ['cli', { directory: DIST, build: bundleCli }],
]);

function targetNamed(name: string): Target {
  const target = TARGETS.get(name);
  if (!target) throw new Error(`Unknown target: ${name}\n${USAGE}`);
  return target;
}

runCommand(async (args) => {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { out: { type: 'string' }, 'if-stale': { type: 'boolean' } },
  });
  const targets = positionals.length > 0 ? positionals.map(targetNamed) : [...TARGETS.values()];
  if (values.out && targets.length > 1) throw new Error(`--out takes one target.\n${USAGE}`);

  for (const target of targets) {
    const directory = path.resolve(values.out || target.directory);
    if (!(values['if-stale'] && target.isCurrent?.(directory))) target.build(directory);
  }
});
