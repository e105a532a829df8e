import type { Day } from '@/lib/calendar/day';
import { HOUR, type Instant } from '@/lib/calendar/instant';
import type { CurrencyCode } from '@/lib/money/currencies';

// Swift decodes these types, so a change that it could misread needs a new SCHEMA_VERSION.
// Every field is always present, and every number is an integer that JSON and Int64 hold exactly.

export const SCHEMA_VERSION = 1;
export const MAX_SNAPSHOT_BYTES = 16_000;

/** Frames after today's. */
export const DAYS_AHEAD = 7;

/** Phones grant a background sync every hour or two, so a shorter time would cry wolf. */
export const STALE_AFTER = 3 * HOUR;

/** The height of a sparkline's top edge. Its bottom edge is 0. */
export const SPARKLINE_TOP = 100;

/** Only `ready` has frames. `locked` is the watch's copy without premium. */
export type SnapshotState = 'ready' | 'noSources' | 'locked' | 'erased';

export interface Amount {
  /** As on the Dashboard: `$1,234.50`, or a dash. */
  readonly full: string;
  /** For a circular complication: `$1.23K`, or a dash. */
  readonly short: string;
  /** For a screen reader, after the figure's title. It includes the note. */
  readonly spoken: string;
  /** False where the texts are a dash. */
  readonly isKnown: boolean;
  /** Known, but a source or a currency is left out. Every surface must mark it. */
  readonly isIncomplete: boolean;
  /** Why it is unknown or incomplete, in a few words. */
  readonly note: string | null;
}

export interface Sparkline {
  /** 28 heights, oldest first, or none where no day is known. Null is a gap, never a zero. */
  readonly points: readonly (number | null)[];
  /** The height of zero, which is above the bottom edge after a day of net refunds. */
  readonly zero: number;
}

/** All that a surface draws at one moment. */
export interface Figures {
  readonly today: Amount;
  readonly month: Amount;
  readonly last28: Amount;
  readonly mrr: Amount;
  readonly sparkline: Sparkline;
  /** Follows "Updated": `09:30` on the day of the sync, and `Jan 6, 09:30` on later days. */
  readonly age: string | null;
}

/** What to show through one local day. */
export interface Frame extends Figures {
  /** The day's first moment. */
  readonly from: Instant;
  readonly day: Day;
}

/** The later snapshot has the greater `installedAt`, or the same and the greater `counter`. */
export interface Order {
  readonly installedAt: Instant;
  /** It rises by any amount, and needs 64 bits. */
  readonly counter: number;
}

export interface SnapshotContent {
  readonly schemaVersion: typeof SCHEMA_VERSION;
  readonly state: SnapshotState;
  /** Without it, every widget but the small one shows the "Premium" placeholder. */
  readonly premium: boolean;

  /** The first frame's figures in minor units. Null where unknown. Never drawn. */
  readonly todayMinor: number | null;
  readonly monthMinor: number | null;
  readonly last28Minor: number | null;
  readonly mrrMinor: number | null;
  readonly currency: CurrencyCode | null;

  /** "Sample data" or "Test data". Every surface must show it. Null for real money. */
  readonly dataLabel: string | null;
  /** Such as "Sync failed". It goes beside the figures, not in their place. */
  readonly warning: string | null;
  /** The oldest last success among the counted sources. */
  readonly updatedAt: Instant | null;
  /** From this moment on, the figures are marked as old. */
  readonly staleAt: Instant | null;

  /** Today's, then one from each of the next 7 local midnights. */
  readonly frames: readonly Frame[];
  /** Where the last frame ends. Null with no frames. */
  readonly endsAt: Instant | null;
  /** All dashes: for any moment before the first frame, or from `endsAt` on. */
  readonly fallback: Figures;
}

/** Feeds the widgets and the watch. It holds no secret, source label or account id. */
export interface WidgetSnapshot extends Order, SnapshotContent {}
