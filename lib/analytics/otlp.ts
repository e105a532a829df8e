import type { Instant } from '@/lib/calendar/instant';
import { askedWait, LONGEST_PAUSE } from '@/lib/http/faults';
import type { WireFailure, WireReply } from '@/lib/http/transport';

import type { AnalyticsEvent } from './analytics';
import type { Props } from './catalogue';

const SEVERITY_INFO = 9;
/** Unlike a provider's, a collector's 500 is final. */
const RETRIED_STATUSES = [429, 502, 503, 504];

/** All that a request says of the app. */
export interface AppBuild {
  readonly version: string;
  readonly platform: string;
}

export type Verdict = { readonly retryAfter: number } | { readonly rejected: number };

/** Null unless the address is HTTPS or on this machine. */
export function logsUrlOf(address: string): string | null {
  const isSafe =
    /^(https:\/\/[^/@?#]+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)(\/[^?#]*)?$/;
  return isSafe.test(address) ? `${address.replace(/(\/v1\/logs)?\/*$/, '')}/v1/logs` : null;
}

function attributesOf(props: Props): object[] {
  return Object.entries(props).map(([key, value]) => ({
    key,
    value: typeof value === 'boolean' ? { boolValue: value } : { stringValue: value },
  }));
}

function logRecordOf({ uid, at, name, props, sessionId, installId }: AnalyticsEvent): object {
  return {
    timeUnixNano: `${at}000000`,
    severityNumber: SEVERITY_INFO,
    eventName: name,
    // Some viewers show no `eventName`.
    body: { stringValue: name },
    attributes: attributesOf({
      'log.record.uid': uid,
      'session.id': sessionId,
      ...(installId && { 'app.installation.id': installId }),
      ...props,
    }),
  };
}

/** The body of an OTLP/HTTP JSON request. */
export function encodeLogs(events: readonly AnalyticsEvent[], build: AppBuild): string {
  const attributes = attributesOf({
    'service.name': 'creator-revenue',
    'service.version': build.version,
    'os.name': build.platform,
  });
  const scope = { name: 'analytics', version: '1' };
  const scopeLogs = [{ scope, logRecords: events.map(logRecordOf) }];
  return JSON.stringify({ resourceLogs: [{ resource: { attributes }, scopeLogs }] });
}

function rejectedIn(body: string): number {
  try {
    return Math.max(0, Number(JSON.parse(body).partialSuccess.rejectedLogRecords) || 0);
  } catch {
    return 0;
  }
}

/** OTLP's rules for a batch of `count` events. A partial success is never retried. */
export function verdictOn(reply: WireReply | WireFailure, count: number, now: Instant): Verdict {
  if (reply === 'redirected' || reply === 'tooLarge') return { rejected: count };
  if (typeof reply === 'string') return { retryAfter: 0 };
  const { status, headers, body } = reply;
  if (RETRIED_STATUSES.includes(status)) {
    return { retryAfter: Math.min(askedWait(headers['retry-after'], now), LONGEST_PAUSE) };
  }
  return { rejected: status >= 200 && status < 300 ? Math.min(rejectedIn(body), count) : count };
}
