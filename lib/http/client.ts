import * as v from 'valibot';

import { SECOND } from '@/lib/calendar/instant';
import type { Clock } from '@/lib/clock/clock';
import { Fault } from '@/lib/faults/fault';

import { badReply, type Complaint, replyFault, wireFault } from './faults';
import { quoteSafely } from './redact';
import { withRetries } from './retry';
import type { Transport, WireRequest } from './transport';

const DEFAULT_TIMEOUT = 30 * SECOND;

export interface HttpRequest {
  readonly url: string;
  readonly query?: Readonly<Record<string, string | number>>;
  readonly headers?: Readonly<Record<string, string>>;
  /** Makes it a POST. Set `Content-Type` in `headers`. */
  readonly body?: string;
  /** Every form in which a credential is in this request. None can reach an error. */
  readonly secrets?: readonly string[];
  readonly timeoutMs?: number;
  /** For a part that a sync can do without, and so should not wait for. */
  readonly skipsRetries?: boolean;
}

export interface HttpClient {
  /** The reply in the schema's shape, or a `Fault`. Rate limits and outages are retried. */
  json<T>(request: HttpRequest, schema: v.GenericSchema<unknown, T>): Promise<T>;
}

/** The other end of a client. */
export interface Service {
  readonly name: string;
  /** The only hosts that its client will call, and only over HTTPS. */
  readonly hosts: readonly string[];
  /** `body` is the parsed JSON, or undefined where it is none. */
  readError?(status: number, body: unknown): Complaint;
}

export interface HttpEdges {
  readonly transport: Transport;
  readonly clock: Clock;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    return undefined;
  }
}

function toWire(request: HttpRequest, service: Service, signal: AbortSignal): WireRequest {
  const { protocol, host } = new URL(request.url);
  if (protocol !== 'https:' || !service.hosts.includes(host)) {
    throw new Fault('refused', `${host} is not an HTTPS address of ${service.name}.`);
  }
  const query = Object.entries(request.query ?? {})
    .map((pair) => pair.map(encodeURIComponent).join('='))
    .join('&');
  return {
    method: request.body === undefined ? 'GET' : 'POST',
    url: query ? `${request.url}?${query}` : request.url,
    headers: { Accept: 'application/json', ...request.headers },
    body: request.body,
    timeoutMs: request.timeoutMs ?? DEFAULT_TIMEOUT,
    signal,
  };
}

export function createHttpClient(
  service: Service,
  { transport, clock }: HttpEdges,
  signal: AbortSignal
): HttpClient {
  const { name } = service;

  async function send(request: HttpRequest): Promise<unknown> {
    if (signal.aborted) throw new Fault('unexpected', 'The request was cancelled.');
    const reply = await transport(toWire(request, service, signal));
    if (typeof reply === 'string') throw wireFault(name, reply);
    const body = parseJson(reply.body);
    if (reply.status < 200 || reply.status > 299) {
      const complaint = service.readError?.(reply.status, body) ?? {};
      const words = quoteSafely(complaint.words ?? '', request.secrets ?? []);
      throw replyFault(name, reply, { ...complaint, words }, clock.now());
    }
    if (body === undefined) throw badReply(name, 'it is cut off, or is not JSON');
    return body;
  }

  return {
    async json(request, schema) {
      const attempt = (): Promise<unknown> => send(request);
      const body = await (request.skipsRetries ? attempt() : withRetries(attempt, clock, signal));
      const parsed = v.safeParse(schema, body, { abortEarly: true });
      if (parsed.success) return parsed.output;
      // The issue's own message would quote the reply.
      const path = quoteSafely(v.getDotPath(parsed.issues[0]) ?? '', request.secrets ?? []);
      throw badReply(name, path ? `“${path}” is missing or has changed` : 'its shape has changed');
    },
  };
}
