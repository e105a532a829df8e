import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { globSync } from 'tinyglobby';

import config from '@/app.config';

const SOURCES = [
  '{app,assets,components,hooks,lib,modules,plugins,public,stores,scripts/build}/**',
  '{app,babel,metro,tailwind}.config.*',
  '{index.ts,global.css,package.json,package-lock.json,tsconfig.json,.env*}',
];

const NOT_SOURCES = ['**/*.test.*', 'modules/*/{ios,android}/**'];

/** A hash of all that the web build is made from. Contents, since git resets file times. */
export function fingerprintSources(root: string): string {
  const hash = createHash('sha256');
  for (const file of globSync(SOURCES, { cwd: root, ignore: NOT_SOURCES }).sort()) {
    hash.update(`${file}\0`).update(readFileSync(path.join(root, file)));
  }
  // The configuration is written into the bundle, and comes from the environment.
  return hash.update(JSON.stringify(config)).digest('hex');
}
