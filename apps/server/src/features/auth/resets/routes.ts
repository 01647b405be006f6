import { factorResetSchema, idParamsSchema } from '@kinrelay/shared/auth/securitySchemas';
import { resetStatusSchema, signInTokenRequestSchema } from '@kinrelay/shared/auth/signInSchemas';
import type { Dependencies } from '../../../dependencies';
import type { Router } from '../../../http/Router';
import { getPendingUserId } from '../signIn/pendingSignIns';
import { approveReset } from './approveReset';
import { cancelReset } from './cancelReset';
import { listResets } from './listResets';
import { startReset } from './startReset';

export function registerResetRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/auth/resets', {
    config: { access: { caller: 'public' } },
    schema: {
      summary: 'Start a reset of every second factor',
      body: signInTokenRequestSchema,
      response: { 200: resetStatusSchema },
    },
    handler: async ({ body }) =>
      startReset(dependencies, await getPendingUserId(dependencies, body.signInToken)),
  });

  router.get('/auth/resets', {
    config: { access: { caller: 'enrolled' } },
    schema: {
      summary: 'List the waiting resets that the caller may cancel',
      response: { 200: factorResetSchema.array() },
    },
    handler: ({ caller }) => listResets(dependencies, caller.userId),
  });

  router.post('/auth/resets/:id/cancel', {
    config: { access: { caller: 'enrolled' } },
    schema: { summary: 'Cancel a reset', params: idParamsSchema },
    handler: async ({ caller, params }, reply) => {
      await cancelReset(dependencies, caller, params.id);
      return reply.status(204).send();
    },
  });

  router.post('/auth/resets/:id/approve', {
    config: { access: { caller: 'enrolled', requiresReverification: true } },
    schema: { summary: 'Approve an owner’s reset as their successor', params: idParamsSchema },
    handler: async ({ caller, params }, reply) => {
      await approveReset(dependencies, caller, params.id);
      return reply.status(204).send();
    },
  });
}
