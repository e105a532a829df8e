import { expect, test } from 'vitest';

import { providerOf } from '@/lib/sources/registry';

import { problemWith, tidyDraft } from './draft';
import { draftSchema } from './draft-schema';

const store = providerOf('storefront');
const KEY = 'eyJ0eXAi.eyJhdWQi-_9.c2ln';
const VALID = { secret: KEY, accountRef: '51385', label: '' };

const tidy = (field, text) => tidyDraft(store, { ...VALID, [field]: text });
const problem = (field, text) => problemWith(store, field, tidy(field, text));

test.each([
  `  ${KEY}\r\n`,
  `${KEY.slice(0, 9)}\n${KEY.slice(9)}`,
  `\uFEFF${KEY}\u200b\u00a0`,
  `“${KEY}”`,
  `Bearer ${KEY}`,
  `"Authorization: Bearer ${KEY}"`,
])('the key pasted as %j', (text) => expect(tidy('secret', text).secret).toBe(KEY));

test.each(['#51385', ' # 51385\n', 'Store ID: 51385', '５１３８５', '051385', '51 385'])(
  'the store ID typed as %j',
  (text) => expect(tidy('accountRef', text).accountRef).toBe('51385')
);

test.each([
  ['secret', ' \n', 'Enter your API key.'],
  ['secret', 'eyJ0…c2ln', 'shortened or masked'],
  ['secret', '••••••c2ln', 'shortened or masked'],
  ['secret', 'k'.repeat(1801), 'too long'],
  ['accountRef', '', 'Enter your store ID.'],
  ['accountRef', 'my-store', 'a number like 12345'],
  ['label', 'x'.repeat(41), 'This has 41.'],
  ['label', `e${'\u0489'.repeat(500)}`, 'at most 40'],
])('a bad %s has a message: %#', (field, text, words) => {
  expect(problem(field, text)).toContain(words);
});

test.each(['x', '가', 'e\u0301', '💰', '❤️', '👍🏽', '🇰🇷', '👨‍👩‍👧‍👦', '1️⃣'])(
  'a label holds 40 of %s and no more',
  (character) => {
    expect(problem('label', character.repeat(40))).toBeNull();
    expect(problem('label', character.repeat(41))).toContain('This has 41.');
  }
);

test('a label is one line, and one with nothing to see is none', () => {
  expect(tidy('label', ' Icon\n\tpacks\u0000<b> ').label).toBe('Icon packs <b>');
  expect(tidy('label', '\u200b \u200e').label).toBe('');
});

test('the form takes an empty key only where one is saved', () => {
  const draft = { ...VALID, secret: '' };
  expect(draftSchema(store, true).isValidSync(draft)).toBe(true);
  expect(() => draftSchema(store, false).validateSync(draft)).toThrow('Enter your API key.');
});
