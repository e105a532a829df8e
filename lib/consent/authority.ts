import type { Answer } from './decisions';

/** Whatever answers the tracking question in the app's place: iOS, or Global Privacy Control. */
export interface TrackingAuthority {
  readonly origin: 'system' | 'browser';
  read(): Promise<Answer>;
  /** Shows the system's own question, and resolves when that has closed or failed to open. */
  prompt?(): Promise<void>;
}
