import { type FakeApi, json } from './fake-provider';

export const USER_ID = 77;

const DAY_SECONDS = 86_400;

type Milestone = Record<string, unknown> & { transaction_id: number };

export interface FakeFreelancer {
  token: string;
  id?: number;
  milestones?: Milestone[];
  /** Answers 400 to `sort_field`, which the real API may do. */
  refusesSorting?: boolean;
  /** Ignores `bidders[]` and `statuses[]`. */
  ignoresFilters?: boolean;
  largestPage?: number;
}

let nextId = 900_000;

/** Released at `at`, and set up 60 days before. `amount` is in major units. */
export function milestone(at: string, amount: unknown, more = {}): Milestone {
  const released = Math.floor(Date.parse(at) / 1000);
  return {
    transaction_id: (nextId += 1),
    project_owner_id: 31,
    bidder_id: USER_ID,
    amount,
    currency: { code: 'USD', exchange_rate: 1 },
    status: 'cleared',
    time_created: released - 60 * DAY_SECONDS,
    time_released: released,
    ...more,
  };
}

export function freelancerError(status: number, code: string, message: string) {
  return json({ status: 'error', message, error_code: code, request_id: '0a1b2c' }, status);
}

/** An object keyed by transaction id, which loses the order of its rows. */
export function milestonesPage(rows: Milestone[]) {
  const milestones = Object.fromEntries(rows.map((row) => [row.transaction_id, row]));
  return json({ status: 'success', result: { milestones, users: null } });
}

function list(user: FakeFreelancer, query: URLSearchParams) {
  const isSorted = query.get('sort_field') === 'time_released';
  if (isSorted && user.refusesSorting) {
    return freelancerError(400, 'RestExceptionCodes.BAD_REQUEST', 'Unknown sort field');
  }
  const passes = (name: string, value: unknown) =>
    user.ignoresFilters || !query.has(name) || query.getAll(name).includes(String(value));
  const rows = (user.milestones ?? []).filter((row) => {
    return passes('bidders[]', row.bidder_id) && passes('statuses[]', row.status);
  });
  if (isSorted) rows.sort((a, b) => Number(b.time_released ?? 0) - Number(a.time_released ?? 0));
  const offset = Number(query.get('offset') ?? 0);
  const limit = Math.min(user.largestPage ?? 100, Number(query.get('limit') ?? 10));
  return milestonesPage(rows.slice(offset, offset + limit));
}

/** Reads `users` on every request, so a test can change them between syncs. */
export function fakeFreelancer(users: FakeFreelancer[]): FakeApi {
  return ({ url, headers }) => {
    const user = users.find(({ token }) => headers['freelancer-oauth-v1'] === token);
    if (!user) return freelancerError(401, 'RestExceptionCodes.NOT_AUTHENTICATED', 'Not logged in');
    if (url.pathname === '/api/users/0.1/self/') {
      const { id = USER_ID } = user;
      return json({ status: 'success', result: { id, username: `user${id}` } });
    }
    if (url.pathname === '/api/projects/0.1/milestones/') return list(user, url.searchParams);
    return freelancerError(404, 'RestExceptionCodes.NOT_FOUND', 'Not found');
  };
}
