import { expect, it } from 'vitest';

import { type DraftField, problemWith, tidyDraft } from '@/lib/connections/draft';
import type { SourceType } from '@/lib/sources/kit/adapter';
import { providerOf } from '@/lib/sources/registry';

function typed(type: SourceType, field: DraftField, text: string) {
  const provider = providerOf(type);
  const draft = tidyDraft(provider, { secret: '', accountRef: '', label: '', [field]: text });
  return { value: draft[field], problem: problemWith(provider, field, draft) };
}

it.each<[SourceType, DraftField, string, string]>([
  ['krGateway', 'secret', 'live_ck_abcDEF123', 'client key'],
  ['krGateway', 'secret', ' test_gck_abcDEF123\n', 'client key'],
  ['subscriptionAnalytics', 'secret', 'appl_abcDEF123', 'public SDK key'],
  ['subscriptionAnalytics', 'secret', 'goog_abcDEF123', 'public SDK key'],
  ['subscriptionAnalytics', 'secret', 'test_abcdefghijklmnopqrstuvwxyzA', 'public SDK key'],
  ['subscriptionAnalytics', 'secret', 'proj1ab2c3d4', 'the project ID'],
  ['subscriptionAnalytics', 'accountRef', 'https://app.revenuecat.com/projects/1ab2', 'address'],
  ['subscriptionAnalytics', 'accountRef', 'sk_abcDEF123', 'an API key'],
  ['storefront', 'accountRef', 'my-shop', 'a number'],
])('%s names the slip in %s “%s”', (type, field, text, cause) => {
  expect(typed(type, field, text).problem).toContain(cause);
});

it.each<[SourceType, DraftField, string, string]>([
  ['krGateway', 'secret', 'live_sk_abcDEF123:', 'live_sk_abcDEF123'],
  ['krGateway', 'secret', 'a-new-kind-of-key', 'a-new-kind-of-key'],
  ['subscriptionAnalytics', 'secret', 'Bearer atk_abcDEF123', 'atk_abcDEF123'],
  ['subscriptionAnalytics', 'accountRef', ' 1ab2c3d4 ', '1ab2c3d4'],
  ['freelanceMarket', 'secret', 'Freelancer-OAuth-V1: abcDEF123', 'abcDEF123'],
  ['storefront', 'accountRef', 'Store #042', '42'],
])('%s accepts as %s “%s”', (type, field, text, value) => {
  expect(typed(type, field, text)).toEqual({ value, problem: null });
});
