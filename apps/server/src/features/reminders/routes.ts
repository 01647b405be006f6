import { idempotencyHeadersSchema, recordParamsSchema } from '@kinrelay/shared/common/schemas';
import {
  completionSchema,
  createReminderRequestSchema,
  occurrenceSchema,
  reminderChangesSchema,
  reminderParamsSchema,
} from '@kinrelay/shared/reminders/reminderSchemas';
import { editResponseSchema, type EditResponse } from '@kinrelay/shared/sync/editRequest';
import type { TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { runEditOnce } from '../sync/runEditOnce';
import { completeReminder, reopenReminder } from './completeReminder';
import { createReminder } from './createReminder';
import { deleteReminder } from './deleteReminder';
import { updateReminder } from './updateReminder';

const EDIT_SCHEMA = {
  params: reminderParamsSchema,
  headers: idempotencyHeadersSchema,
  response: { 200: editResponseSchema },
};

export function registerReminderRoutes(router: Router, dependencies: Dependencies): void {
  function runEdit(
    {
      recordAccess,
      headers,
    }: { recordAccess: RecordAccess; headers: { 'idempotency-key': string } },
    applyEdit: (context: TransactionContext, access: RecordAccess) => Promise<void>
  ): Promise<EditResponse> {
    const key = { recordId: recordAccess.recordId, idempotencyKey: headers['idempotency-key'] };
    return runEditOnce(dependencies, key, (context) => applyEdit(context, recordAccess));
  }

  router.post('/records/:recordId/reminders', {
    config: { access: { caller: 'circle' } },
    schema: {
      ...EDIT_SCHEMA,
      summary: 'Add a reminder',
      params: recordParamsSchema,
      body: createReminderRequestSchema,
    },
    handler: (request) =>
      runEdit(request, (context, access) => createReminder(context, access, request.body)),
  });

  router.patch('/records/:recordId/reminders/:reminderId', {
    config: { access: { caller: 'circle' } },
    schema: { ...EDIT_SCHEMA, summary: 'Change a reminder', body: reminderChangesSchema },
    handler: (request) =>
      runEdit(request, (context, access) =>
        updateReminder(context, access, request.params.reminderId, request.body)
      ),
  });

  router.post('/records/:recordId/reminders/:reminderId/complete', {
    config: { access: { caller: 'circle' } },
    schema: { ...EDIT_SCHEMA, summary: 'Complete one occurrence', body: completionSchema },
    handler: (request) =>
      runEdit(request, (context, access) =>
        completeReminder(context, access, request.params.reminderId, request.body)
      ),
  });

  router.post('/records/:recordId/reminders/:reminderId/reopen', {
    config: { access: { caller: 'circle' } },
    schema: { ...EDIT_SCHEMA, summary: 'Undo the latest completion', body: occurrenceSchema },
    handler: (request) =>
      runEdit(request, (context, access) =>
        reopenReminder(context, access, request.params.reminderId, request.body)
      ),
  });

  router.delete('/records/:recordId/reminders/:reminderId', {
    config: { access: { caller: 'circle' } },
    schema: { ...EDIT_SCHEMA, summary: 'Delete a reminder' },
    handler: (request) =>
      runEdit(request, (context, access) =>
        deleteReminder(context, access, request.params.reminderId)
      ),
  });
}
