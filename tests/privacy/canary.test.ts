import { afterEach, describe, expect, test, vi } from 'vitest';

import { DAY, HOUR } from '@/lib/calendar/instant';
import { createPublisher } from '@/lib/snapshot/publisher';

import { NAMED_SUBJECTS, TODAY } from '../contract/connected';
import { COLLECTOR, eventsIn, fakeCollector } from '../fakes/collector';
import { createDevice } from '../support/device';
import { directTransport } from '../support/transports';
import { settle } from './world';

const MARK = 'CANARY';
const EARNING = { at: TODAY, amount: 86_753.09, currency: 'CHF' };

afterEach(() => vi.restoreAllMocks());

describe.each(NAMED_SUBJECTS)('%s', (_name, subject) => {
  test('no mark reaches an event or the collector, and no secret storage, logs or the snapshot', async () => {
    const logs = (['log', 'info', 'debug', 'warn', 'error'] as const).map((it) =>
      vi.spyOn(console, it)
    );
    const { type, otherSecrets = [] } = subject;
    const draft = { ...subject.draft, label: `${MARK} label` };
    const bodies: string[] = [];
    const usual = subject.fake([EARNING]);
    let status = 200;
    const provider = directTransport((request) => {
      if (status === 200 || !subject.asksForRevenue(request)) return usual(request);
      return subject.error(status, `${MARK} message about ${draft.secret}`);
    });
    const collector = directTransport(fakeCollector(bodies));
    const device = createDevice({
      transport: (request) => (request.url.startsWith(COLLECTOR) ? collector : provider)(request),
      now: '2027-01-06T14:00:00Z',
    });
    const everStored = vi.spyOn(device.stored, 'set');
    const app = await device.launch({ ...subject.edges, analyticsAddress: COLLECTOR });
    const snapshots = [];
    const publisher = createPublisher(
      app,
      async (...copies) => void snapshots.push(copies),
      () => 'en-US'
    );
    await app.setDisplayCurrency('CHF');
    await app.privacy.consent.decide('tracking', true);
    await app.privacy.consent.decide('sharing', true);

    await app.addSamples();
    await app.syncAll();
    await expect(app.addConnection(type, { ...draft, label: MARK.repeat(9) })).rejects.toThrow();
    status = 401;
    await expect(app.addConnection(type, draft)).rejects.toThrow(MARK);
    status = 200;
    const { id, account } = await app.addConnection(type, draft);
    for (status of [401, 503, 200]) await app.syncAll();
    // As a background run does.
    device.now += HOUR;
    await app.wake();
    await publisher.publish();
    await app.editConnection(id, { ...draft, label: `${MARK} renamed` });
    await app.saveOwnRate({ from: 'CHF', to: 'USD', rate: '1.31337', date: '2027-01-06' });
    for (const isEnabled of [false, true]) await app.setEnabled(id, isEnabled);
    await app.deleteConnection(id);
    device.now += DAY;
    await app.privacy.flush();
    await settle();
    const { events } = app.privacy.activity();
    await app.deleteAllData();
    await publisher.publish();

    const sent = bodies.flatMap(eventsIn);
    const refused = expect.stringMatching(/rejected|signInAgain/);
    expect(sent).toMatchObject([
      { name: 'samples.added' },
      { name: 'source.refused', type, reason: 'input' },
      { name: 'source.refused', type, reason: refused },
      { name: 'source.connected', type, first: true },
      ...[refused, 'unavailable', 'ok', 'ok'].map((outcome) => ({
        name: 'sync.finished',
        type,
        outcome,
      })),
      ...['edited', 'disabled', 'enabled', 'deleted'].map((change) => ({
        name: 'source.changed',
        type,
        change,
      })),
    ]);

    const stored = JSON.stringify(everStored.mock.calls);
    const published = JSON.stringify(snapshots);
    // The marks did pass through the app.
    expect(stored).toMatch(/CANARY message.*CANARY renamed/);
    expect(published).toContain('8675309');

    const secrets = [draft.secret, ...otherSecrets].flatMap((it) => [
      it.slice(0, 16),
      it.slice(-16),
    ]);
    // A time could hold a short account id by chance.
    const told = JSON.stringify([events, bodies]).replace(/\d{13}(000000)?/g, '');
    const names = [account.ref, account.name]
      .filter(Boolean)
      .map((it) => (/^\d+$/.test(it) ? `"${it}` : it));
    for (const mark of [
      MARK,
      '86753',
      '86,753',
      '31337',
      'CHF',
      `"${id}"`,
      `"${id}\\`,
      ...names,
      ...secrets,
    ]) {
      expect(told).not.toContain(mark);
    }
    const kept = stored + published + JSON.stringify(logs.map(({ mock }) => mock.calls));
    for (const secret of secrets) expect(kept).not.toContain(secret);
    expect(published).not.toContain(MARK);
  });
});
