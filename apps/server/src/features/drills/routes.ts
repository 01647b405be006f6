import { recordParamsSchema } from '@kinrelay/shared/common/schemas';
import {
  drillParamsSchema,
  drillPreviewSchema,
  drillResultRequestSchema,
  drillSchema,
  startDrillRequestSchema,
} from '@kinrelay/shared/drills/drillSchemas';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import { completeDrill } from './completeDrill';
import { listDrills } from './drillQueries';
import { openDrillPreview } from './openDrillPreview';
import { startDrill } from './startDrill';

export function registerDrillRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/records/:recordId/drills', {
    config: { access: { caller: 'circle' } },
    schema: {
      summary: 'List drills',
      params: recordParamsSchema,
      response: { 200: drillSchema.array() },
    },
    handler: ({ recordAccess }) => listDrills(dependencies, recordAccess),
  });

  router.post('/records/:recordId/drills', {
    config: { access: { caller: 'owner', requiresActivePlan: true } },
    schema: {
      summary: 'Start a drill for a successor',
      params: recordParamsSchema,
      body: startDrillRequestSchema,
    },
    handler: async ({ recordAccess, body }, reply) => {
      await startDrill(dependencies, recordAccess, body.memberId);
      return reply.status(201).send();
    },
  });

  router.post('/records/:recordId/drills/:drillId/preview', {
    config: { access: { caller: 'successor' } },
    schema: {
      summary: 'Open the time-limited preview of a drill',
      params: drillParamsSchema,
      response: { 200: drillPreviewSchema },
    },
    handler: ({ recordAccess, params }) =>
      openDrillPreview(dependencies, recordAccess, params.drillId),
  });

  router.post('/records/:recordId/drills/:drillId/result', {
    config: { access: { caller: 'successor' } },
    schema: {
      summary: 'Report which items were found',
      params: drillParamsSchema,
      body: drillResultRequestSchema,
    },
    handler: async ({ recordAccess, params, body }, reply) => {
      await completeDrill(dependencies, recordAccess, params.drillId, body.foundItems);
      return reply.status(204).send();
    },
  });
}
