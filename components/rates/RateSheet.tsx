import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Segment } from '@/components/ui/Segment';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useAttempt } from '@/components/ui/useAttempt';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import { useLocale } from '@/hooks/useMoment';
import { useOverview } from '@/hooks/useOverview';
import { useOwnRateForm } from '@/hooks/useOwnRateForm';
import { useSources } from '@/hooks/useSaved';
import type { CurrencyCode } from '@/lib/money/currencies';
import { describeRates, pairsInUse } from '@/lib/overview/rates-in-use';
import { runtime } from '@/lib/runtime/app-runtime';

const STARTS = [
  { value: 'today', label: 'Today' },
  { value: 'month', label: 'This month' },
  { value: 'all', label: 'All history' },
] as const;

interface RateSheetProps {
  currency: CurrencyCode;
}

/** One pair: a form for the user's own rate, and every rate behind the figures. */
export function RateSheet({ currency }: RateSheetProps): ReactElement {
  const locale = useLocale();
  const { view } = useOverview();
  const sources = useSources();
  const pair = useMemo(
    () => pairsInUse(sources, view).find((it) => it.currency === currency),
    [sources, view, currency]
  );
  const form = useOwnRateForm(currency, view, pair?.hasGap ?? false);
  const close = useGoBack('/rates');
  const { guarded, dialog } = useDiscardGuard(form.text !== '');
  const { busy, run } = useAttempt();

  async function save(): Promise<void> {
    const rate = form.submit();
    if (!rate || !(await run(() => runtime.saveOwnRate(rate)))) return;
    showToast('Rate saved', 'positive');
    close();
  }

  return (
    <Sheet
      title={`${currency} to ${view.currency}`}
      onClose={guarded(close)}
      footer={
        <Button label="Use my rate" busy={busy} onPress={() => void save()} testID="save-rate" />
      }>
      <Field
        label={`Your rate: ${form.to} for 1 ${form.from}`}
        placeholder={form.example}
        inputMode="decimal"
        value={form.text}
        onChangeText={form.setText}
        onSubmitEditing={() => void save()}
        error={form.error}
        hint={form.reading}
        testID="field-rate"
      />
      {form.doubt && <Callout tone="warning" text={form.doubt} />}
      <Button
        variant="plain"
        className="-my-2"
        glyph={ArrowLeftRight}
        label={`Enter ${form.from} for 1 ${form.to} instead`}
        onPress={form.swap}
        testID="swap-rate"
      />
      <Text variant="label">Use it for</Text>
      <Segment label="Use it for" options={STARTS} value={form.start} onChange={form.setStart} />
      <Text variant="caption" tone="muted">
        {form.reach}
      </Text>
      {pair && pair.used.length > 0 && (
        <RowGroup title="Rates behind your figures">
          {pair.used.map((conversion, index) => {
            const { title = '', detail } = describeRates([conversion], locale) ?? {};
            return <Row key={index} title={title} subtitle={detail} />;
          })}
        </RowGroup>
      )}
      {dialog}
    </Sheet>
  );
}
