import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';

import { readOptions } from '@/scripts/probe/options';

const folder = mkdtempSync(join(tmpdir(), 'probe-'));
const read = (...args: string[]) => readOptions(['storefront', ...args]);

function readRates(content: string) {
  writeFileSync(join(folder, 'rates.json'), content);
  return read('--rates', join(folder, 'rates.json')).rates;
}

beforeEach(() => void vi.stubEnv('SOURCE_SECRET', 'key').stubEnv('TZ', 'Asia/Seoul'));
afterEach(() => vi.unstubAllEnvs());
afterAll(() => rmSync(folder, { recursive: true }));

test.each(['krGateway', 'kr-gateway', 'KR_GATEWAY'])('%s names a type', (name) => {
  expect(readOptions([name]).type).toBe('krGateway');
});

test.each([
  '2024-01-13T15:00Z',
  '2024-01-13t15:00:00.000000z',
  '2024-01-14T00:00:00+09:00',
  '2024-01-13T10:00-05',
  '2024-01-13 20:45:00+0545',
  '20240113T150000Z',
  '2024-W02-6T15:00Z',
  '2024-01-14T00:00',
  '2024-01-14',
])('in Seoul, --now %s is midnight', (text) => {
  expect(read('--now', text).now).toBe(Date.UTC(2024, 0, 13, 15));
});

test.each([
  '2024-01-14T00:00+9',
  '2024-01-14T00:00+25:00',
  '2024-01-14T00:00+09:00[Asia/Seoul]',
  '2024-02-30T00:00Z',
  '13/01/2024',
  '1705181400',
  '20',
])('--now %s is refused, not guessed at', (text) => {
  expect(() => read('--now', text)).toThrow('--now: give an instant');
});

test.each([':Asia/Seoul', 'asia/seoul', 'Asia/Seoul '])('TZ=%j is Seoul', (name) => {
  vi.stubEnv('TZ', name);
  expect(read('--now', '2024-01-14')).toMatchObject({
    timeZone: 'Asia/Seoul',
    now: Date.UTC(2024, 0, 13, 15),
  });
});

test.each(['Seoul', 'UTC+9', '+9'])('TZ=%s is refused, not taken for UTC', (name) => {
  vi.stubEnv('TZ', name);
  expect(() => read()).toThrow('TZ: give a zone');
});

test.each([
  ['--origin', 'https://example.com', 'loopback'],
  ['--origin', 'http://127.0.0.1.example.com', 'loopback'],
  ['--origin', 'http://localhost@example.com', 'loopback'],
  ['--currency', '£', 'ISO 4217'],
  ['--rates', join(folder, 'absent.json'), 'missing'],
  ['--acount', '1', '--acount'],
])('%s %s is refused', (option, value, words) => expect(() => read(option, value)).toThrow(words));

test('a missing key is named', () => {
  vi.stubEnv('SOURCE_SECRET', ' \n');
  expect(() => read()).toThrow('SOURCE_SECRET');
});

test('a rate file saved on Windows is read', () => {
  const table = { base: 'USD', rates: { '2027-01-01': { EUR: '0.8' } } };
  expect(readRates(`\uFEFF${JSON.stringify(table, null, 2).replace(/\n/g, '\r\n')}`)).toEqual(
    table
  );
});

test.each([
  ['{"2027-01-01":{"EUR":"0,8"}}', 'rates.2027-01-01.EUR: not a decimal above zero'],
  ['{"2027-01-01":{"EUR":0.8}}', 'rates.2027-01-01.EUR: not a decimal in quotes'],
  ['{"2027-01-01":{"eur":"0.8"}}', 'rates.2027-01-01.eur: not a code like USD'],
  ['{"01/02/2027":{}}', 'rates.01/02/2027: not a date like'],
])('the rates %s are refused by place and cause', (rates, words) => {
  expect(() => readRates(`{"base":"USD","rates":${rates}}`)).toThrow(words);
});
