import type { Subject } from '../subject';
import { freelancerSubject } from './freelancer';
import { lemonSqueezySubject } from './lemon-squeezy';
import { revenueCatSubject } from './revenuecat';
import { tossPaymentsSubject } from './toss-payments';

export const SUBJECTS: readonly Subject[] = [
  lemonSqueezySubject,
  revenueCatSubject,
  tossPaymentsSubject,
  freelancerSubject,
];
