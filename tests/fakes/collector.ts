import { type FakeApi, json } from './fake-provider';

export const COLLECTOR = 'https://collector.example';

/** The events in one OTLP request, each flattened to its name, time and attributes. */
export function eventsIn(body: string) {
  const [{ logRecords }] = JSON.parse(body).resourceLogs[0].scopeLogs;
  return logRecords.map(({ eventName, timeUnixNano, attributes }) => ({
    name: eventName,
    at: Number(timeUnixNano.slice(0, -6)),
    ...Object.fromEntries(attributes.map(({ key, value }) => [key, Object.values(value)[0]])),
  }));
}

/** Takes everything, and answers as OpenTelemetry's own receiver does. */
export function fakeCollector(bodies: string[]): FakeApi {
  return ({ method, url, body }) => {
    if (method !== 'POST' || url.pathname !== '/v1/logs') return { status: 404, body: '' };
    bodies.push(body);
    return json({ partialSuccess: {} });
  };
}
