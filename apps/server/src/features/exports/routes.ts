import { recordParamsSchema } from '@kinrelay/shared/common/schemas';
import { sheetPrintStateSchema } from '@kinrelay/shared/exports/exportSchemas';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import { sendPdf } from '../../http/sendAttachment';
import { confirmReview } from './confirmReview';
import { downloadEmergencySheet } from './downloadEmergencySheet';
import { downloadLetter } from './downloadLetter';
import { deleteSheetPrint, getSheetPrintState } from './sheetPrints';

export function registerExportRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/records/:recordId/emergency-sheet/pdf', {
    config: { access: { caller: 'circle' } },
    schema: { summary: 'Download the emergency sheet as a PDF', params: recordParamsSchema },
    handler: async ({ recordAccess }, reply) =>
      sendPdf(reply, 'Emergency sheet', await downloadEmergencySheet(dependencies, recordAccess)),
  });

  router.get('/records/:recordId/emergency-sheet/last-print', {
    config: { access: { caller: 'owner' } },
    schema: {
      summary: 'Read the fingerprint of the printed emergency sheet',
      params: recordParamsSchema,
      response: { 200: sheetPrintStateSchema },
    },
    handler: ({ recordAccess }) => getSheetPrintState(dependencies, recordAccess.recordId),
  });

  router.delete('/records/:recordId/emergency-sheet/last-print', {
    config: { access: { caller: 'owner' } },
    schema: { summary: 'Stop reprint prompts until the next print', params: recordParamsSchema },
    handler: async ({ recordAccess }, reply) => {
      await deleteSheetPrint(dependencies, recordAccess.recordId);
      return reply.status(204).send();
    },
  });

  router.get('/records/:recordId/letter/pdf', {
    config: { access: { caller: 'circle' } },
    schema: { summary: 'Download the letter of intent as a PDF', params: recordParamsSchema },
    handler: async ({ recordAccess }, reply) =>
      sendPdf(reply, 'Letter of intent', await downloadLetter(dependencies, recordAccess)),
  });

  router.post('/records/:recordId/review', {
    config: { access: { caller: 'owner', requiresActivePlan: true } },
    schema: { summary: 'Confirm that the essentials are up to date', params: recordParamsSchema },
    handler: async ({ recordAccess }, reply) => {
      await confirmReview(dependencies, recordAccess);
      return reply.status(204).send();
    },
  });
}
