import {
  auditActorSchema,
  auditPageSchema,
  auditQuerySchema,
} from '@kinrelay/shared/audit/auditSchemas';
import { recordParamsSchema } from '@kinrelay/shared/common/schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import { sendAttachment } from '../../http/sendAttachment';
import { exportAuditLog } from './exportAuditLog';
import { listAuditActors } from './listAuditActors';
import { listAuditEvents } from './listAuditEvents';

export function registerAuditRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/records/:recordId/audit/events', {
    config: { access: { caller: 'circle' } },
    schema: {
      summary: 'Read a page of the audit log, as the owner or a released successor',
      params: recordParamsSchema,
      querystring: auditQuerySchema,
      response: { 200: auditPageSchema },
    },
    handler: ({ recordAccess, query }) => listAuditEvents(dependencies, recordAccess, query),
  });

  router.get('/records/:recordId/audit/actors', {
    config: { access: { caller: 'circle' } },
    schema: {
      summary: 'List the people in the audit log, as the owner or a released successor',
      params: recordParamsSchema,
      response: { 200: z.array(auditActorSchema) },
    },
    handler: ({ recordAccess }) => listAuditActors(dependencies, recordAccess),
  });

  router.get('/records/:recordId/audit/export', {
    config: { access: { caller: 'circle' } },
    schema: {
      summary: 'Download the audit log as CSV, on a Guardian plan',
      params: recordParamsSchema,
    },
    handler: async ({ recordAccess }, reply) =>
      sendAttachment(reply, {
        fileName: 'activity-log.csv',
        mime: 'text/csv; charset=utf-8',
        content: await exportAuditLog(dependencies, recordAccess),
      }),
  });
}
