import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SourceDisc } from '@/components/ui/SourceDisc';
import { showToast } from '@/components/ui/toast';
import { useGoBack } from '@/hooks/useGoBack';
import { PROVIDERS } from '@/lib/sources/registry';

import { CredentialSheet } from './CredentialSheet';

interface AddSourceSheetProps {
  /** Skips the choice of type. */
  initialType?: string;
}

export function AddSourceSheet({ initialType }: AddSourceSheetProps): ReactElement {
  const router = useRouter();
  const close = useGoBack('/sources');
  const [type, setType] = useState(initialType);
  const chosen = PROVIDERS.find((provider) => provider.type === type);

  if (chosen) {
    return (
      <CredentialSheet
        provider={chosen}
        onBack={() => setType(undefined)}
        onClose={close}
        onSaved={() => {
          showToast(`Added ${chosen.name}`, 'positive');
          router.dismissTo('/sources');
        }}
      />
    );
  }

  return (
    <Sheet title="Add source" onClose={close}>
      <RowGroup>
        {PROVIDERS.map((provider) => (
          <Row
            key={provider.type}
            leading={<SourceDisc type={provider.type} />}
            title={provider.name}
            subtitle={provider.category}
            chevron
            onPress={() => setType(provider.type)}
            testID={`type-${provider.type}`}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
