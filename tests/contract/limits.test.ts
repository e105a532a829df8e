import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { MAX_REPLY_BYTES } from '@/lib/http/transport';
import { providerOf } from '@/lib/sources/registry';

import { listenOnLoopback } from '../support/loopback';
import { behindItsProvider, closedAfterTest, NAMED_SUBJECTS, setUp, TODAY, usd } from './connected';

const OVERSIZED = Buffer.alloc(MAX_REPLY_BYTES + 1, ' ');
const PACKED = gzipSync(OVERSIZED);

function* endlessSpaces() {
  for (;;) yield OVERSIZED.subarray(0, 1 << 20);
}

describe.each(NAMED_SUBJECTS)('%s', (_name, subject) => {
  const { paging } = subject;

  if (paging) {
    it('stops at its limit where the pages never end', { timeout: 120_000 }, async () => {
      const app = await behindItsProvider(subject);
      let pages = 0;
      app.meddle(() => paging.endlessPage((pages += 1), TODAY));
      await app.expectFailure('tooLarge', /(100,000 records|50 pages).*the limit/);
      expect(pages * paging.size).toBeLessThanOrEqual(105_000);
    });

    it('stops at once where one page repeats, and says so', async () => {
      const app = await behindItsProvider(subject);
      const page = paging.endlessPage(1, TODAY);
      let pages = 0;
      app.meddle(() => ((pages += 1), page));
      await app.runtime.syncAll();
      expect(pages).toBe(2);
      expect(app.error()?.message ?? app.source().report.warnings[0]).toMatch(/repeat/);
    });
  }

  it('refuses a reply over 20 MB', async () => {
    const app = await behindItsProvider(subject);
    await app.divert((_request, response) => response.end(OVERSIZED));
    await app.expectFailure('tooLarge', /20 MB limit/);
  });

  it('refuses a small reply that unpacks to over 20 MB', async () => {
    const app = await behindItsProvider(subject);
    await app.divert((_request, response) => {
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(PACKED);
    });
    await app.expectFailure('tooLarge', /20 MB limit/);
  });

  it('cuts off a reply that pours without end', async () => {
    const app = await behindItsProvider(subject);
    await app.divert((_request, response) => Readable.from(endlessSpaces()).pipe(response));
    await app.expectFailure('tooLarge', /20 MB limit/);
  });

  it('cuts off a reply that drips without end', async () => {
    const app = await behindItsProvider(subject);
    await app.divert(
      (_request, response) => {
        const drip = setInterval(() => response.write(' '), 5);
        response.on('close', () => clearInterval(drip));
      },
      (slow) => (request) => slow.transport({ ...request, timeoutMs: 60 })
    );
    await app.expectFailure('timeout', /took too long/);
  });

  it('does not carry the key along a redirect', async () => {
    let arrivals = 0;
    const elsewhere = await closedAfterTest(
      listenOnLoopback((_request, response) => response.end(`${(arrivals += 1)}`))
    );
    const app = await behindItsProvider(subject);
    app.meddle(() => ({ status: 307, headers: { location: elsewhere.origin }, body: '' }));
    await app.expectFailure('refused', /HTTP 307/);
    expect(arrivals).toBe(0);
  });

  it('calls only its own hosts, over HTTPS, with no secret in an address', async () => {
    const app = await setUp(subject, [usd(TODAY, 1)]);
    const called: URL[] = [];
    app.device.transport = (request) => {
      called.push(new URL(request.url));
      return app.server.transport(request);
    };
    await app.connect();
    const { auth, hosts } = providerOf(subject.type);
    const allowed = [...hosts, ...(auth.kind === 'oauthRefresh' ? ['oauth2.googleapis.com'] : [])];
    expect(new Set(called.map(({ origin }) => origin))).toEqual(
      new Set(allowed.map((host) => `https://${host}`))
    );
    app.expectNoSecret(called);
  });
});
