import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { showToast } from '@/components/ui/toast';
import { useGoBack } from '@/hooks/useGoBack';
import { useSource } from '@/hooks/useSaved';
import { providerOf } from '@/lib/sources/registry';

import { CredentialSheet } from './CredentialSheet';

interface EditSourceSheetProps {
  id: string;
}

export function EditSourceSheet({ id }: EditSourceSheetProps): ReactElement {
  const connection = useSource(id)?.connection;
  const close = useGoBack(`/source/${id}`);
  if (!connection) return <Redirect href="/sources" />;

  return (
    <CredentialSheet
      provider={providerOf(connection.type)}
      editing={connection}
      onClose={close}
      onSaved={() => {
        showToast('Saved', 'positive');
        close();
      }}
    />
  );
}
