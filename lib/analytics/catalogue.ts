import { FAULT_KINDS } from '@/lib/faults/fault';
import { SOURCE_TYPES } from '@/lib/sources/kit/adapter';

import { COUNTS, DURATIONS } from './buckets';

const BOOLEANS = [true, false] as const;

/** Every event, and every value that it can hold. docs/privacy.md lists the same. */
export const CATALOGUE = {
  'app.started': { duration: DURATIONS },
  'app.opened': { sources: COUNTS, premium: BOOLEANS, widget: BOOLEANS, watch: BOOLEANS },
  'app.failed': {
    error: ['TypeError', 'RangeError', 'ReferenceError', 'SyntaxError', 'Fault', 'other'],
    fatal: BOOLEANS,
  },
  'onboarding.finished': {},
  'screen.viewed': {
    screen: [
      'dashboard',
      'sources',
      'settings',
      'add-source',
      'edit-source',
      'source',
      'currency',
      'rates',
      'rate',
      'paywall',
      'widgets',
      'watch',
      'privacy',
      'storage',
    ],
  },
  'samples.added': {},
  'source.connected': { type: SOURCE_TYPES, first: BOOLEANS, test: BOOLEANS },
  'source.refused': { type: SOURCE_TYPES, reason: ['input', ...FAULT_KINDS] },
  'source.changed': { type: SOURCE_TYPES, change: ['edited', 'enabled', 'disabled', 'deleted'] },
  'sync.finished': { type: SOURCE_TYPES, outcome: ['ok', ...FAULT_KINDS], duration: DURATIONS },
  'purchase.finished': {
    action: ['buy', 'restore'],
    outcome: [
      'purchased',
      'pending',
      'cancelled',
      'failed',
      'restored',
      'nothingToRestore',
      'unreachable',
    ],
  },
} as const;

export type EventName = keyof typeof CATALOGUE;

type Listed<Values> = Values extends readonly (infer Value)[] ? Value : never;

export type PropsOf<Name extends EventName> = {
  readonly [Key in keyof (typeof CATALOGUE)[Name]]: Listed<(typeof CATALOGUE)[Name][Key]>;
};

/** Records an event. It never throws, and does no I/O. An extra property fails to compile. */
export type Track = <Name extends EventName, Given extends PropsOf<Name>>(
  name: Name,
  props: Given & Record<Exclude<keyof Given, keyof PropsOf<Name>>, never>
) => void;

export type Props = Readonly<Record<string, string | boolean>>;

export function isEventName(name: unknown): name is EventName {
  return Object.keys(CATALOGUE).some((listed) => listed === name);
}

/** The copy is built from the catalogue's own values, so nothing of the caller's is in it. */
export function listedProps(name: EventName, given: object): Props {
  const lists: Record<string, readonly (string | boolean)[]> = CATALOGUE[name];
  return Object.fromEntries(
    Object.entries(lists).flatMap(([key, values]) =>
      values.filter((value) => value === Reflect.get(given, key)).map((value) => [key, value])
    )
  );
}
