import { type Answer, answerIn, type ConsentRecord, type Decision, NO_CONSENT } from './decisions';

export type ConsentStage = 'loading' | 'unreadable' | 'ready';

export interface ConsentState {
  readonly stage: ConsentStage;
  /** The spec's `Settings.trackingConsent`. */
  readonly tracking: Answer;
  readonly sharing: Answer;
  /** Null unless tracking is granted. */
  readonly installId: string | null;
  /** New with each yes to sharing, and null without one. It is never sent. */
  readonly sharingPermit: string | null;
  readonly decisions: readonly Decision[];
}

export function consentStateOf(record: ConsentRecord, stage: ConsentStage): ConsentState {
  const tracking = answerIn(record, 'tracking');
  const sharing = answerIn(record, 'sharing');
  return {
    stage,
    tracking,
    sharing,
    installId: tracking === 'granted' ? record.tracking : null,
    sharingPermit: sharing === 'granted' ? record.sharing : null,
    decisions: record.decisions ?? [],
  };
}

export const CONSENT_LOADING = consentStateOf(NO_CONSENT, 'loading');
