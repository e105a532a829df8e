import path from 'node:path';

import { buildSync } from 'esbuild';

import { PROJECT_ROOT } from '../paths';

/** One file with its libraries inside, so that the installed command needs no compiler. */
export function bundleCli(directory: string): void {
  buildSync({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: ['scripts/cli.ts'],
    outfile: path.join(directory, 'cli.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    logLevel: 'info',
  });
}
