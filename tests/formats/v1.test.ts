import { expect, test } from 'vitest';

import { isDocumentName } from '@/lib/storage/documents';

import { COLLECTOR } from '../fakes/collector';
import { createDevice } from '../support/device';
import { connectionsOf, sourcesOf } from '../support/shop';
// Made-up data, saved by the app on 6 January in Seoul, halfway through a change of key.
// Phones hold data like it, so never change a record here. A new document adds one under "disk".
import copy from './v1.json';

async function openCopy(more = {}, edges = {}) {
  const device = createDevice({
    transport: async () => 'unreachable',
    now: '2027-01-06T03:00Z',
    timeZone: 'Asia/Seoul',
  });
  const places = [
    [device.stored, { ...copy.disk, ...more }],
    [device.keychainItems, copy.keychain],
  ];
  for (const [items, saved] of places) {
    for (const [key, value] of Object.entries(saved)) items.set(key, JSON.stringify(value));
  }
  return { device, app: await device.launch(edges) };
}

test('format 1 opens whole: written again, it has lost nothing', async () => {
  const { app, device } = await openCopy();
  const saved = app.core.repository.current();
  expect(saved.damaged).toEqual([]);
  device.stored.clear();
  await app.core.repository.exclusively(async (writer) => {
    for (const source of saved.sources) await writer.putSource(source);
    for (const key of Object.keys(copy.disk).filter(isDocumentName))
      await writer.put(key, saved[key]);
  });
  const written = [...device.stored].map(([key, text]) => [key, JSON.parse(text)]);
  expect(Object.fromEntries(written)).toMatchObject(copy.disk);
});

test('format 1 gives the figures that it gave when it was saved', async () => {
  const { app } = await openCopy();
  expect(app.overview().view.currency).toBe('EUR');
  expect(app.overview().totals).toMatchObject({
    // ₩9,901.14 at the own rate of 1,500, and $9, $3.49 and $1.234567 at the address's 0.5.
    today: { minor: 1346n, waitingFor: [] },
    // And $39.98 at 0.5, $130 at the cached 0.8, and a refund of €5.
    month: { minor: 13_245n, waitingFor: [] },
    // And €50, less a refund of €10.
    last28: { minor: 17_245n, waitingFor: [] },
    recurring: { mrr: { minor: 52_150n }, subscribers: 212, earlier: { subscribers: 200 } },
    notConverted: [],
  });
});

test('format 1 finds each connection’s secret, and finishes the change of key', async () => {
  const { app, device } = await openCopy();
  await app.wake();
  const secrets = await Promise.all(sourcesOf(app).map((source) => app.core.vault.read(source)));
  const { pending, ...settled } = copy.keychain;
  expect(secrets).toEqual(Object.values({ ...settled, 'connection.0': pending }));
  expect([...device.keychainItems.keys()]).toEqual(Object.keys(settled));
});

test('format 1’s mark of an unfinished Delete all data is obeyed', async () => {
  const { app, device } = await openCopy({ erasing: { format: 1, data: true } });
  await app.wake();
  expect([connectionsOf(app), device.keychainItems.size]).toEqual([[], 0]);
});

test('format 1 keeps the choices, the id and the queue of events', async () => {
  // Time stands still, so nothing leaves the queue.
  const clock = {
    now: () => Date.parse('2027-01-06T03:00Z'),
    timeZone: () => 'UTC',
    sleep: () => new Promise(() => {}),
  };
  const { app } = await openCopy(copy.privacy, { clock, analyticsAddress: COLLECTOR });
  await app.privacy.consent.refresh();
  await app.privacy.flush();
  expect(app.privacy.consent.current()).toMatchObject({
    sharing: 'granted',
    installId: copy.privacy['consent.tracking'].data,
    decisions: copy.privacy['consent.decisions'].data,
  });
  expect(app.privacy.activity().waiting).toEqual(copy.privacy['analytics.outbox'].data.events);
});
