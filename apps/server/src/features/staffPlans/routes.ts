import {
  acknowledgeRequestSchema,
  addShiftNoteRequestSchema,
  assignmentParamsSchema,
  saveStaffPlanRequestSchema,
  shiftNotePageSchema,
  shiftNoteQuerySchema,
  staffPlanParamsSchema,
} from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import { sendPdf } from '../../http/sendAttachment';
import { acknowledgeStaffPlan } from './acknowledgeStaffPlan';
import { addShiftNote } from './addShiftNote';
import { assignStaffPlan, unassignStaffPlan } from './assignStaffPlan';
import { deleteStaffPlan } from './deleteStaffPlan';
import { downloadStaffPlan } from './downloadStaffPlan';
import { listShiftNotes } from './listShiftNotes';
import { saveStaffPlan } from './saveStaffPlan';

const PLAN_PATH = '/records/:recordId/staff-plans/:planId';

export function registerStaffPlanRoutes(router: Router, dependencies: Dependencies): void {
  router.put(PLAN_PATH, {
    config: { access: { caller: 'owner', requiresActivePlan: true } },
    schema: {
      summary: 'Create or replace a staff plan',
      params: staffPlanParamsSchema,
      body: saveStaffPlanRequestSchema,
    },
    handler: async ({ recordAccess, params, body }, reply) => {
      await saveStaffPlan(dependencies, recordAccess, params.planId, body);
      return reply.status(204).send();
    },
  });

  router.delete(PLAN_PATH, {
    config: { access: { caller: 'owner' } },
    schema: { summary: 'Delete a staff plan and its shift notes', params: staffPlanParamsSchema },
    handler: async ({ recordAccess, params }, reply) => {
      await deleteStaffPlan(dependencies, recordAccess, params.planId);
      return reply.status(204).send();
    },
  });

  router.get(`${PLAN_PATH}/pdf`, {
    config: { access: { caller: 'circle' } },
    schema: { summary: 'Download a staff plan as a PDF', params: staffPlanParamsSchema },
    handler: async ({ recordAccess, params }, reply) =>
      sendPdf(
        reply,
        'Staff plan',
        await downloadStaffPlan(dependencies, recordAccess, params.planId)
      ),
  });

  router.put(`${PLAN_PATH}/assignments/:memberId`, {
    config: { access: { caller: 'owner', requiresActivePlan: true } },
    schema: { summary: 'Assign a staff plan to a member', params: assignmentParamsSchema },
    handler: async ({ recordAccess, params }, reply) => {
      await assignStaffPlan(dependencies, recordAccess, params);
      return reply.status(204).send();
    },
  });

  router.delete(`${PLAN_PATH}/assignments/:memberId`, {
    config: { access: { caller: 'owner' } },
    schema: { summary: 'Take a staff plan away from a member', params: assignmentParamsSchema },
    handler: async ({ recordAccess, params }, reply) => {
      await unassignStaffPlan(dependencies, recordAccess, params);
      return reply.status(204).send();
    },
  });

  router.put(`${PLAN_PATH}/acknowledgement`, {
    config: { access: { caller: 'circle' } },
    schema: {
      summary: 'Confirm having read a staff plan',
      params: staffPlanParamsSchema,
      body: acknowledgeRequestSchema,
    },
    handler: async ({ recordAccess, params, body }, reply) => {
      await acknowledgeStaffPlan(dependencies, recordAccess, params.planId, body.fingerprint);
      return reply.status(204).send();
    },
  });

  router.get(`${PLAN_PATH}/notes`, {
    config: { access: { caller: 'circle' } },
    schema: {
      summary: 'List shift notes, newest first',
      params: staffPlanParamsSchema,
      querystring: shiftNoteQuerySchema,
      response: { 200: shiftNotePageSchema },
    },
    handler: ({ recordAccess, params, query }) =>
      listShiftNotes(dependencies, recordAccess, params.planId, query.cursor),
  });

  router.post(`${PLAN_PATH}/notes`, {
    config: { access: { caller: 'circle', requiresActivePlan: true } },
    schema: {
      summary: 'Append a shift note',
      params: staffPlanParamsSchema,
      body: addShiftNoteRequestSchema,
    },
    handler: async ({ recordAccess, params, body }, reply) => {
      await addShiftNote(dependencies, recordAccess, params.planId, body);
      return reply.status(201).send();
    },
  });
}
