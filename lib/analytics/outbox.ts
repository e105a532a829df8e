import * as v from 'valibot';

import { DAY } from '@/lib/calendar/instant';
import type { Clock } from '@/lib/clock/clock';
import type { Disk } from '@/lib/storage/disk';
import { readRecord, removeRecord, writeRecord } from '@/lib/storage/record';
import { instantSchema } from '@/lib/storage/schemas';
import { takeTurns } from '@/lib/storage/turns';

import type { Analytics, AnalyticsEvent } from './analytics';
import { type EventName, isEventName, listedProps } from './catalogue';

const KEY = 'analytics.outbox';
const MAX_EVENTS = 1000;
/** 512 KB, less room for what surrounds the events. They are ASCII, so a character is a byte. */
const MAX_BYTES = 511_000;
const MAX_AGE = 7 * DAY;
/** A burst of events shares one write. */
const SAVE_AFTER = 250;

const eventSchema = v.object({
  uid: v.string(),
  at: instantSchema,
  name: v.custom<EventName>(isEventName),
  props: v.record(v.string(), v.unknown()),
  sessionId: v.string(),
  installId: v.nullable(v.string()),
});

const outboxSchema = v.object({ permit: v.string(), events: v.array(v.unknown()) });

/** The durable queue. Its events belong to one yes, and never outlive it. */
export interface Outbox extends Analytics {
  /** Starts afresh under this yes, or under none. Stored events stay only if they are its own. */
  open(permit: string | null, isKept: (event: AnalyticsEvent) => boolean): Promise<void>;
  dropExpired(): void;
  /** Replaces the stored copy, which may be another browser tab's, though nothing here changed. */
  overwrite(): void;
  /** Writes now what would be written shortly. Never rejects. */
  save(): Promise<void>;
}

/** Storage is outside the gate, so what comes back from it is checked again. */
function checked(stored: unknown): AnalyticsEvent[] {
  const { success, output } = v.safeParse(eventSchema, stored);
  return success ? [{ ...output, props: listedProps(output.name, output.props) }] : [];
}

const sizeOf = (event: AnalyticsEvent): number => JSON.stringify(event).length + 1;

export function createOutbox(disk: Disk, clock: Clock): Outbox {
  const inTurn = takeTurns();
  let permit: string | null = null;
  let events: AnalyticsEvent[] = [];
  let bytes = 0;
  let isDirty = false;
  let isSaveDue = false;

  function append(event: AnalyticsEvent): void {
    events.push(event);
    bytes += sizeOf(event);
    while (events.length > MAX_EVENTS || bytes > MAX_BYTES) {
      for (const oldest of events.splice(0, 1)) bytes -= sizeOf(oldest);
    }
  }

  function replaceWith(next: readonly AnalyticsEvent[]): void {
    events = [];
    bytes = 0;
    next.forEach(append);
  }

  function narrow(isKept: (event: AnalyticsEvent) => boolean): void {
    const now = clock.now();
    const kept = events.filter((event) => Math.abs(now - event.at) <= MAX_AGE && isKept(event));
    if (kept.length === events.length) return;
    replaceWith(kept);
    isDirty = true;
  }

  async function write(): Promise<void> {
    narrow(() => true);
    if (!isDirty) return;
    isDirty = false;
    const remove = (): Promise<void> => removeRecord(disk, KEY);
    // Where a write fails, the old copy goes: it may hold events that were since withdrawn.
    const work =
      events.length > 0 ? writeRecord(disk, KEY, { permit, events }).catch(remove) : remove();
    await work.catch(() => (isDirty = true));
  }

  const save = (): Promise<void> => inTurn(write);

  function keepOnly(isKept: (event: AnalyticsEvent) => boolean): void {
    narrow(isKept);
    void save();
  }

  return {
    save,
    events: () => events,
    open(next, isKept) {
      permit = next;
      replaceWith([]);
      return inTurn(async () => {
        const found = await readRecord(disk, KEY, (data) => v.parse(outboxSchema, data));
        if (found.state === 'read' && found.value.permit === next && permit === next) {
          replaceWith([...found.value.events.flatMap(checked).filter(isKept), ...events]);
        }
        isDirty ||= found.state !== 'missing';
        await write();
      });
    },
    record(event) {
      if (!permit) return;
      append(event);
      isDirty = true;
      if (isSaveDue) return;
      isSaveDue = true;
      void clock.sleep(SAVE_AFTER, new AbortController().signal).then(() => {
        isSaveDue = false;
        return save();
      });
    },
    keepOnly,
    dropExpired: () => keepOnly(() => true),
    overwrite() {
      isDirty ||= permit !== null;
      void save();
    },
  };
}
