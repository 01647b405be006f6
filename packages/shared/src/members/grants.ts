import { z } from 'zod';
import { RECORD_SCOPES } from '../records/scopes';

/** `<scope>:write` includes reading. The last two reveal only the fields flagged for them. */
export const GRANTS = [
  ...RECORD_SCOPES.flatMap((scope) => [`${scope}:read`, `${scope}:write`] as const),
  'emergencySheet',
  'staffPlan',
] as const;

export const grantSchema = z.enum(GRANTS);
export type Grant = z.infer<typeof grantSchema>;
