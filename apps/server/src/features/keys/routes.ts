import { idSchema, recordParamsSchema } from '@kinrelay/shared/common/schemas';
import {
  createRecordKeyRequestSchema,
  deliverRecordKeyRequestSchema,
} from '@kinrelay/shared/keys/keySchemas';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import { createRecordKey } from './createRecordKey';
import { deliverRecordKey } from './deliverRecordKey';

export function registerKeyRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/records/:recordId/key', {
    config: { access: { caller: 'owner' } },
    schema: {
      summary: 'Store the owner’s copy of a new record key',
      params: recordParamsSchema,
      body: createRecordKeyRequestSchema,
    },
    handler: async ({ recordAccess, body }, reply) => {
      await createRecordKey(dependencies, recordAccess, body);
      return reply.status(201).send();
    },
  });

  router.put('/records/:recordId/key/copies/:userId', {
    config: { access: { caller: 'circle' } },
    schema: {
      summary: 'Deliver the record key to an entitled user, as the owner or a released successor',
      params: recordParamsSchema.extend({ userId: idSchema }),
      body: deliverRecordKeyRequestSchema,
    },
    handler: async ({ recordAccess, params, body }, reply) => {
      await deliverRecordKey(dependencies, recordAccess, params.userId, body);
      return reply.status(204).send();
    },
  });
}
