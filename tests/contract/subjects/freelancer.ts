import { fakeFreelancer, freelancerError, milestone, milestonesPage } from '../../fakes/freelancer';
import type { Earning, Subject } from '../subject';

const draft = { secret: 'ForTestsOnlyPoIuYtReWqLkJhGfDs', accountRef: '', label: '' };

function toMilestone({ at, amount, currency, hasUnknownStatus }: Earning) {
  const status = hasUnknownStatus ? 'escrowed' : 'cleared';
  return milestone(at, amount, { currency: { code: currency }, status });
}

export const freelancerSubject: Subject = {
  type: 'freelanceMarket',
  draft,
  fake: (earnings) =>
    fakeFreelancer([
      {
        token: draft.secret,
        milestones: earnings.map(toMilestone),
        // The status filter would keep such a row from the app.
        ignoresFilters: earnings.some((it) => it.hasUnknownStatus),
      },
    ]),
  asksForRevenue: ({ url }) => url.pathname.endsWith('/milestones/'),
  error: (status, message) => freelancerError(status, 'RestExceptionCodes.ERROR', message),
  oddThrottle: freelancerError(403, 'AuthorisationExceptionCodes.RATE_LIMITED', 'Slow down'),
  dayZone: null,
  paging: {
    size: 100,
    isLaterPage: ({ url }) => Number(url.searchParams.get('offset')) > 0,
    endlessPage: (number, at) =>
      milestonesPage(
        Array.from({ length: 100 }, (_, index) => {
          return milestone(at, 1, { transaction_id: number * 100 + index });
        })
      ),
  },
  supports: { refunds: false, statuses: true, rowCurrencies: true },
};
