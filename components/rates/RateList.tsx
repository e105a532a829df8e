import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactElement, useMemo } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Caveat } from '@/components/ui/Caveat';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';
import { useLocale } from '@/hooks/useMoment';
import { useOverview } from '@/hooks/useOverview';
import { useSaved, useSources } from '@/hooks/useSaved';
import { describeRates, pairsInUse } from '@/lib/overview/rates-in-use';

import { OwnRates } from './OwnRates';
import { RateAddressCard } from './RateAddressCard';

export function RateList(): ReactElement {
  const router = useRouter();
  const locale = useLocale();
  const { view } = useOverview();
  const sources = useSources();
  const ownRates = useSaved((saved) => saved.ownRates);
  const pairs = useMemo(() => pairsInUse(sources, view), [sources, view]);

  return (
    <Screen title="Exchange rates" onBack={useGoBack('/settings')}>
      {pairs.length === 0 ? (
        <EmptyState
          glyph={ArrowLeftRight}
          title="No rates in use"
          message={`Rates appear here once a source earns in a currency other than ${view.currency}.`}
        />
      ) : (
        <RowGroup
          title="In use today"
          footer="Each amount is converted at the latest rate on or before its own date. Tap a rate to enter your own.">
          {pairs.map(({ currency, today, hasGap }) => {
            const rate = describeRates(today ? [today] : [], locale);
            return (
              <Row
                key={currency}
                title={rate?.title ?? `${currency} to ${view.currency}`}
                subtitle={
                  <>
                    {rate && (
                      <Text variant="caption" tone="muted">
                        {rate.detail}
                      </Text>
                    )}
                    <Caveat
                      text={
                        !hasGap
                          ? null
                          : rate
                            ? 'Earlier days not converted'
                            : 'No rate: not converted'
                      }
                    />
                  </>
                }
                chevron
                onPress={() => router.navigate(`/rate/${currency}`)}
                testID={`rate-${currency}`}
              />
            );
          })}
        </RowGroup>
      )}
      <OwnRates rates={ownRates} />
      <RateAddressCard />
    </Screen>
  );
}
