import { recordParamsSchema } from '@kinrelay/shared/common/schemas';
import { supportRequestSchema } from '@kinrelay/shared/settings/settingsSchemas';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import { sendAttachment } from '../../http/sendAttachment';
import { cancelAccountDeletion, requestAccountDeletion } from './accountDeletion';
import { createRecordArchive } from './createRecordArchive';
import { sendSupportRequest } from './sendSupportRequest';

const MAX_SUPPORT_REQUESTS_PER_HOUR = 10;

export function registerSettingsRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/me/deletion', {
    config: { access: { caller: 'enrolled', requiresReverification: true } },
    schema: { summary: 'Schedule the deletion of the account and its records' },
    handler: async ({ caller }, reply) => {
      await requestAccountDeletion(dependencies, caller);
      return reply.status(204).send();
    },
  });

  router.delete('/me/deletion', {
    config: { access: { caller: 'enrolled' } },
    schema: { summary: 'Cancel a scheduled account deletion' },
    handler: async ({ caller }, reply) => {
      await cancelAccountDeletion(dependencies, caller);
      return reply.status(204).send();
    },
  });

  router.post('/support-requests', {
    config: {
      access: { caller: 'enrolled' },
      rateLimit: { max: MAX_SUPPORT_REQUESTS_PER_HOUR, timeWindow: '1 hour' },
    },
    schema: { summary: 'E-mail the operator', body: supportRequestSchema },
    handler: async ({ caller, body }, reply) => {
      await sendSupportRequest(dependencies, caller, body.message);
      return reply.status(204).send();
    },
  });

  router.get('/records/:recordId/archive', {
    config: { access: { caller: 'circle' } },
    schema: { summary: 'Download the whole record as a zip', params: recordParamsSchema },
    handler: async ({ recordAccess }, reply) =>
      sendAttachment(reply, {
        fileName: 'care-record.zip',
        mime: 'application/zip',
        content: await createRecordArchive(dependencies, recordAccess),
      }),
  });
}
