import type { Disk } from '@/lib/storage/disk';

import type { ConsentStage } from './consent-state';
import { type Part, PARTS, savePart } from './consent-storage';
import { type ConsentRecord, NO_CONSENT } from './decisions';

/** The record in memory, which rules, and what storage still owes it. */
export interface ConsentKeeper {
  record(): ConsentRecord;
  stage(): ConsentStage;
  /** Takes in what `readConsent` found. Changes that are not yet saved stay. */
  adopt(found: ConsentRecord | null): void;
  /** Holds at once. What it takes away is being removed from storage before it returns. */
  change(next: ConsentRecord): void;
  /** The user's say that an unreadable record may be replaced. */
  allowOverwrite(): void;
  /** Tries each unsaved part once. */
  save(): Promise<void>;
  isSaved(part: Part): boolean;
}

export function createConsentKeeper(disk: Disk): ConsentKeeper {
  let stage: ConsentStage = 'loading';
  let record = NO_CONSENT;
  /** What storage is known to hold. */
  let saved: Partial<ConsentRecord> = NO_CONSENT;

  const isSaved = (part: Part): boolean => record[part] === saved[part];

  return {
    record: () => record,
    stage: () => stage,
    isSaved,
    adopt(found) {
      if (!found) {
        if (stage === 'loading') stage = 'unreadable';
        return;
      }
      const unsaved = stage === 'ready' ? PARTS.filter((part) => !isSaved(part)) : [];
      record = { ...found, ...Object.fromEntries(unsaved.map((part) => [part, record[part]])) };
      saved = found;
      stage = 'ready';
    },
    change(next) {
      for (const part of stage === 'ready' ? PARTS : []) {
        const isGone = part === 'decisions' ? !next[part] : next[part] !== record[part];
        if (record[part] && isGone) void savePart(disk, part, null);
      }
      record = next;
    },
    allowOverwrite() {
      if (stage === 'unreadable') saved = {};
      stage = 'ready';
    },
    async save() {
      for (const part of stage === 'ready' ? PARTS : []) {
        const value = record[part];
        if (!isSaved(part) && (await savePart(disk, part, value))) {
          saved = { ...saved, [part]: value };
        }
      }
    },
  };
}
