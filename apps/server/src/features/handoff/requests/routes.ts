import { recordParamsSchema } from '@kinrelay/shared/common/schemas';
import {
  createEmergencyRequestSchema,
  emergencyRequestParamsSchema,
} from '@kinrelay/shared/handoff/handoffSchemas';
import type { Dependencies } from '../../../dependencies';
import type { Router } from '../../../http/Router';
import { createEmergencyRequest } from './createEmergencyRequest';
import { decideEmergencyRequest } from './decideEmergencyRequest';

export function registerRequestRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/records/:recordId/emergency-requests', {
    config: { access: { caller: 'successor', requiresReverification: true } },
    schema: {
      summary: 'Request emergency access',
      params: recordParamsSchema,
      body: createEmergencyRequestSchema,
    },
    handler: async ({ recordAccess, body }, reply) => {
      await createEmergencyRequest(dependencies, recordAccess, body.reason);
      return reply.status(201).send();
    },
  });

  router.post('/records/:recordId/emergency-requests/:requestId/approve', {
    config: { access: { caller: 'owner' } },
    schema: { summary: 'Approve an emergency request', params: emergencyRequestParamsSchema },
    handler: async ({ recordAccess, params }, reply) => {
      await decideEmergencyRequest(dependencies, recordAccess, params.requestId, 'approved');
      return reply.status(204).send();
    },
  });

  router.post('/records/:recordId/emergency-requests/:requestId/deny', {
    config: { access: { caller: 'owner' } },
    schema: { summary: 'Deny an emergency request', params: emergencyRequestParamsSchema },
    handler: async ({ recordAccess, params }, reply) => {
      await decideEmergencyRequest(dependencies, recordAccess, params.requestId, 'denied');
      return reply.status(204).send();
    },
  });

  router.post('/records/:recordId/emergency-requests/:requestId/cancel', {
    config: { access: { caller: 'successor' } },
    schema: { summary: 'Withdraw an emergency request', params: emergencyRequestParamsSchema },
    handler: async ({ recordAccess, params }, reply) => {
      await decideEmergencyRequest(dependencies, recordAccess, params.requestId, 'cancelled');
      return reply.status(204).send();
    },
  });
}
