import { useShallow } from 'zustand/shallow';
import {
  listChangedKeys,
  useDraftStore,
  type Draft,
  type DraftTarget,
} from '../store/useDraftStore';

/** A form publishes itself unless it has an error; a list item waits for "Done". */
function isUnfinished(draft: Draft): boolean {
  const needsUser = draft.target.itemId !== null || Object.keys(draft.errors).length > 0;
  return needsUser && listChangedKeys(draft).length > 0;
}

/** Returns the targets in one record whose changes have not left this phone and will not by themselves. */
export function useUnfinishedDrafts(recordId: string): DraftTarget[] {
  return useDraftStore(
    useShallow(({ drafts }) =>
      Object.values(drafts)
        .filter((draft) => draft.target.recordId === recordId && isUnfinished(draft))
        .map(({ target }) => target)
    )
  );
}

/** Counts the drafts with typed changes, which signing out would discard. */
export function useChangedDraftCount(): number {
  return useDraftStore(
    ({ drafts }) =>
      Object.values(drafts).filter((draft) => listChangedKeys(draft).length > 0).length
  );
}
