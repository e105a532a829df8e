import { fakeAdMob } from '../../fakes/admob';
import { ADMOB_SCOPE } from '../../fakes/google-token';
import { googleSubject } from './google';

export const adMobSubject = googleSubject(
  'adNetwork',
  { scope: ADMOB_SCOPE, dayZone: 'Asia/Seoul' },
  fakeAdMob
);
