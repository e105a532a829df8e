import * as v from 'valibot';

import { MONEY_MODES, type Source } from '@/lib/connections/connection';
import { FAULT_KINDS } from '@/lib/faults/fault';
import { SOURCE_TYPES } from '@/lib/sources/kit/adapter';

import { fromSeries, seriesSchema, toSeries } from './entry-columns';
import { requireReadable } from './record';
import { currencySchema, instantSchema, integerSchema, timeZoneSchema } from './schemas';

const amount = { amountMinor: integerSchema, fraction: integerSchema };

const connectionSchema = v.object({
  id: v.string(),
  type: v.picklist(SOURCE_TYPES),
  label: v.string(),
  account: v.object({
    ref: v.string(),
    name: v.string(),
    timeZone: timeZoneSchema,
    currency: v.nullable(currencySchema),
  }),
  credentialId: v.string(),
  mode: v.picklist(MONEY_MODES),
  enabled: v.boolean(),
  lastSyncAt: instantSchema,
  lastError: v.nullable(
    v.object({
      kind: v.picklist(FAULT_KINDS),
      message: v.string(),
      retryAt: v.nullable(instantSchema),
    })
  ),
  createdAt: instantSchema,
});

const snapshotSchema = v.object({
  takenAt: instantSchema,
  mrr: v.object(amount),
  currency: currencySchema,
  activeSubscribers: integerSchema,
  activeTrials: integerSchema,
  churn: v.nullable(v.object({ lost: integerSchema, outOf: integerSchema })),
});

const flag = v.picklist([0, 1]);

const bookedRefundSchema = v.pipe(
  v.tuple([v.string(), instantSchema, currencySchema, integerSchema, integerSchema, flag]),
  v.transform(([ref, at, currency, amountMinor, fraction, whole]) => {
    return { ref, at, currency, amountMinor, fraction, isWhole: whole === 1 };
  })
);

const recordSchema = v.object({
  connection: connectionSchema,
  report: v.object({
    skipped: v.object({
      status: integerSchema,
      currency: integerSchema,
      unreadable: integerSchema,
    }),
    warnings: v.array(v.string()),
    mayHoldAds: v.boolean(),
  }),
  history: v.object({
    timeZone: timeZoneSchema,
    series: v.array(seriesSchema),
    snapshots: v.array(snapshotSchema),
    refundBook: v.array(bookedRefundSchema),
    covered: v.array(v.object({ from: instantSchema, to: instantSchema })),
    foldedBefore: instantSchema,
  }),
});

export function sourceKey(slot: number): string {
  return `source.${slot}`;
}

export function encodeSource({ connection, report, history }: Source): unknown {
  const { entries, refundBook, ...rest } = history;
  const parts = refundBook.map(({ ref, at, currency, amountMinor, fraction, isWhole }) => {
    return [ref, at, currency, amountMinor, fraction, Number(isWhole)];
  });
  const stored = { ...rest, series: toSeries(entries), refundBook: parts };
  return requireReadable(recordSchema, { connection, report, history: stored });
}

export function decodeSource(slot: number, data: unknown): Source {
  const { connection, report, history } = v.parse(recordSchema, data);
  const { series, ...rest } = history;
  const entries = fromSeries(series, history.timeZone);
  return { slot, connection, report, history: { ...rest, entries } };
}
