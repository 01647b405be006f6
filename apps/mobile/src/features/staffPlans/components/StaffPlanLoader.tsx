import { getErrorCodeMessage } from '@kinrelay/shared/common/errorMessages';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { StaffPlan } from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import type { ComponentType, ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import type { StaffPlanKey } from '@/services/api/endpoints/staffPlans';

export interface StaffPlanProps {
  record: RecordSnapshot;
  plan: StaffPlan;
}

interface StaffPlanLoaderProps extends StaffPlanKey {
  /** The screen's title while there is no plan to show. */
  title: string;
  /** Renders the whole `Screen`. */
  component: ComponentType<StaffPlanProps>;
}

export function StaffPlanLoader({
  recordId,
  planId,
  title,
  component: Component,
}: StaffPlanLoaderProps): ReactNode {
  return (
    <RecordLoader recordId={recordId} title={title}>
      {(record) => {
        const plan = record.staffPlans.find(({ id }) => id === planId);
        return plan ? (
          <Component key={planId} record={record} plan={plan} />
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="clipboard-off-outline"
              title="This plan is not available"
              message={getErrorCodeMessage('staff_plan_not_found')}
            />
          </Screen>
        );
      }}
    </RecordLoader>
  );
}
