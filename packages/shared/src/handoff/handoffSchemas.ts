import { z } from 'zod';
import { idSchema } from '../common/schemas';

export const HANDOFF_TRIGGERS = ['scheduled', 'missed_checkin', 'emergency'] as const;
export const HANDOFF_RULE_STATES = ['armed', 'pending', 'released', 'cancelled'] as const;

export const handoffRuleSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  trigger: z.enum(HANDOFF_TRIGGERS),
  state: z.enum(HANDOFF_RULE_STATES),
  isDeniedByDefault: z.boolean(),
});
export type HandoffRule = z.infer<typeof handoffRuleSchema>;

/** The owner sees every rule of the record; a successor sees their own. */
export const handoffStateSchema = z.object({ rules: z.array(handoffRuleSchema) });
export type HandoffState = z.infer<typeof handoffStateSchema>;
