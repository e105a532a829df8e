import { expect, test } from 'vitest';

import { encodeLogs, fieldsOf } from '@/lib/analytics/otlp';

import { eventsIn } from '../fakes/collector';
// The web build sent this to OpenTelemetry's own receiver, which stored and showed it. That receiver
// also answers 200 to some shapes that it throws away, so try a new shape there before changing it.
import accepted from './accepted-request.json';

const BUILD = { version: '1.0.0', platform: 'web' };

const sent = eventsIn(JSON.stringify(accepted));
const events = sent.map(
  ({
    name,
    at,
    'log.record.uid': uid,
    'session.id': sessionId,
    'app.installation.id': installId,
    ...props
  }) => ({ uid, at, name, props, sessionId, installId })
);

test('the same events make the very request that a real receiver accepted', () => {
  expect(encodeLogs(events, BUILD)).toBe(JSON.stringify(accepted));
});

test('the fields shown to the user are all that the request holds', () => {
  const { name: _name, at, ...attributes } = sent.at(-1);
  const resource = accepted.resourceLogs[0].resource.attributes.map(({ key, value }) => [
    key,
    value.stringValue,
  ]);
  expect(fieldsOf(events.at(-1), BUILD)).toEqual({
    time: new Date(at).toISOString(),
    ...attributes,
    ...Object.fromEntries(resource),
  });
});
