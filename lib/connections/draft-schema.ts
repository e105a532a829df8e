import { type AnyObjectSchema, object, string, type StringSchema } from 'yup';

import type { Provider } from '@/lib/sources/kit/provider';

import { type Draft, type DraftField, problemWith, tidyDraft } from './draft';

const BLANK: Draft = { secret: '', accountRef: '', label: '' };

/** The credential form's schema. With `hasSavedKey`, an empty key means "keep the saved one". */
export function draftSchema(provider: Provider, hasSavedKey: boolean): AnyObjectSchema {
  function rule(field: DraftField): StringSchema {
    return string().test(field, (text = '', context) => {
      const draft = tidyDraft(provider, { ...BLANK, [field]: text });
      if (field === 'secret' && hasSavedKey && draft.secret === '') return true;
      const problem = problemWith(provider, field, draft);
      return problem === null || context.createError({ message: () => problem });
    });
  }
  return object({ secret: rule('secret'), accountRef: rule('accountRef'), label: rule('label') });
}
