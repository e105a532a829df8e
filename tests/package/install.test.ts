import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { fakeLemonSqueezy, order } from '../fakes/lemon-squeezy';
import { probe } from '../probe-process';
import { serveOnLoopback } from '../support/loopback';

const run = promisify(execFile);
const folder = mkdtempSync(path.join(tmpdir(), 'creator-revenue-install-'));
const command = path.join(folder, 'node_modules/.bin/creator-revenue');

async function tarball() {
  const { stdout } = await run('npm', ['pack', '--pack-destination', folder], { maxBuffer: 1e8 });
  return path.join(folder, stdout.trim().split('\n').pop());
}

beforeAll(async () => {
  // FROM_GIT=1 installs the last commit by its address instead, which builds it once more.
  const source = process.env.FROM_GIT ? `git+file://${process.cwd()}` : await tarball();
  writeFileSync(path.join(folder, 'package.json'), '{"private":true}');
  // The variables of the npm that runs this test would point the install back at the checkout.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^npm_(?!config_registry)/.test(name))
  );
  await run('npm', ['install', '--no-audit', '--no-fund', source], {
    cwd: folder,
    env,
    maxBuffer: 1e8,
  });
});

afterAll(() => rmSync(folder, { recursive: true }));

test('the installed command serves the app, on any of its routes', async () => {
  const server = spawn(command, {
    cwd: folder,
    env: { ...process.env, PORT: '0', WEB_DIR: undefined },
  });
  onTestFinished(() => void server.kill());
  const [address] = String((await once(server.stdout, 'data'))[0]).match(/http:\S+/);
  const page = await (await fetch(`${address}/settings`)).text();
  const [, script] = page.match(/<script src="([^"]+)"/);
  expect(await (await fetch(address + script)).text()).toContain('No sources yet');
});

test('the installed command totals a store', async () => {
  const orders = [order('2027-01-06T08:00:00Z', 1999), order('2027-01-02T08:00:00Z', 500)];
  const store = await serveOnLoopback(fakeLemonSqueezy([{ id: '7', key: 'the-key', orders }]));
  onTestFinished(store.close);
  const options = ['--account', '7', '--currency', 'USD', '--now', '2027-01-06T12:00:00Z'];
  const { stdout } = await probe(
    ['storefront', ...options, '--origin', store.origin, '--json'],
    { SOURCE_SECRET: 'the-key' },
    [command, 'probe']
  );
  expect(JSON.parse(stdout)).toMatchObject({ todayMinor: 1999, monthMinor: 2499 });
});
