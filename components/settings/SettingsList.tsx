import Constants from 'expo-constants';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Shield from 'lucide-react-native/icons/shield';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Badge } from '@/components/ui/Badge';
import { CurrencyRow } from '@/components/ui/CurrencyRow';
import { LinkRow } from '@/components/ui/LinkRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useSaved } from '@/hooks/useSaved';

import { DeleteAllRow } from './DeleteAllRow';

interface SettingsListProps {
  /** The groups that other parts of the app own. */
  children: ReactNode;
}

export function SettingsList({ children }: SettingsListProps): ReactElement {
  const hasDamage = useSaved(({ damaged }) => damaged.length > 0);

  return (
    <Screen title="Settings">
      <RowGroup title="Currency">
        <CurrencyRow />
        <LinkRow glyph={ArrowLeftRight} title="Exchange rates" to="/rates" testID="open-rates" />
      </RowGroup>
      {children}
      <RowGroup title="At a glance">
        <LinkRow glyph={LayoutGrid} title="Widgets" to="/widgets" testID="open-widgets" />
        <LinkRow glyph={Watch} title="Watch" to="/watch" testID="open-watch" />
      </RowGroup>
      <RowGroup title="Your data">
        <LinkRow glyph={Shield} title="Privacy" to="/privacy" testID="open-privacy" />
        <LinkRow
          glyph={HardDrive}
          title="Storage"
          trailing={hasDamage ? <Badge label="Check" tone="negative" /> : undefined}
          to="/storage"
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
