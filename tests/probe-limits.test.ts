import { Readable } from 'node:stream';

import { expect, onTestFinished, test } from 'vitest';

import { order } from './fakes/lemon-squeezy';
import { probe } from './probe-process';
import { listenOnLoopback } from './support/loopback';

/** A refusal that needed more would end in a crash instead of a message. */
const SMALL_HEAP = '--max-old-space-size=128';

function* endlessSpaces() {
  const megabyte = Buffer.alloc(1 << 20, ' ');
  for (;;) yield megabyte;
}

const FLOODS = {
  'pages that never end': [
    (response) => {
      const data = Array.from({ length: 100 }, () => order('2027-01-06T08:00:00Z', 100));
      response.end(JSON.stringify({ data, links: { next: 'more' } }));
    },
    /more than 100,000 records/,
  ],
  'a reply that never ends': [
    (response) => Readable.from(endlessSpaces()).pipe(response),
    /20 MB limit/,
  ],
};

test.each(Object.entries(FLOODS))(
  'the probe refuses %s in a small heap',
  { timeout: 120_000 },
  async (_name, [flood, refusal]) => {
    const server = await listenOnLoopback(({ url }, response) => {
      if (url.includes('/orders')) flood(response);
      else
        response.end(
          url.includes('/stores') ? '{"data":{"attributes":{}}}' : '{"data":[],"links":{}}'
        );
    });
    onTestFinished(server.close);
    const options = ['--account', '1', '--now', '2027-01-06T12:00:00Z', '--origin', server.origin];
    const { status, stderr } = await probe(['storefront', ...options], {
      SOURCE_SECRET: 'key',
      NODE_OPTIONS: SMALL_HEAP,
    });
    expect(stderr).toMatch(refusal);
    expect(status).toBe(1);
  }
);
