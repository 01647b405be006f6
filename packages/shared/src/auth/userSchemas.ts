import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema, timeZoneSchema } from '../common/schemas';

const MAX_DISPLAY_NAME_LENGTH = 100;

export const THEMES = ['light', 'dark', 'system'] as const;

export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH)
  .trim()
  .min(1, 'Enter your name.');

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  secondEmail: z.string().nullable(),
  /** Empty until the first step of enrolment. */
  displayName: z.string(),
  mfaEnrolled: z.boolean(),
  hasPasskey: z.boolean(),
  theme: z.enum(THEMES),
  timeZone: z.string(),
  publicKey: z.string().nullable(),
  deletionDueAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const profileChangesSchema = z
  .object({ displayName: displayNameSchema, theme: z.enum(THEMES), timeZone: timeZoneSchema })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
