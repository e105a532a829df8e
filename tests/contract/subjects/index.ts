import type { Subject } from '../subject';
import { adMobSubject } from './admob';
import { adSenseSubject } from './adsense';
import { freelancerSubject } from './freelancer';
import { lemonSqueezySubject } from './lemon-squeezy';
import { revenueCatSubject } from './revenuecat';
import { tossPaymentsSubject } from './toss-payments';

export const SUBJECTS: readonly Subject[] = [
  lemonSqueezySubject,
  revenueCatSubject,
  adMobSubject,
  adSenseSubject,
  tossPaymentsSubject,
  freelancerSubject,
];
