import { recordParamsSchema } from '@kinrelay/shared/common/schemas';
import {
  successorParamsSchema,
  transferPermissionRequestSchema,
} from '@kinrelay/shared/handoff/handoffSchemas';
import type { Dependencies } from '../../../dependencies';
import type { Router } from '../../../http/Router';
import { cancelOwnershipClaim } from './cancelOwnershipClaim';
import { claimOwnership } from './claimOwnership';
import { setTransferPermission } from './setTransferPermission';

export function registerTransferRoutes(router: Router, dependencies: Dependencies): void {
  router.put('/records/:recordId/successors/:memberId/transfer-permission', {
    config: { access: { caller: 'owner' } },
    schema: {
      summary: 'Set whether a successor may claim ownership after release',
      params: successorParamsSchema,
      body: transferPermissionRequestSchema,
    },
    handler: async ({ recordAccess, params, body }, reply) => {
      await setTransferPermission(dependencies, recordAccess, params.memberId, body.isAllowed);
      return reply.status(204).send();
    },
  });

  router.post('/records/:recordId/ownership-claim', {
    config: { access: { caller: 'successor', requiresReverification: true } },
    schema: { summary: 'Claim ownership of a released record', params: recordParamsSchema },
    handler: async ({ recordAccess }, reply) => {
      await claimOwnership(dependencies, recordAccess);
      return reply.status(201).send();
    },
  });

  router.delete('/records/:recordId/ownership-claim', {
    config: { access: { caller: 'successor' } },
    schema: { summary: 'Withdraw an ownership claim', params: recordParamsSchema },
    handler: async ({ recordAccess }, reply) => {
      await cancelOwnershipClaim(dependencies, recordAccess, recordAccess.permissions.memberId);
      return reply.status(204).send();
    },
  });

  router.delete('/records/:recordId/successors/:memberId/ownership-claim', {
    config: { access: { caller: 'owner' } },
    schema: { summary: 'Object to an ownership claim', params: successorParamsSchema },
    handler: async ({ recordAccess, params }, reply) => {
      await cancelOwnershipClaim(dependencies, recordAccess, params.memberId);
      return reply.status(204).send();
    },
  });
}
