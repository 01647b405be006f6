import { useChangedDraftCount } from '@/features/records/hooks/useUnfinishedDrafts';
import { useStaffPlanDraftCount } from '@/features/staffPlans/store/useStaffPlanDraftStore';
import { useUnsyncedCount } from '@/store/useEditQueueStore';
import { useWaitingUploadCount } from '@/store/useUploadQueueStore';

/** Describes what exists only on this phone, as "2 changes and 1 upload". Empty when nothing does. */
export function useUnsentWorkSummary(): string {
  const countByNoun = {
    change: useUnsyncedCount(),
    draft: useChangedDraftCount() + useStaffPlanDraftCount(),
    upload: useWaitingUploadCount(),
  };
  return Object.entries(countByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => `${count} ${noun}${count === 1 ? '' : 's'}`)
    .join(' and ');
}
