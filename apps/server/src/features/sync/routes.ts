import { recordParamsSchema } from '@kinrelay/shared/common/schemas';
import {
  historyPageSchema,
  historyQuerySchema,
  viewReportSchema,
} from '@kinrelay/shared/sync/syncSchemas';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import { getItemHistory } from './getItemHistory';
import { reportRecordViews } from './reportRecordViews';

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

  // Not a record route, because a view that happened offline is reported after a revocation too.
  router.post('/record-views', {
    config: { access: { caller: 'enrolled' } },
    schema: { summary: 'Report views of the records cached on a phone', body: viewReportSchema },
    handler: async ({ caller, body }, reply) => {
      await reportRecordViews(dependencies, caller, body.views);
      return reply.status(204).send();
    },
  });
}
