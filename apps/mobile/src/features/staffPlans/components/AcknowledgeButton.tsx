import { createFingerprint, listChangeLabels } from '@kinrelay/shared/exports/fingerprints';
import { listStaffPlanParts } from '@kinrelay/shared/staffPlans/acknowledgement';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { acknowledgeStaffPlan } from '@/services/api/endpoints/staffPlans';
import { syncRecord } from '@/store/syncRecords';
import type { StaffPlanProps } from './StaffPlanLoader';

/** Also names a change that arrives during reading, which may be in a part already scrolled past. */
export function AcknowledgeButton({ record, plan }: StaffPlanProps): ReactNode {
  const parts = listStaffPlanParts(record, plan.fields);
  const [initialFingerprint] = useState(() => createFingerprint(parts));
  const [firstLabel, ...otherLabels] = listChangeLabels(parts, initialFingerprint);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      acknowledgeStaffPlan({ recordId: record.id, planId: plan.id }, createFingerprint(parts)),
    onSettled: () => syncRecord(record.id),
  });
  const suffix = otherLabels.length > 0 ? `, and ${otherLabels.length} more` : '';
  return (
    <>
      {firstLabel ? (
        <Notice tone="warning" isAnnounced title="Just changed" message={firstLabel + suffix} />
      ) : null}
      <ErrorNotice error={error} />
      <Button label="I have read this plan" icon="check" isLoading={isPending} onPress={mutate} />
    </>
  );
}
