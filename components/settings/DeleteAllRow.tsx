import { useRouter } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { showToast } from '@/components/ui/toast';
import { useAttempt } from '@/components/ui/useAttempt';
import { runtime } from '@/lib/runtime/app-runtime';

export function DeleteAllRow(): ReactElement {
  const router = useRouter();
  const [isAsking, setIsAsking] = useState(false);
  const { busy, run } = useAttempt();

  async function erase(): Promise<void> {
    const isErased = await run(runtime.deleteAllData);
    setIsAsking(false);
    if (!isErased) return;
    showToast('All data deleted', 'positive');
    router.navigate('/');
  }

  return (
    <>
      <Row
        leading={<IconDisc glyph={Trash2} tone="negative" />}
        title="Delete all data"
        tone="negative"
        onPress={() => setIsAsking(true)}
        testID="delete-all"
      />
      <ConfirmDialog
        open={isAsking}
        danger
        glyph={Trash2}
        title="Delete all data?"
        message="Every source, key, figure, rate and privacy choice of yours is removed from this device. This cannot be undone."
        confirmLabel="Delete all"
        busy={busy}
        onConfirm={() => void erase()}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
