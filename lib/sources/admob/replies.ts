import * as v from 'valibot';

import { multiply, powerOfTen, wholeRatio } from '@/lib/money/ratio';

import { dayField } from '../google/daily-report';
import { decimalField } from '../kit/fields';

export const accountReply = v.object({
  publisherId: v.string(),
  reportingTimeZone: v.string(),
  currencyCode: v.nullish(v.string()),
});

/** The key is singular, and Google leaves out an empty list. */
export const accountsReply = v.object({
  account: v.nullish(v.array(accountReply), []),
  nextPageToken: v.nullish(v.string()),
});

const warning = v.object({ type: v.nullish(v.string()), description: v.nullish(v.string()) });

/** A stream of parts: the header, each row, and the footer. */
export const reportReply = v.array(
  v.object({
    header: v.optional(
      v.object({
        localizationSettings: v.nullish(v.object({ currencyCode: v.nullish(v.string()) })),
        reportingTimeZone: v.nullish(v.string()),
      })
    ),
    row: v.optional(v.unknown()),
    footer: v.optional(
      v.object({
        matchingRowCount: v.nullish(decimalField),
        warnings: v.nullish(v.array(warning), []),
      })
    ),
    error: v.optional(v.unknown()),
  })
);

export type ReportPart = v.InferOutput<typeof reportReply>[number];

/** Of any currency, the won included. */
const MICRO = powerOfTen(-6);

/** A metric with no value is left out of its row, and means zero. */
export const reportRow = v.pipe(
  v.looseObject({
    dimensionValues: v.object({ DATE: v.object({ value: dayField }) }),
    metricValues: v.optional(
      v.object({ ESTIMATED_EARNINGS: v.optional(v.object({ microsValue: decimalField })) })
    ),
  }),
  // With no metrics but something else in their place, the amount may have been renamed.
  v.check((row) => row.metricValues !== undefined || Object.keys(row).length === 1),
  v.transform(({ dimensionValues, metricValues }) => ({
    date: dimensionValues.DATE.value,
    amount: multiply(metricValues?.ESTIMATED_EARNINGS?.microsValue ?? wholeRatio(0), MICRO),
  }))
);
