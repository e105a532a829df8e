import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useCredentialForm } from '@/hooks/useCredentialForm';
import type { Connection } from '@/lib/connections/connection';
import type { Provider } from '@/lib/sources/kit/provider';

import { GoogleSignIn } from './GoogleSignIn';
import { HistoryDialog } from './HistoryDialog';
import { KeyFields } from './KeyFields';

interface CredentialSheetProps {
  provider: Provider;
  editing?: Connection;
  onSaved: () => void;
  onClose: () => void;
  onBack?: () => void;
}

/** The one form that adds and edits, drawn from the provider's description. */
export function CredentialSheet({
  provider,
  editing,
  onSaved,
  onClose,
  onBack,
}: CredentialSheetProps): ReactElement {
  const form = useCredentialForm(provider, editing, onSaved);
  const { guarded, dialog } = useDiscardGuard(form.isDirty);
  const auth = editing?.mode === 'sample' ? null : provider.auth;
  const label = form.field('label');
  const { isRenaming } = form;
  // Beside Google's button, Save appears only once there is a new label to save.
  const canSubmit = auth?.kind !== 'oauthRefresh' || (isRenaming && form.isDirty);

  return (
    <Sheet
      title={provider.name}
      onClose={guarded(onClose)}
      onBack={onBack && guarded(onBack)}
      footer={
        canSubmit && (
          <>
            {form.failure && (
              <Callout
                tone="negative"
                glyph={CircleAlert}
                text={form.failure}
                testID="test-failure"
              />
            )}
            <Button
              label={isRenaming ? 'Save' : form.isTesting ? 'Testing…' : 'Test connection'}
              busy={form.isTesting}
              onPress={form.submit}
              testID="test-connection"
            />
          </>
        )
      }>
      {auth?.kind === 'apiKey' && <KeyFields auth={auth} form={form} />}
      <Field label="Label (optional)" placeholder={provider.name} testID="field-label" {...label} />
      {auth?.kind === 'oauthRefresh' && (
        <GoogleSignIn
          provider={provider}
          label={label.value}
          editingId={editing?.id}
          disabled={label.error !== undefined}
          onConnected={onSaved}
        />
      )}
      {auth?.kind === 'apiKey' && (
        <Text variant="caption" tone="muted">
          {Platform.OS === 'web'
            ? `A browser has no keychain, so the key is kept only until this page reloads. It is sent only to ${provider.name}.`
            : `The key stays in this device’s keychain, and is sent only to ${provider.name}.`}
        </Text>
      )}
      <HistoryDialog question={form.question} />
      {dialog}
    </Sheet>
  );
}
