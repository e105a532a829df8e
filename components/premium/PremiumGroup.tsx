import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { IconDisc } from '@/components/ui/IconDisc';
import { LinkRow } from '@/components/ui/LinkRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { showToast } from '@/components/ui/toast';
import { useIsPremium } from '@/hooks/usePremium';
import { usePurchase } from '@/hooks/usePurchase';

export function PremiumGroup(): ReactElement {
  const { start, busy } = usePurchase(({ text, tone }) => showToast(text, tone));

  return (
    <RowGroup title="Premium">
      {useIsPremium() ? (
        <Row
          leading={<IconDisc glyph={Sparkles} />}
          title="Premium"
          trailing={<Badge label="Active" tone="positive" />}
          testID="premium-status"
        />
      ) : (
        <LinkRow
          glyph={Sparkles}
          title="Upgrade"
          subtitle="You are on the free tier"
          to="/paywall"
          testID="upgrade"
        />
      )}
      <Row
        leading={<IconDisc glyph={RotateCcw} />}
        title={busy ? 'Restoring…' : 'Restore purchases'}
        disabled={busy !== null}
        onPress={() => start('restore')}
        testID="restore"
      />
    </RowGroup>
  );
}
