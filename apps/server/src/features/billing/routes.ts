import {
  planOverviewSchema,
  receiptRequestSchema,
  storeNotificationRequestSchema,
} from '@kinrelay/shared/billing/billingSchemas';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import { getPlanOverview } from './getPlanOverview';
import { handleStoreNotification } from './handleStoreNotification';
import { redeemReceipt } from './redeemReceipt';

export function registerBillingRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/billing/plan', {
    config: { access: { caller: 'enrolled' } },
    schema: { summary: 'Read the plan and its usage', response: { 200: planOverviewSchema } },
    handler: ({ caller }) => getPlanOverview(dependencies, caller.userId),
  });

  router.post('/billing/receipts', {
    config: { access: { caller: 'enrolled' } },
    schema: { summary: 'Set the plan from a signed store transaction', body: receiptRequestSchema },
    handler: async ({ caller, body }, reply) => {
      await redeemReceipt(dependencies, caller.userId, body.receipt);
      return reply.status(204).send();
    },
  });

  router.post('/billing/app-store-notifications', {
    config: { access: { caller: 'public' } },
    schema: {
      summary: 'Receive a version 2 App Store server notification',
      body: storeNotificationRequestSchema,
    },
    handler: async ({ body }, reply) => {
      await handleStoreNotification(dependencies, body.signedPayload);
      return reply.status(204).send();
    },
  });
}
