import path from 'node:path';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { temporaryProject } from '@/tests/temporary-project';

import { serveWeb } from './serve-web';

const { root: directory, remove } = temporaryProject({
  'index.html': 'the page',
  'entry.js': 'the code',
});
let web;

beforeAll(async () => {
  web = await serveWeb(directory, 0);
});

afterAll(() => {
  web.server.close();
  remove();
});

it('listens on loopback alone', () => {
  expect(web.server.address().address).toBe('127.0.0.1');
});

it.each([
  ['/', 200, 'the page'],
  ['/sources/42?tab=1', 200, 'the page'],
  ['/entry.js', 200, 'the code'],
  ['/missing.js', 404, ''],
])('answers %s with %i', async (route, status, body) => {
  const reply = await fetch(web.url + route);
  expect([reply.status, await reply.text()]).toEqual([status, body]);
});

it('says what to do when the port is taken', async () => {
  await expect(serveWeb(directory, web.server.address().port)).rejects.toThrow(/in use.*PORT/);
});

it('says what to do when nothing is built', async () => {
  await expect(serveWeb(path.join(directory, 'none'), 0)).rejects.toThrow('npm run build');
});
