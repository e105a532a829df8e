import { afterEach, expect, it, vi } from 'vitest';

import { temporaryProject } from '@/tests/temporary-project';

import { fingerprintSources } from './fingerprint';

const FILES = { 'app/(tabs)/[id].tsx': 'a', 'lib/sum.ts': 'b', 'tailwind.config.ts': 'c' };

function fingerprintWith(changes) {
  const project = temporaryProject({ ...FILES, ...changes });
  const fingerprint = fingerprintSources(project.root);
  project.remove();
  return fingerprint;
}

afterEach(() => vi.unstubAllEnvs());

it.each([...Object.keys(FILES), 'components/ui/New.tsx', '.env.local'])(
  'changes with %s',
  (file) => {
    expect(fingerprintWith({ [file]: 'edited' })).not.toBe(fingerprintWith({}));
  }
);

it.each(['lib/sum.test.ts', 'README.md', 'dist/web/index.html'])('ignores %s', (file) => {
  expect(fingerprintWith({ [file]: 'edited' })).toBe(fingerprintWith({}));
});

it('changes with a setting that is built into the app', async () => {
  const before = fingerprintSources(process.cwd());
  vi.stubEnv('RATE_ADDRESS', 'https://example.com/rates.json');
  vi.resetModules();
  const reloaded = await import('./fingerprint');
  expect(reloaded.fingerprintSources(process.cwd())).not.toBe(before);
});
