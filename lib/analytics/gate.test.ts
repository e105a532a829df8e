import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { CONSENT_LOADING } from '@/lib/consent/consent-state';
import { Fault } from '@/lib/faults/fault';
import { holds } from '@/tests/support/property';

import { createAnonymousId } from './anonymous-id';
import { countBucket, durationBucket } from './buckets';
import { CATALOGUE } from './catalogue';
import { errorClassOf } from './error-class';
import { createGate } from './gate';
import { screenNameOf } from './screen-name';

function openGate(stage = 'ready') {
  const newId = () => 'id';
  const state = { now: 1, consent: { ...CONSENT_LOADING, stage }, passed: [] };
  const gate = createGate({
    clock: { now: () => state.now },
    newId,
    anonymousId: createAnonymousId(newId),
    consent: () => state.consent,
    pass: (event) => state.passed.push(event),
  });
  return Object.assign(state, gate);
}

test('amounts and free text are dropped, and listed values stay', () => {
  const { track, passed } = openGate();
  track('source.refused', { type: 'storefront', reason: 'Bad key sk_1', amountMinor: 1999 });
  for (const name of ['Sold 19.99', 'constructor', '__proto__']) track(name, {});
  track('samples.added', { toJSON: () => 'sk_1' });
  expect(passed.map(({ name, props }) => [name, props])).toEqual([
    ['source.refused', { type: 'storefront' }],
    ['samples.added', {}],
  ]);
});

test('whatever is recorded, the caller is unharmed and only listed values pass', () => {
  const lists = Object.values(CATALOGUE).flatMap(Object.entries);
  const anyKey = fc.oneof(fc.constantFrom(...lists.map(([key]) => key)), fc.string());
  const anyValue = fc.oneof(
    fc.constantFrom(...lists.flatMap(([, values]) => values)),
    fc.anything()
  );
  const anyProps = fc.oneof(fc.dictionary(anyKey, anyValue), fc.anything());
  const { track, passed } = openGate();
  holds(fc.property(fc.constantFrom(...Object.keys(CATALOGUE)), anyProps, track), 2000);

  const values = passed.flatMap(({ name, props }) =>
    Object.entries(props).map((it) => [name, ...it])
  );
  expect(values.length).toBeGreaterThan(5);
  for (const [name, key, value] of values) expect(CATALOGUE[name][key]).toContain(value);
});

test('events wait for consent to load, keep their time, and are bounded meanwhile', () => {
  const gate = openGate('loading');
  for (let count = 0; count < 1000; count += 1) gate.track('samples.added', {});
  expect(gate.passed).toEqual([]);
  Object.assign(gate, { now: 2, consent: { stage: 'ready', installId: 'kept' } }).release();
  expect(gate.passed).toEqual(
    Array(200).fill(expect.objectContaining({ at: 1, installId: 'kept' }))
  );
});

test('counts and durations fall into their buckets', () => {
  expect([0, 1, 2, 3, 4, 9, 10, 20].map(countBucket).join()).toBe('0,1,2-3,2-3,4-9,4-9,10+,10+');
  expect([-5, 499, 500, 1000, 9999, 10_000, 30_000].map(durationBucket).join()).toBe(
    '<0.5s,<0.5s,0.5-1s,1-3s,3-10s,10-30s,30s+'
  );
});

test('an error gives only a listed class, and a route only a listed name', () => {
  const renamed = Object.assign(new Error(), { name: 'sk_1' });
  const errors = [new TypeError('sk_1'), new Fault('storage', 'sk_1'), renamed, 'sk_1', null];
  expect(errors.map(errorClassOf)).toEqual(['TypeError', 'Fault', 'other', 'other', 'other']);
  const routes = [['(tabs)'], ['(tabs)', 'sources'], ['rate', '[currency]'], ['+not-found'], []];
  expect(routes.map(screenNameOf)).toEqual(['dashboard', 'sources', 'rate', undefined, undefined]);
});
