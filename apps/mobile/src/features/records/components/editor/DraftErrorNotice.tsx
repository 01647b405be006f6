import { getScopeFields } from '@kinrelay/shared/records/scopeFields';
import { listInvalidKeys } from '@kinrelay/shared/records/validateFields';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/shallow';
import { Notice } from '@/components/ui/Notice';
import { selectDraft, useDraftStore, type DraftTarget } from '../../store/useDraftStore';

interface DraftErrorNoticeProps {
  target: DraftTarget;
}

/** Names the invalid fields beside the main button, because they may be scrolled out of view. */
export function DraftErrorNotice({ target }: DraftErrorNoticeProps): ReactNode {
  const invalidKeys = useDraftStore(
    useShallow((state) => listInvalidKeys(selectDraft(state, target)?.errors ?? {}))
  );
  if (invalidKeys.length === 0) {
    return null;
  }
  const labels = Object.entries(getScopeFields(target.scope))
    .filter(([key]) => invalidKeys.includes(key))
    .map(([, { label }]) => `“${label}”`);
  const message =
    labels.length > 0 ? `Check ${labels.join(', ')}.` : 'Update the app to change this.';
  return <Notice tone="error" message={message} />;
}
