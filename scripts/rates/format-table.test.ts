import { expect, it } from 'vitest';

import { formatTable } from './format-table';

it('writes one day to a line in order, taking the later of two copies', () => {
  const text = formatTable([
    { date: '2026-09-29', rates: { EUR: '0.87' } },
    { date: '2026-09-28', rates: { EUR: '0.86' } },
    { date: '2026-09-29', rates: { EUR: '0.88' } },
  ]);
  expect(text.split('\n')).toEqual([
    '{"base":"USD","rates":{',
    '"2026-09-28":{"EUR":"0.86"},',
    '"2026-09-29":{"EUR":"0.88"}',
    '}}',
    '',
  ]);
});

it('refuses to write an empty table', () => {
  expect(() => formatTable([])).toThrow('No daily rates');
});
