import type { ReactElement } from 'react';

import { FittedText } from '@/components/ui/FittedText';
import { PeriodsCard } from '@/components/ui/PeriodsCard';
import { useLocale } from '@/hooks/useMoment';
import type { Period } from '@/lib/calendar/periods';
import type { MoneyMode } from '@/lib/connections/connection';
import type { CurrencyCode } from '@/lib/money/currencies';
import { formatMoney } from '@/lib/money/format';
import type { SourceAccount } from '@/lib/overview/source-account';

/** More than this are left to the statement below. */
const MOST_CURRENCIES = 4;

interface SourceFiguresProps {
  account: SourceAccount;
  currency: CurrencyCode;
  mode: MoneyMode;
  lag: string | null;
}

/** The hero card again: converted, with the amounts in their own currencies below. */
export function SourceFigures({ account, currency, mode, lag }: SourceFiguresProps): ReactElement {
  const locale = useLocale();

  function native(period: Period): ReactElement[] {
    const statements = account.statements[period];
    if (statements.every((it) => it.currency === currency)) return [];
    const lines = statements.map((it) => formatMoney(it.netMinor, it.currency, locale));
    const more = lines.length - MOST_CURRENCIES + 1;
    const shown = more > 1 ? [...lines.slice(0, -more), `and ${more} more`] : lines;
    return shown.map((line, index) => (
      <FittedText key={index} variant="label" tone="muted" numeric>
        {line}
      </FittedText>
    ));
  }

  return (
    <PeriodsCard
      idPrefix="source"
      totals={account.totals}
      currency={currency}
      mode={mode}
      lag={lag}
      context={{ today: native('today'), month: native('month'), last28: native('last28') }}
    />
  );
}
