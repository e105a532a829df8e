import { test } from 'vitest';

import { runHistory } from './history';

const SHARDS = 4;
const HISTORIES = Number(process.env.HISTORIES ?? 2000);

/** The histories are dealt out to several files, since those run side by side. */
export function testShard(shard: number) {
  const share = Array.from({ length: HISTORIES / SHARDS }, (_, index) => index * SHARDS + shard);
  const seeds = process.env.SEED ? [Number(process.env.SEED)] : share;
  const name = `${seeds.length} random histories agree with the model after every step`;
  test(name, { timeout: 0 }, async () => {
    for (const seed of seeds) await runHistory(seed);
  });
}
