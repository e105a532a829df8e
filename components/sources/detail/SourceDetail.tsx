import { useIsFocused } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useEffectEvent, useMemo } from 'react';

import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { Callout } from '@/components/ui/Callout';
import { StatusLine } from '@/components/ui/StatusLine';
import { useSyncNow } from '@/components/ui/useSyncNow';
import { useGoBack } from '@/hooks/useGoBack';
import { useLocale } from '@/hooks/useMoment';
import { useOverview } from '@/hooks/useOverview';
import { useSource } from '@/hooks/useSaved';
import { titleOf } from '@/lib/connections/naming';
import { lagOf } from '@/lib/overview/lag';
import { remarksOn, sourceAccountOf } from '@/lib/overview/source-account';
import { latestSnapshot } from '@/lib/totals/recurring';

import { HowCounted } from './HowCounted';
import { SampleFailures } from './SampleFailures';
import { SourceActions } from './SourceActions';
import { SourceFigures } from './SourceFigures';
import { SourceTrouble } from './SourceTrouble';
import { Statements } from './Statements';
import { Subscriptions } from './Subscriptions';

interface SourceDetailProps {
  id: string;
}

export function SourceDetail({ id }: SourceDetailProps): ReactElement | null {
  const source = useSource(id);
  const overview = useOverview();
  const { view } = overview;
  const locale = useLocale();
  const goBack = useGoBack('/sources');
  const { busy, sync } = useSyncNow();
  const account = useMemo(() => source && sourceAccountOf(source, view), [source, view]);

  const isGone = useIsFocused() && !source;
  const leave = useEffectEvent(goBack);
  useEffect(() => {
    if (isGone) leave();
  }, [isGone]);
  if (!source || !account) return null;

  const { connection } = source;
  const snapshot = latestSnapshot(source.history);
  return (
    <Screen
      wide
      title={titleOf(connection)}
      subtitle={<StatusLine connection={connection} />}
      onBack={goBack}
      onRefresh={() => sync(id)}
      refreshing={busy}>
      <Columns
        start={
          <>
            {connection.enabled && connection.lastError && (
              <SourceTrouble connection={connection} error={connection.lastError} />
            )}
            <SourceFigures
              account={account}
              currency={view.currency}
              mode={connection.mode}
              lag={lagOf([source], view, locale)}
            />
            {remarksOn(source, overview, locale).map(({ text, tone }) => (
              <Callout
                key={text}
                tone={tone}
                glyph={tone === 'warning' ? TriangleAlert : Info}
                text={text}
              />
            ))}
            {snapshot && (
              <Subscriptions
                snapshot={snapshot}
                convertedMrr={account.totals.recurring.mrr}
                currency={view.currency}
              />
            )}
            <Statements account={account} currency={view.currency} />
          </>
        }
        end={
          <>
            <HowCounted connection={connection} />
            <SourceActions connection={connection} />
            {connection.mode === 'sample' && <SampleFailures connection={connection} />}
          </>
        }
      />
    </Screen>
  );
}
