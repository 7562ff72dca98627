import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { discardFormDraft, parseDraftValues } from '@/stores/formDraftActions';
import { draftValuesChanged } from '@/stores/formDraftsSlice';
import { useAppStore } from '@/stores/hooks';

/**
 * Keeps the values of a form across a restart of the app, and restores them as unsaved changes.
 * Returns the function that discards the draft, with any photos stored under the same `draftId`.
 */
export function useFormDraft<Values extends FieldValues>(
  draftId: string,
  { getValues, reset, subscribe }: Pick<UseFormReturn<Values>, 'getValues' | 'reset' | 'subscribe'>,
): () => void {
  const store = useAppStore();

  useEffect(() => {
    const initialJson = JSON.stringify(getValues());
    const draftValues = parseDraftValues<Values>(store.getState(), draftId);
    if (draftValues) reset({ ...getValues(), ...draftValues }, { keepDefaultValues: true });

    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        store.dispatch(
          draftValuesChanged({ draftId, valuesJson: json === initialJson ? undefined : json }),
        );
      },
    });
  }, [draftId, getValues, reset, store, subscribe]);

  return () => store.dispatch(discardFormDraft(draftId));
}
