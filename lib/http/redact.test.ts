import { expect, it } from 'vitest';

import { quoteSafely } from './redact';

const KEY = 'live_sk_0123456789abcdefghij';

it.each([
  ['a whole key', `Bad key '${KEY}'`, "Bad key '[hidden]'"],
  ['its start', `Bad key ${KEY.slice(0, 14)}...`, 'Bad key [hidden]...'],
  ['its end', `Bad key ***${KEY.slice(-12)}`, 'Bad key ***[hidden]'],
  ['one that the cut would split', `${'x'.repeat(290)} ${KEY}`, `${'x'.repeat(290)} [hidden]`],
])('hides %s', (_what, words, safe) => {
  expect(quoteSafely(words, [KEY])).toBe(safe);
});

it('hides a very short key only where it stands alone', () => {
  expect(quoteSafely('Bad key a, said the gateway', ['a'])).toBe(
    'Bad key [hidden], said the gateway'
  );
});

it('gives one short line', () => {
  expect(quoteSafely(` one\n\ttwo ${'x'.repeat(10_000)}`, [])).toMatch(/^one two x{292}…$/);
});
