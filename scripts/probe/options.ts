import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import * as v from 'valibot';

import type { Instant } from '@/lib/calendar/instant';
import { BUNDLED_RATES } from '@/lib/rates/bundled-rates';
import { type CurrencyCode, isCurrency } from '@/lib/money/currencies';
import { defaultCurrency } from '@/lib/money/default-currency';
import { type RateTable, rateTableSchema } from '@/lib/rates/rate-table';
import { SOURCE_TYPES, type SourceType } from '@/lib/sources/kit/adapter';
import { providerOf } from '@/lib/sources/registry';

import { readNow, readTimeZone } from './clock-options';
import { UsageError } from './usage-error';

export const USAGE = `Runs one sync, prints its figures and stores nothing.

  SOURCE_SECRET=… creator-revenue probe <type> [options]

  <type>           ${SOURCE_TYPES.join(', ')}
  SOURCE_SECRET    the API key, or Google's refresh token (with GOOGLE_CLIENT_ID)
  --account ID     store ID, project ID or publisher ID
  --currency CODE  the display currency (default: the locale's)
  --now ISO        the clock; TZ sets the zone (default: this machine's)
  --rates FILE     use this rate table alone
  --origin URL     send every call to this loopback address instead
  --json           print one JSON object`;

export interface ProbeOptions {
  readonly type: SourceType;
  readonly secret: string;
  readonly googleClientId: string | null;
  readonly account: string;
  readonly currency: CurrencyCode;
  readonly now: Instant | null;
  readonly timeZone: string;
  readonly locale: string;
  readonly rates: RateTable;
  readonly origin: string | null;
}

function readType([name = '', ...extra]: string[]): SourceType {
  const plain = (text: string): string => text.toLowerCase().replace(/[\s_-]/g, '');
  const type = SOURCE_TYPES.find((it) => plain(it) === plain(name));
  // What was typed is not quoted: it could be a key in the wrong place.
  if (!type) throw new UsageError(`Name one source type: ${SOURCE_TYPES.join(', ')}.`);
  if (extra.length > 0) throw new UsageError('Give only the type; the key goes in SOURCE_SECRET.');
  return type;
}

function readGoogleClientId(type: SourceType): string | null {
  if (providerOf(type).auth.kind !== 'oauthRefresh') return null;
  const id = process.env.GOOGLE_CLIENT_ID?.trim();
  if (!id)
    throw new UsageError('Put the client ID that the refresh token is for in GOOGLE_CLIENT_ID.');
  return id;
}

function readCurrency(text: string | undefined, locale: string): CurrencyCode {
  if (text === undefined) {
    return defaultCurrency({
      currencyCode: null,
      regionCode: /-([A-Z]{2})\b/.exec(locale)?.[1] ?? null,
    });
  }
  const code = text.trim().toUpperCase();
  if (!isCurrency(code)) throw new UsageError('--currency: give an ISO 4217 code like GBP.');
  return code;
}

function readRates(file: string): RateTable {
  let content: unknown;
  try {
    content = JSON.parse(new TextDecoder().decode(readFileSync(file)));
  } catch {
    throw new UsageError(`--rates: ${file} is missing, or is not JSON in UTF-8.`);
  }
  const parsed = v.safeParse(rateTableSchema, content, { abortEarly: true });
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  throw new UsageError(`--rates: ${v.getDotPath(issue) ?? file}: ${issue.message}.`);
}

function readOrigin(text: string): string {
  const url = URL.canParse(text) ? new URL(text) : null;
  const isLoopback = /^(localhost|127(\.\d+){3}|\[::1\])$/.test(url?.hostname ?? '');
  if (!url || !isLoopback || !/^https?:$/.test(url.protocol)) {
    throw new UsageError('--origin: give a loopback address like http://127.0.0.1:8080.');
  }
  return url.origin;
}

function parse(args: string[]): { values: Record<string, unknown>; positionals: string[] } {
  const text = { type: 'string' } as const;
  const options = { account: text, currency: text, now: text, rates: text, origin: text };
  try {
    const json = { type: 'boolean' } as const;
    return parseArgs({ args, allowPositionals: true, options: { ...options, json } });
  } catch (error) {
    throw new UsageError(String(error instanceof Error ? error.message : error).split('. ')[0]);
  }
}

export function readOptions(args: string[]): ProbeOptions {
  const { values, positionals } = parse(args);
  const { account, currency, now, rates, origin } = values as Record<string, string | undefined>;
  const { locale } = new Intl.NumberFormat().resolvedOptions();
  const type = readType(positionals);
  const timeZone = readTimeZone();
  const secret = process.env.SOURCE_SECRET ?? '';
  if (secret.trim() === '') throw new UsageError('Put the key in SOURCE_SECRET.');
  return {
    type,
    secret,
    googleClientId: readGoogleClientId(type),
    account: account ?? '',
    currency: readCurrency(currency, locale),
    now: now === undefined ? null : readNow(now, timeZone),
    timeZone,
    locale,
    rates: rates === undefined ? BUNDLED_RATES : readRates(rates),
    origin: origin === undefined ? null : readOrigin(origin),
  };
}
