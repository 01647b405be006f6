import { recordParamsSchema } from '@kinrelay/shared/common/schemas';
import {
  createRecordRequestSchema,
  recordSnapshotSchema,
} from '@kinrelay/shared/records/recordSchemas';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import { createRecord } from './createRecord';
import { getRecordSnapshot } from './getRecordSnapshot';

export function registerRecordRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/records', {
    config: { access: { caller: 'enrolled' } },
    schema: { summary: 'Create a care record', body: createRecordRequestSchema },
    handler: async ({ caller, body }, reply) => {
      await createRecord(dependencies, caller, body);
      return reply.status(201).send();
    },
  });

  router.get('/records/:recordId', {
    config: { access: { caller: 'circle' } },
    schema: {
      summary: 'Read everything in a record that the caller may read',
      params: recordParamsSchema,
      response: { 200: recordSnapshotSchema },
    },
    handler: ({ recordAccess }) => getRecordSnapshot(dependencies, recordAccess),
  });
}
