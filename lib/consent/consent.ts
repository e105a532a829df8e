import type { Clock } from '@/lib/clock/clock';
import type { Disk } from '@/lib/storage/disk';
import { storageFault } from '@/lib/storage/record';
import { takeTurns } from '@/lib/storage/turns';

import type { TrackingAuthority } from './authority';
import { createConsentKeeper } from './consent-keeper';
import { CONSENT_LOADING, type ConsentState, consentStateOf } from './consent-state';
import { PARTS, readConsent } from './consent-storage';
import {
  type Answer,
  answerIn,
  lapseOf,
  NO_CONSENT,
  NOTICE_VERSION,
  type Origin,
  type Purpose,
  PURPOSES,
  withDecision,
} from './decisions';

interface ConsentEdges {
  readonly disk: Disk;
  readonly clock: Pick<Clock, 'now'>;
  newId(): string;
  readonly trackingAuthority: TrackingAuthority | null;
  readonly analyticsAddress: string | null;
}

/** The app's one source of consent. A change holds at once, and is saved after. */
export interface Consent {
  current(): ConsentState;
  /** Reads storage and the system's answer again. Never rejects. */
  refresh(): Promise<void>;
  /** Whether the app asks this itself: the system may answer instead, or there is no collector. */
  isOwnQuestion(purpose: Purpose): boolean;
  /** Throws where the answer would not outlast a restart. A yes is then taken back; a no never. */
  decide(purpose: Purpose, isAllowed: boolean): Promise<void>;
  /** Shows the system's prompt. Unanswered, it leaves tracking unknown. */
  askSystem(): Promise<void>;
  renewInstallId(): Promise<void>;
  erase(): Promise<void>;
}

export function createConsent(edges: ConsentEdges, onChange: () => void): Consent {
  const { disk, clock, newId, trackingAuthority: authority, analyticsAddress } = edges;
  const keeper = createConsentKeeper(disk);
  const inTurn = takeTurns();
  let state = CONSENT_LOADING;
  let isPrompting = false;

  const recipientOf = (purpose: Purpose): string | null =>
    purpose === 'sharing' ? analyticsAddress : null;

  const isOwnQuestion = (purpose: Purpose): boolean =>
    purpose === 'tracking' ? !authority : analyticsAddress !== null;

  function publish(): void {
    const next = consentStateOf(keeper.record(), keeper.stage());
    if (JSON.stringify(next) === JSON.stringify(state)) return;
    state = next;
    onChange();
  }

  function note(purpose: Purpose, answer: Answer, origin: Origin): void {
    const context = { at: clock.now(), notice: NOTICE_VERSION, recipient: recipientOf(purpose) };
    keeper.change(withDecision(keeper.record(), { purpose, answer, origin, ...context }, newId));
  }

  function mend(purpose: Purpose, isFirstRead: boolean): void {
    const record = keeper.record();
    const lapse = lapseOf(record, purpose, recipientOf(purpose));
    // After a launch, what looks like a kill may be another browser tab halfway through a save.
    // That tab may also be another build, whose yes was to another question.
    if (!isFirstRead && lapse?.origin !== 'outdated') return;
    if (lapse) note(purpose, lapse.answer, lapse.origin);
    else if (answerIn(record, purpose) !== 'granted') keeper.change({ ...record, [purpose]: null });
  }

  function refresh(): Promise<void> {
    return inTurn(async () => {
      const [found, answer] = await Promise.all([
        readConsent(disk),
        authority?.read().catch((): Answer => 'unknown'),
      ]);
      const isFirstRead = keeper.stage() !== 'ready';
      keeper.adopt(found);
      if (found) for (const purpose of PURPOSES) mend(purpose, isFirstRead);
      if (authority && answer && answer !== answerIn(keeper.record(), 'tracking')) {
        note('tracking', answer, isPrompting ? 'prompt' : authority.origin);
      }
      publish();
      await keeper.save();
    });
  }

  async function byUser(change: () => void): Promise<void> {
    if (keeper.stage() === 'loading') await refresh();
    keeper.allowOverwrite();
    change();
    publish();
    await inTurn(keeper.save);
  }

  return {
    current: () => state,
    refresh,
    isOwnQuestion,
    async decide(purpose, isAllowed) {
      if (!isOwnQuestion(purpose)) return;
      const answer = isAllowed ? 'granted' : 'denied';
      let made: unknown;
      await byUser(() => {
        if (answerIn(keeper.record(), purpose) === answer) return;
        note(purpose, answer, 'app');
        made = keeper.record().decisions?.at(-1);
      });
      const record = keeper.record();
      const written = [keeper.isSaved(purpose), keeper.isSaved('decisions')];
      // A yes needs both its permit and its line in the history. For a no, either will do.
      const lasts = isAllowed ? written.every(Boolean) : written.some(Boolean);
      if (lasts || answerIn(record, purpose) !== answer) return;
      if (isAllowed && made) {
        const decisions = record.decisions?.filter((it) => it !== made) ?? null;
        await byUser(() => keeper.change({ ...record, [purpose]: null, decisions }));
      }
      storageFault();
    },
    async askSystem() {
      isPrompting = true;
      await authority?.prompt?.().catch(() => undefined);
      await refresh();
      isPrompting = false;
    },
    async renewInstallId() {
      if (!state.installId) return;
      await byUser(() => keeper.change({ ...keeper.record(), tracking: newId() }));
      if (!keeper.isSaved('tracking')) storageFault();
    },
    async erase() {
      await byUser(() => keeper.change(NO_CONSENT));
      const isErased = PARTS.every(keeper.isSaved);
      // The system's answer still stands.
      await refresh();
      if (!isErased) storageFault();
    },
  };
}
