import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Badge } from '@/components/ui/Badge';
import { CurrencyRow } from '@/components/ui/CurrencyRow';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useSaved } from '@/hooks/useSaved';

import { DeleteAllRow } from './DeleteAllRow';

interface SettingsListProps {
  /** The groups that other parts of the app own. */
  children: ReactNode;
  privacyRow: ReactElement;
}

export function SettingsList({ children, privacyRow }: SettingsListProps): ReactElement {
  const router = useRouter();
  const hasDamage = useSaved(({ damaged }) => damaged.length > 0);

  return (
    <Screen title="Settings">
      <RowGroup title="Currency">
        <CurrencyRow />
        <Row
          leading={<IconDisc glyph={ArrowLeftRight} />}
          title="Exchange rates"
          chevron
          onPress={() => router.navigate('/rates')}
          testID="open-rates"
        />
      </RowGroup>
      {children}
      <RowGroup title="Your data">
        {privacyRow}
        <Row
          leading={<IconDisc glyph={HardDrive} />}
          title="Storage"
          trailing={hasDamage ? <Badge label="Check" tone="negative" /> : undefined}
          chevron
          onPress={() => router.navigate('/storage')}
          testID="open-storage"
        />
        <DeleteAllRow />
      </RowGroup>
      <Text variant="caption" tone="muted" className="text-center">
        {`Creator Revenue ${Constants.expoConfig?.version ?? ''}`}
      </Text>
    </Screen>
  );
}
