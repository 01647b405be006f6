import { recordParamsSchema } from '@kinrelay/shared/common/schemas';
import { historyPageSchema, historyQuerySchema } from '@kinrelay/shared/sync/syncSchemas';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import { getItemHistory } from './getItemHistory';

export function registerSyncRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/records/:recordId/history', {
    config: { access: { caller: 'circle' } },
    schema: {
      summary: 'List the changes to a form, a list or one item, newest first',
      params: recordParamsSchema,
      querystring: historyQuerySchema,
      response: { 200: historyPageSchema },
    },
    handler: ({ recordAccess, query }) => getItemHistory(dependencies, recordAccess, query),
  });
}
