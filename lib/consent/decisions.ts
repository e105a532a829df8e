import type { Instant } from '@/lib/calendar/instant';

/** Raise it when a question's meaning changes. A yes given to older words then lapses. */
export const NOTICE_VERSION = 1;

const MAX_DECISIONS_PER_PURPOSE = 100;

export const PURPOSES = ['tracking', 'sharing'] as const;
export const ANSWERS = ['granted', 'denied', 'unknown'] as const;
export const ORIGINS = ['app', 'prompt', 'system', 'browser', 'interrupted', 'outdated'] as const;

export type Purpose = (typeof PURPOSES)[number];
export type Answer = (typeof ANSWERS)[number];
export type Origin = (typeof ORIGINS)[number];

export interface Decision {
  readonly purpose: Purpose;
  readonly answer: Answer;
  readonly at: Instant;
  readonly origin: Origin;
  readonly notice: number;
  /** The collector that a question about sharing named. */
  readonly recipient: string | null;
}

/**
 * A yes counts only beside its permit: a random value under a storage key of its own. So one
 * removal withdraws it, and a removal needs no free space. Tracking's permit is the install's id.
 */
export interface ConsentRecord extends Readonly<Record<Purpose, string | null>> {
  /** Oldest first. Null before the first. */
  readonly decisions: readonly Decision[] | null;
}

export const NO_CONSENT: ConsentRecord = { tracking: null, sharing: null, decisions: null };

function decisionsOn({ decisions }: ConsentRecord, purpose: Purpose): Decision[] {
  return (decisions ?? []).filter((decision) => decision.purpose === purpose);
}

export function answerIn(record: ConsentRecord, purpose: Purpose): Answer {
  const answer = decisionsOn(record, purpose).pop()?.answer ?? 'unknown';
  return answer === 'granted' && !record[purpose] ? 'denied' : answer;
}

export function withDecision(
  record: ConsentRecord,
  decision: Decision,
  newPermit: () => string
): ConsentRecord {
  const { purpose, answer } = decision;
  const tooOld = decisionsOn(record, purpose).slice(0, 1 - MAX_DECISIONS_PER_PURPOSE);
  return {
    ...record,
    [purpose]: answer === 'granted' ? newPermit() : null,
    decisions: [...(record.decisions ?? []).filter((it) => !tooOld.includes(it)), decision],
  };
}

/** Why the last yes no longer holds, as the decision that the history still lacks. */
export function lapseOf(
  record: ConsentRecord,
  purpose: Purpose,
  recipient: string | null
): Pick<Decision, 'answer' | 'origin'> | null {
  const last = decisionsOn(record, purpose).pop();
  if (last?.answer !== 'granted') return null;
  if (!record[purpose]) return { answer: 'denied', origin: 'interrupted' };
  const isCurrent = last.notice === NOTICE_VERSION && last.recipient === recipient;
  return isCurrent || last.origin !== 'app' ? null : { answer: 'unknown', origin: 'outdated' };
}
