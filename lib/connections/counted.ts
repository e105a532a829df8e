import type { Earner } from '@/lib/totals/viewpoint';

import { MONEY_MODES, type MoneyMode, type Source } from './connection';

/** The most real kind of money among the sources. No other kind may share its totals. */
export function shownMode(sources: readonly Source[]): MoneyMode {
  const present = new Set(sources.map(({ connection }) => connection.mode));
  return MONEY_MODES.find((mode) => present.has(mode)) ?? 'live';
}

/** The sources that make up combined totals. */
export function countedSources(sources: readonly Source[]): Source[] {
  const mode = shownMode(sources);
  return sources.filter(({ connection }) => connection.enabled && connection.mode === mode);
}

/** An app can report its ad income to its subscription service, which would count it twice. */
export function overlapsAdNetwork(source: Source, counted: readonly Source[]): boolean {
  return (
    source.connection.type === 'subscriptionAnalytics' &&
    counted.some(({ connection }) => connection.type === 'adNetwork')
  );
}

export function ownEarner({ connection, history }: Source): Earner {
  return { id: connection.id, history };
}

export function combinedEarners(counted: readonly Source[]): Earner[] {
  return counted.map((source) => ({
    ...ownEarner(source),
    withoutAds: overlapsAdNetwork(source, counted),
  }));
}
