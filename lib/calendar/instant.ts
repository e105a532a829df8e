/** Milliseconds since 1970 in UTC. */
export type Instant = number;

/** `from` is included and `to` is not. */
export interface Span {
  readonly from: Instant;
  readonly to: Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const QUARTER_HOUR = 15 * MINUTE;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const ISO_INSTANT = /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(?:(\.\d{1,3})\d*)?(Z|[+-]\d\d:\d\d)$/;

/** Reads a provider's timestamp. One with no offset is refused: engines would guess a zone. */
export function parseInstant(text: string): Instant | null {
  const [, seconds, milliseconds = '.', offset] = ISO_INSTANT.exec(text) ?? [];
  const instant = Date.parse(`${seconds}${milliseconds.padEnd(4, '0')}${offset}`);
  return seconds === undefined || Number.isNaN(instant) ? null : instant;
}

export function isWithin(instant: Instant, span: Span): boolean {
  return instant >= span.from && instant < span.to;
}
