import type { ReactElement } from 'react';

import { Field } from '@/components/ui/Field';
import type { CredentialForm } from '@/hooks/useCredentialForm';
import type { KeyAuth } from '@/lib/sources/kit/provider';

interface KeyFieldsProps {
  auth: KeyAuth;
  form: CredentialForm;
}

export function KeyFields({ auth: { key, account }, form }: KeyFieldsProps): ReactElement {
  return (
    <>
      <Field
        secret
        label={key.label}
        placeholder={form.hasSavedKey ? 'Leave empty to keep the saved one' : key.placeholder}
        hint={key.help}
        testID="field-secret"
        {...form.field('secret')}
      />
      {account && (
        <Field
          label={account.label}
          placeholder={account.placeholder}
          hint={account.help}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode={/^\d+$/.test(account.placeholder) ? 'numeric' : 'text'}
          testID="field-account"
          {...form.field('accountRef')}
        />
      )}
    </>
  );
}
