import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/useAttempt';
import { runtime } from '@/lib/runtime/app-runtime';
import { DOCUMENTS, isDocumentName } from '@/lib/storage/documents';
import type { DamagedRecord } from '@/lib/storage/saved';

const ADVICE = {
  newer:
    'A newer version of the app saved this. Update the app to open it. It has not been changed.',
  unreadable:
    'It has not been changed. Try again, also after restarting the device. If it stays unreadable, remove it and set it up again.',
};

interface DamagedRecordCardProps {
  record: DamagedRecord;
}

export function DamagedRecordCard({
  record: { key, damage },
}: DamagedRecordCardProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const { busy, run } = useAttempt();
  const title = isDocumentName(key) ? DOCUMENTS[key].title : 'One of your sources';

  return (
    <Card className="gap-3 p-5" testID="damaged-record">
      <Text level={2} variant="heading">{`${title} cannot be read`}</Text>
      <Text tone="muted">{ADVICE[damage]}</Text>
      <Button
        variant="secondary"
        label="Try again"
        busy={busy}
        onPress={() => void run(runtime.reload)}
      />
      <Button
        variant="danger"
        label="Remove"
        onPress={() => setIsAsking(true)}
        testID="discard-record"
      />
      <ConfirmDialog
        open={isAsking}
        danger
        glyph={Trash2}
        title="Remove the unreadable data?"
        message="This cannot be undone. A source that you add again starts with its last 35 days."
        confirmLabel="Remove"
        busy={busy}
        onConfirm={() => void run(() => runtime.discardDamaged(key)).then(() => setIsAsking(false))}
        onCancel={() => setIsAsking(false)}
      />
    </Card>
  );
}
