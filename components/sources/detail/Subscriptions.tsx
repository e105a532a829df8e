import type { ReactElement } from 'react';

import { Caveat } from '@/components/ui/Caveat';
import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocale } from '@/hooks/useMoment';
import type { SubscriptionSnapshot } from '@/lib/history/history';
import { fineToMinor, toFine } from '@/lib/money/amount';
import type { CurrencyCode } from '@/lib/money/currencies';
import { formatCount, formatMoney, formatPercent } from '@/lib/money/format';
import { divide, round, wholeRatio } from '@/lib/money/ratio';
import { DASH, notConvertedText } from '@/lib/overview/wording';
import type { Sum } from '@/lib/totals/sum';

interface SubscriptionsProps {
  snapshot: SubscriptionSnapshot;
  convertedMrr: Sum;
  currency: CurrencyCode;
}

export function Subscriptions({
  snapshot,
  convertedMrr,
  currency,
}: SubscriptionsProps): ReactElement {
  const locale = useLocale();
  const { churn, activeSubscribers, activeTrials } = snapshot;
  const mrr = formatMoney(round(fineToMinor(toFine(snapshot.mrr))), snapshot.currency, locale);
  const churnShare = churn?.outOf ? divide(wholeRatio(churn.lost), wholeRatio(churn.outOf)) : null;
  const gap = notConvertedText(convertedMrr);

  return (
    <RowGroup
      title="Subscriptions"
      footer="Churn is the subscribers lost in the last 28 days, out of those at their start.">
      <FactRow name="MRR" value={mrr} isStrong testID="source-mrr" />
      {snapshot.currency !== currency && (
        <FactRow
          name={`In ${currency}`}
          value={gap ? DASH : formatMoney(convertedMrr.minor, currency, locale)}>
          <Caveat text={gap} />
        </FactRow>
      )}
      <FactRow
        name="Active subscribers"
        value={formatCount(activeSubscribers, locale)}
        testID="source-subscribers"
      />
      <FactRow
        name="Active trials"
        value={formatCount(activeTrials, locale)}
        testID="source-trials"
      />
      <FactRow
        name="Churn"
        value={churnShare ? formatPercent(churnShare, locale, 2) : DASH}
        testID="source-churn"
      />
    </RowGroup>
  );
}
