import { expect, it } from 'vitest';

import { json } from '../fakes/fake-provider';
import { type FakeFreelancer, fakeFreelancer, milestone, USER_ID } from '../fakes/freelancer';
import { connectTo, TODAY } from './connect-to';

const TOKEN = 'freelancer-token-for-tests';
const LONG_AGO = '2025-03-01T00:00:00Z';

function connect(user: Partial<FakeFreelancer>, secret = TOKEN) {
  return connectTo('freelanceMarket', { secret }, fakeFreelancer([{ token: TOKEN, ...user }]));
}

function many(count: number, at = LONG_AGO) {
  return Array.from({ length: count }, () => milestone(at, 1));
}

/** Syncs $5.00 of saved milestones against a provider whose first page is `result`. */
async function syncWith(result: object) {
  const app = await connect({ milestones: [milestone(TODAY, 5)] });
  const usual = app.provider.answer;
  app.provider.answer = (request) => {
    const offset = request.url.searchParams.get('offset');
    if (offset === null) return usual(request);
    return json({ result: offset === '0' ? result : { milestones: null } });
  };
  await app.runtime.syncAll();
  return app;
}

it('dates a milestone by its release, and takes the account from the token', async () => {
  const app = await connect({ milestones: [milestone('2027-01-05T12:00:00Z', 250.5)] });
  expect(app.entries()).toEqual(['2027-01-05 payout 25050 USD']);
  expect(app.source().connection.account).toMatchObject({ ref: `${USER_ID}`, name: 'user77' });
});

it.each([false, true])('reads past old rows (sorting refused: %s)', async (refusesSorting) => {
  const milestones = [...many(250), milestone(TODAY, 40)];
  expect((await connect({ milestones, refusesSorting })).total()).toBe(4000);
});

it('reads on where pages are smaller than it asked for', async () => {
  expect((await connect({ milestones: many(45, TODAY), largestPage: 20 })).total()).toBe(4500);
});

it('counts only what was released to the user, whatever the filters let through', async () => {
  const held = ['frozen', 'requested_release', 'pending', 'disputed', 'canceled'];
  const milestones = [
    milestone(TODAY, 7),
    milestone(TODAY, 100, { bidder_id: 31, project_owner_id: USER_ID }),
    ...held.map((status) => milestone(TODAY, 100, { status, time_released: null })),
  ];
  const app = await connect({ milestones, ignoresFilters: true });
  expect([app.total(), app.source().report.skipped.status]).toEqual([700, 0]);
});

it('falls back to the time of creation, and says for how many rows', async () => {
  const undated = (at: string, time_released?: null | 0) =>
    milestone(at, 10, { time_released, time_created: Date.parse(at) / 1000 });
  const milestones = [undated(TODAY), undated(TODAY, 0), undated(LONG_AGO, null), ...many(2)];
  const app = await connect({ milestones });
  expect(app.total('today')).toBe(2000);
  expect(app.source().report.warnings).toEqual([expect.stringMatching(/^3 milestones have no/)]);
});

it('reads 50 pages, and keeps the old figures where there are more', async () => {
  const milestones = [...many(4999), milestone(TODAY, 5)];
  const app = await connect({ milestones });
  milestones.push(milestone(TODAY, 9));
  await app.runtime.syncAll();
  expect([app.total(), app.source().connection.lastError?.kind]).toEqual([500, 'tooLarge']);
});

it.each([
  ['a list', [milestone(TODAY, 8)], 800],
  ['null', null, 0],
  ['an empty list', [], 0],
])('accepts milestones as %s', async (_what, milestones, total) => {
  expect((await syncWith({ milestones })).total()).toBe(total);
});

it.each([{}, { milestones: 'none' }, { milestones: { 1: { id: 1 } } }])(
  'fails on the result %j',
  async (result) => {
    const app = await syncWith(result);
    expect([app.total(), app.source().connection.lastError?.kind]).toEqual([500, 'badReply']);
  }
);

it('says that tokens last 30 days when one is rejected', async () => {
  await expect(connect({}, 'an-expired-token')).rejects.toThrow(/^Credentials rejected.*30 days/);
});
