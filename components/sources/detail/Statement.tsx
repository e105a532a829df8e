import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Caveat } from '@/components/ui/Caveat';
import { FactRow } from '@/components/ui/FactRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocale } from '@/hooks/useMoment';
import { type CurrencyCode, currencyName } from '@/lib/money/currencies';
import { formatMoney } from '@/lib/money/format';
import { describeRates } from '@/lib/overview/rates-in-use';
import { DASH } from '@/lib/overview/wording';
import type { CurrencyStatement } from '@/lib/totals/statement';

interface StatementProps {
  statement: CurrencyStatement;
  displayCurrency: CurrencyCode;
}

/** One currency's way from sales to the converted figure. */
export function Statement({ statement, displayCurrency }: StatementProps): ReactElement {
  const router = useRouter();
  const locale = useLocale();
  const { currency, earnedMinor, refundedMinor, adsMinor, netMinor, converted } = statement;
  const money = (minor: bigint): string => formatMoney(minor, currency, locale);
  const isForeign = currency !== displayCurrency;
  const rates = describeRates(converted.conversions, locale);
  const hasGap = converted.notConverted.length > 0;

  return (
    <RowGroup title={`${currency} · ${currencyName(currency)}`} testID={`statement-${currency}`}>
      <FactRow name="Earned" value={money(earnedMinor)} />
      {adsMinor !== 0n && adsMinor !== earnedMinor && (
        <FactRow name="Of which ads" value={money(adsMinor)} />
      )}
      {refundedMinor !== 0n && <FactRow name="Refunds" value={money(refundedMinor)} />}
      <FactRow name="Total" value={money(netMinor)} isStrong />
      {isForeign && (
        <FactRow
          name={`In ${displayCurrency}`}
          value={hasGap && !rates ? DASH : formatMoney(converted.minor, displayCurrency, locale)}
          isStrong>
          <Caveat text={hasGap ? (rates ? 'Partly not converted' : 'Not converted') : null} />
        </FactRow>
      )}
      {isForeign && (
        <Row
          title={rates?.title ?? 'Add a rate'}
          subtitle={rates?.detail}
          chevron
          onPress={() => router.navigate(`/rate/${currency}`)}
        />
      )}
    </RowGroup>
  );
}
