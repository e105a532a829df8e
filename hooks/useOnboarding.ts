import { useState } from 'react';

import { type Purpose, PURPOSES } from '@/lib/consent/decisions';
import { runtime } from '@/lib/runtime/app-runtime';

import { useDisplayCurrency } from './useDisplayCurrency';

type Step = 'welcome' | Purpose;

interface Onboarding {
  readonly step: Step;
  /** The step has two answers. Otherwise it has one way forward. */
  readonly isQuestion: boolean;
  advance(isAllowed?: boolean): Promise<void>;
}

/** Where iOS or the browser has already answered, there is nothing to ask or to explain. */
function isNeeded(purpose: Purpose): boolean {
  const { consent } = runtime.privacy;
  const awaitsPrompt = purpose === 'tracking' && consent.current().tracking === 'unknown';
  return consent.isOwnQuestion(purpose) || awaitsPrompt;
}

export function useOnboarding(): Onboarding {
  const [step, setStep] = useState<Step>('welcome');
  const currency = useDisplayCurrency();
  const { consent, track } = runtime.privacy;
  const isQuestion = step !== 'welcome' && consent.isOwnQuestion(step);

  async function advance(isAllowed = false): Promise<void> {
    if (step === 'welcome') await consent.refresh();
    else if (isQuestion) await consent.decide(step, isAllowed);
    else await consent.askSystem();

    const next = PURPOSES.slice(PURPOSES.findIndex((it) => it === step) + 1).find(isNeeded);
    if (next) return setStep(next);
    await runtime.setDisplayCurrency(currency);
    track('onboarding.finished', {});
  }

  return { step, isQuestion, advance };
}
