import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema, timeZoneSchema } from '../common/schemas';
import { vaultDocumentSchema } from '../documents/documentSchemas';
import { handoffStateSchema } from '../handoff/handoffSchemas';
import { recordKeyStateSchema } from '../keys/keySchemas';
import { memberSchema } from '../members/memberSchemas';
import { permissionsSchema } from '../members/permissions';
import { reminderSchema } from '../reminders/reminderSchemas';
import { staffPlanSchema } from '../staffPlans/staffPlanSchemas';
import { recordFormsSchema, recordListsSchema } from './recordContent';

/** Everything in one record that the caller may read. */
export const recordSnapshotSchema = z.object({
  id: idSchema,
  name: z.string(),
  timeZone: z.string(),
  ownerId: idSchema,
  ownerName: z.string(),
  photoDocId: idSchema.nullable(),
  badge: z.boolean(),
  revision: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  reviewedAt: timestampSchema.nullable(),
  permissions: permissionsSchema,
  forms: recordFormsSchema,
  lists: recordListsSchema,
  documents: z.array(vaultDocumentSchema),
  reminders: z.array(reminderSchema),
  members: z.array(memberSchema),
  handoff: handoffStateSchema,
  recordKey: recordKeyStateSchema,
  staffPlans: z.array(staffPlanSchema),
});
export type RecordSnapshot = z.infer<typeof recordSnapshotSchema>;

export const createRecordRequestSchema = z.object({
  id: idSchema,
  name: createTextSchema().trim().min(1, 'Enter their name.'),
  timeZone: timeZoneSchema,
});
export type CreateRecordRequest = z.infer<typeof createRecordRequestSchema>;

export const recordListSchema = z.object({ records: z.array(z.object({ id: idSchema })) });
export type RecordList = z.infer<typeof recordListSchema>;
