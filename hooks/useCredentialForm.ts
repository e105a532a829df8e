import { useFormik } from 'formik';
import { useEffect, useMemo, useRef, useState } from 'react';

import type { Connection } from '@/lib/connections/connection';
import { type DraftField, DraftProblem, tidyDraft } from '@/lib/connections/draft';
import { draftSchema } from '@/lib/connections/draft-schema';
import { type HistoryChoice, isOnlyRenaming } from '@/lib/connections/edit';
import { toFault } from '@/lib/faults/fault';
import { runtime } from '@/lib/runtime/app-runtime';
import type { Provider } from '@/lib/sources/kit/provider';

interface FieldBinding {
  value: string;
  error: string | undefined;
  editable: boolean;
  onChangeText(text: string): void;
  onSubmitEditing(): void;
}

export interface HistoryQuestion {
  readonly isCertain: boolean;
  answer(choice: HistoryChoice): void;
}

export interface CredentialForm {
  field(name: DraftField): FieldBinding;
  submit(): void;
  /** Why the test failed, where no one field is the cause. */
  readonly failure: string | undefined;
  readonly isTesting: boolean;
  readonly isDirty: boolean;
  /** An empty key field keeps the saved key. */
  readonly hasSavedKey: boolean;
  /** Saving will test nothing. */
  readonly isRenaming: boolean;
  readonly question: HistoryQuestion | null;
}

/** Adds a connection, or changes `editing`. Leaving the form ends a test that is under way. */
export function useCredentialForm(
  provider: Provider,
  editing: Connection | undefined,
  onSaved: () => void
): CredentialForm {
  const hasSavedKey = editing !== undefined && editing.lastError?.kind !== 'keyMissing';
  const attempt = useRef<AbortController>(null);
  useEffect(() => () => attempt.current?.abort(), []);

  const [question, setQuestion] = useState<HistoryQuestion | null>(null);
  function ask(isCertain: boolean): Promise<HistoryChoice> {
    return new Promise<HistoryChoice>((answer) => setQuestion({ isCertain, answer })).finally(() =>
      setQuestion(null)
    );
  }

  const form = useFormik<Record<DraftField, string>>({
    initialValues: {
      secret: '',
      accountRef: editing?.account.ref ?? '',
      label: editing?.label ?? '',
    },
    validationSchema: useMemo(() => {
      const schema = draftSchema(provider, hasSavedKey);
      return editing?.mode === 'sample' ? schema.pick(['label']) : schema;
    }, [provider, hasSavedKey, editing?.mode]),
    async onSubmit(draft, { setFieldError, setStatus }) {
      const { signal } = (attempt.current = new AbortController());
      setStatus(undefined);
      try {
        if (editing) await runtime.editConnection(editing.id, draft, signal, ask);
        else await runtime.addConnection(provider.type, draft, signal);
        if (!signal.aborted) onSaved();
      } catch (error) {
        if (error instanceof DraftProblem) setFieldError(error.field, error.message);
        else setStatus(toFault(error).message);
      }
    },
  });

  function submit(): void {
    if (!form.isSubmitting) void form.submitForm();
  }

  return {
    field: (name) => ({
      value: form.values[name],
      // A label is told that it is too long at once; the others wait for a first try.
      error: form.submitCount > 0 || name === 'label' ? form.errors[name] : undefined,
      editable: !form.isSubmitting,
      onChangeText(text) {
        form.setStatus(undefined);
        void form.setFieldValue(name, text);
      },
      onSubmitEditing: submit,
    }),
    submit,
    failure: typeof form.status === 'string' ? form.status : undefined,
    isTesting: form.isSubmitting,
    isDirty: form.dirty,
    hasSavedKey,
    isRenaming: editing !== undefined && isOnlyRenaming(editing, tidyDraft(provider, form.values)),
    question,
  };
}
