import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  recordParamsSchema,
  sequenceCursorSchema,
  timestampSchema,
} from '../common/schemas';
import { fingerprintSchema } from '../exports/fingerprints';
import { ASSISTANCE_LEVEL_OPTIONS } from '../sections/fields/assistanceLevels';

export const MAX_STAFF_PLAN_COUNT = 20;
export const MAX_TASK_COUNT = 50;
const MAX_INSTRUCTIONS_LENGTH = 4000;

export const ASSISTANCE_LEVELS = Object.keys(
  ASSISTANCE_LEVEL_OPTIONS
) as (keyof typeof ASSISTANCE_LEVEL_OPTIONS)[];

const staffTaskSchema = z.object({
  id: idSchema,
  description: createTextSchema().trim().min(1, 'Say what the task is.'),
  time: createTextSchema().trim(),
  assistanceLevel: z.enum(ASSISTANCE_LEVELS, 'Choose how much help they need.').nullable(),
  instructions: createTextSchema(MAX_INSTRUCTIONS_LENGTH).trim(),
});
export type StaffTask = z.infer<typeof staffTaskSchema>;

/** What the family writes for one shift. The rest of the plan comes from the record. */
export const staffPlanFieldsSchema = z.object({
  title: createTextSchema().trim().min(1, 'Give the plan a name.'),
  schedule: createTextSchema().trim(),
  tasks: z
    .array(staffTaskSchema)
    .max(MAX_TASK_COUNT, `A plan can hold ${MAX_TASK_COUNT} tasks.`)
    .refine(
      (tasks) => new Set(tasks.map((task) => task.id)).size === tasks.length,
      'Each task needs its own id.'
    ),
  restrictions: createTextSchema(MAX_INSTRUCTIONS_LENGTH).trim(),
});
export type StaffPlanFields = z.infer<typeof staffPlanFieldsSchema>;

const assignmentSchema = z.object({
  memberId: idSchema,
  memberName: z.string(),
  acknowledgement: z.object({ at: timestampSchema, fingerprint: fingerprintSchema }).nullable(),
});
export type StaffPlanAssignment = z.infer<typeof assignmentSchema>;

export const staffPlanSchema = z.object({
  id: idSchema,
  version: z.int(),
  fields: staffPlanFieldsSchema,
  /** A worker receives only their own. */
  assignments: z.array(assignmentSchema),
});
export type StaffPlan = z.infer<typeof staffPlanSchema>;

export const saveStaffPlanRequestSchema = z.object({
  fields: staffPlanFieldsSchema,
  /** The `version` that `fields` replaces, or 0 for a new plan. */
  baseVersion: z.int32().min(0),
});
export type SaveStaffPlanRequest = z.infer<typeof saveStaffPlanRequestSchema>;

/** `fingerprint` identifies the content that the worker's phone showed. */
export const acknowledgeRequestSchema = z.object({ fingerprint: fingerprintSchema });

export const addShiftNoteRequestSchema = z.object({
  id: idSchema,
  text: createTextSchema(MAX_INSTRUCTIONS_LENGTH).trim().min(1, 'Write a note first.'),
});
export type AddShiftNoteRequest = z.infer<typeof addShiftNoteRequestSchema>;

const shiftNoteSchema = z.object({
  id: idSchema,
  text: z.string(),
  authorName: z.string(),
  createdAt: timestampSchema,
});
export type ShiftNote = z.infer<typeof shiftNoteSchema>;

export const shiftNotePageSchema = z.object({
  notes: z.array(shiftNoteSchema),
  nextCursor: z.int().nullable(),
});
export type ShiftNotePage = z.infer<typeof shiftNotePageSchema>;

export const shiftNoteQuerySchema = z.object({ cursor: sequenceCursorSchema });

export const staffPlanParamsSchema = recordParamsSchema.extend({ planId: idSchema });
export const assignmentParamsSchema = staffPlanParamsSchema.extend({ memberId: idSchema });
