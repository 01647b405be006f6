import type { FormScope } from '@kinrelay/shared/records/scopes';
import { useEffect } from 'react';
import { publishFormDraft } from '../store/publishFormDraft';
import { pruneDraft, selectDraft, useDraftStore, type FormTarget } from '../store/useDraftStore';
import { shallow } from 'zustand/shallow';

const AUTOSAVE_DELAY_MS = 1500;

/** Publishes a form's draft once typing has stopped, and when the form closes. */
export function useFormAutosave(recordId: string, scope: FormScope): void {
  useEffect(() => {
    const target: FormTarget = { recordId, scope, itemId: null };
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useDraftStore.subscribe((state, previousState) => {
      const fields = selectDraft(state, target)?.fields;
      if (fields && !shallow(fields, selectDraft(previousState, target)?.fields)) {
        clearTimeout(timer);
        timer = setTimeout(() => publishFormDraft(target), AUTOSAVE_DELAY_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      void publishFormDraft(target).then(() => pruneDraft(target));
    };
  }, [recordId, scope]);
}
