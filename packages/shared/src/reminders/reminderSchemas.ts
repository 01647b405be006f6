import { z } from 'zod';
import {
  calendarDateSchema,
  createDayCountSchema,
  createTextSchema,
  idSchema,
  recordParamsSchema,
  timestampSchema,
} from '../common/schemas';
import { RECORD_SCOPES } from '../records/scopes';
import { REMINDER_REPEATS, REMINDER_TYPES } from './reminderTypes';

export const MAX_REMINDER_COUNT = 5000;
const MAX_DAY_COUNT = 730;

export const REPEAT_DAYS_MESSAGE = 'Enter the number of days between repeats.';

export const reminderSchema = z.object({
  id: idSchema,
  type: z.enum(REMINDER_TYPES),
  title: z.string(),
  /** `dueOn` at `dueTime` in `timeZone`. Show `dueOn`, which is the same date on every phone. */
  dueAt: timestampSchema,
  dueOn: z.string(),
  /** `HH:mm`, or `null` for the whole day. */
  dueTime: z.string().nullable(),
  /** The record's time zone. */
  timeZone: z.string(),
  repeat: z.enum(REMINDER_REPEATS),
  repeatDays: z.int().nullable(),
  /** The date that repeats count from. */
  anchorOn: z.string(),
  leadDays: z.int(),
  /** The list item or document that the reminder is about. */
  linkedId: idSchema.nullable(),
  /** The scope of the link. With `null`, only the owner and released successors see it. */
  scope: z.enum(RECORD_SCOPES).nullable(),
  /** The reminder mirrors a date field of the record or a document's expiry. */
  isDerived: z.boolean(),
  done: z.boolean(),
  /** The `dueOn` of the latest completed occurrence, while that completion can be undone. */
  completedDueOn: z.string().nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;

const editableFieldsSchema = z.object({
  type: z.enum(REMINDER_TYPES, 'Choose a kind of reminder.'),
  title: createTextSchema().trim().min(1, 'Say what the reminder is for.'),
  dueOn: z.string('Choose a date.').pipe(calendarDateSchema),
  dueTime: z.iso.time({ precision: -1, error: 'Enter a real time.' }).nullable(),
  repeat: z.enum(REMINDER_REPEATS, 'Choose how often it repeats.'),
  repeatDays: createDayCountSchema(1, MAX_DAY_COUNT).nullable(),
  leadDays: createDayCountSchema(0, MAX_DAY_COUNT),
  linkedId: idSchema.nullable(),
  scope: z.enum(RECORD_SCOPES).nullable(),
});

export const REMINDER_FIELD_KEYS = editableFieldsSchema.keyof().options;

export const reminderFieldsSchema = editableFieldsSchema.refine(
  ({ repeat, repeatDays }) => repeat !== 'days' || repeatDays !== null,
  { path: ['repeatDays'], error: REPEAT_DAYS_MESSAGE }
);
export type ReminderFields = z.infer<typeof reminderFieldsSchema>;

export const createReminderRequestSchema = reminderFieldsSchema.safeExtend({ id: idSchema });
export type CreateReminderRequest = z.infer<typeof createReminderRequestSchema>;

/** The changed fields, and the values of those fields that the editor started from. */
export const reminderChangesSchema = z.object({
  fields: editableFieldsSchema.partial(),
  baseFields: editableFieldsSchema.partial(),
});
export type ReminderChanges = z.infer<typeof reminderChangesSchema>;

/** Names one occurrence, so that a second request for it changes nothing. */
export const occurrenceSchema = z.object({ dueOn: calendarDateSchema });
export type Occurrence = z.infer<typeof occurrenceSchema>;

/** `nextDueOn` gives a reminder that does not repeat its next date, such as a new expiry. */
export const completionSchema = occurrenceSchema
  .extend({ nextDueOn: calendarDateSchema.optional() })
  .refine(({ dueOn, nextDueOn }) => !nextDueOn || nextDueOn > dueOn, {
    path: ['nextDueOn'],
    error: 'Choose a date after the current one.',
  });
export type Completion = z.infer<typeof completionSchema>;

export const reminderParamsSchema = recordParamsSchema.extend({ reminderId: idSchema });
