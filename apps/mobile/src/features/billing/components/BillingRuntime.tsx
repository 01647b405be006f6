import { useEffect, type ReactNode } from 'react';
import { postReceipt } from '@/services/api/endpoints/billing';
import { getServices } from '@/services/Services';
import { queryClient } from '@/store/queryClient';
import { syncRecords } from '@/store/syncRecords';
import { PLAN_OVERVIEW_QUERY } from '../planOverviewQuery';
import { UpgradeDialog } from './UpgradeDialog';

async function redeemReceipt(receipt: string): Promise<void> {
  await postReceipt(receipt);
  await Promise.all([queryClient.invalidateQueries(PLAN_OVERVIEW_QUERY), syncRecords()]);
}

export function BillingRuntime(): ReactNode {
  useEffect(() => {
    const { billing } = getServices();
    return billing.isAvailable ? billing.onReceipt(redeemReceipt) : undefined;
  }, []);

  return <UpgradeDialog />;
}
