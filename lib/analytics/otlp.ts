import type { Instant } from '@/lib/calendar/instant';
import { askedWait, LONGEST_PAUSE } from '@/lib/http/faults';
import type { WireFailure, WireReply } from '@/lib/http/transport';

import type { AnalyticsEvent } from './analytics';
import type { Props } from './catalogue';

const SAFE_ORIGIN = /^(https:\/\/.+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)$/;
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
  try {
    const { origin, pathname } = new URL(address);
    return SAFE_ORIGIN.test(origin)
      ? `${origin}${pathname.replace(/(\/v1\/logs)?\/*$/, '')}/v1/logs`
      : null;
  } catch {
    return null;
  }
}

function attributesOf(props: Props): object[] {
  return Object.entries(props).map(([key, value]) => ({
    key,
    value: typeof value === 'boolean' ? { boolValue: value } : { stringValue: value },
  }));
}

function eventFields({ uid, props, sessionId, installId }: AnalyticsEvent): Props {
  return {
    'log.record.uid': uid,
    'session.id': sessionId,
    ...(installId && { 'app.installation.id': installId }),
    ...props,
  };
}

function buildFields({ version, platform }: AppBuild): Props {
  return { 'service.name': 'creator-revenue', 'service.version': version, 'os.name': platform };
}

/** All that a request tells of one event beside its name, for people to read. */
export function fieldsOf(event: AnalyticsEvent, build: AppBuild): Props {
  return { time: new Date(event.at).toISOString(), ...eventFields(event), ...buildFields(build) };
}

function logRecordOf(event: AnalyticsEvent): object {
  return {
    timeUnixNano: `${event.at}000000`,
    severityNumber: SEVERITY_INFO,
    eventName: event.name,
    // Some viewers show no `eventName`.
    body: { stringValue: event.name },
    attributes: attributesOf(eventFields(event)),
  };
}

/** The body of an OTLP/HTTP JSON request. */
export function encodeLogs(events: readonly AnalyticsEvent[], build: AppBuild): string {
  const attributes = attributesOf(buildFields(build));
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
