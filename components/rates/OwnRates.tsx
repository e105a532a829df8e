import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAttempt } from '@/components/ui/useAttempt';
import { useLocale } from '@/hooks/useMoment';
import { formatDay } from '@/lib/calendar/format';
import { typedRateText } from '@/lib/overview/rates-in-use';
import type { OwnRate } from '@/lib/rates/rate-book';
import { runtime } from '@/lib/runtime/app-runtime';

interface OwnRatesProps {
  rates: readonly OwnRate[];
}

export function OwnRates({ rates }: OwnRatesProps): ReactElement | null {
  const locale = useLocale();
  const { busy, run } = useAttempt();
  const [going, setGoing] = useState<OwnRate | null>(null);
  if (rates.length === 0) return null;

  return (
    <>
      <RowGroup
        title="Your rates"
        footer="Each applies from its date until your next one for that pair.">
        {[...rates]
          .sort((a, b) => (a.date < b.date ? 1 : -1))
          .map((rate) => (
            <Row
              key={rate.from + rate.to + rate.date}
              title={typedRateText(rate, locale)}
              subtitle={`From ${formatDay(rate.date, locale, 'full')}`}
              trailing={
                <IconButton
                  variant="plain"
                  glyph={Trash2}
                  label={`Remove ${typedRateText(rate, locale)}`}
                  onPress={() => setGoing(rate)}
                  testID="remove-rate"
                />
              }
            />
          ))}
      </RowGroup>
      {going && (
        <ConfirmDialog
          open
          danger
          glyph={Trash2}
          title={`Remove ${typedRateText(going, locale)}?`}
          message="Figures that use it go back to the rate before it."
          confirmLabel="Remove"
          busy={busy}
          onConfirm={() => void run(() => runtime.removeOwnRate(going)).then(() => setGoing(null))}
          onCancel={() => setGoing(null)}
        />
      )}
    </>
  );
}
