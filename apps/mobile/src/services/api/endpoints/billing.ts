import type { PlanOverview } from '@kinrelay/shared/billing/billingSchemas';
import { apiClient } from '@/services/api/apiClient';

export async function fetchPlanOverview(): Promise<PlanOverview> {
  return (await apiClient.get<PlanOverview>('/billing/plan')).data;
}

export async function postReceipt(receipt: string): Promise<void> {
  await apiClient.post('/billing/receipts', { receipt });
}
