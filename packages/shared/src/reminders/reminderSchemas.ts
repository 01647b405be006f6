import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas';
import { REMINDER_TYPES } from './reminderTypes';

export const reminderSchema = z.object({
  id: idSchema,
  type: z.enum(REMINDER_TYPES),
  title: z.string(),
  dueAt: timestampSchema,
  done: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;
