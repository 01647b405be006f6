import { z } from 'zod';
import {
  createDayCountSchema,
  createTextSchema,
  idSchema,
  recordParamsSchema,
  timestampSchema,
} from '../common/schemas';

export const MAX_INTERVAL_DAYS = 365;
export const MAX_GRACE_DAYS = 30;
export const MAX_PAUSE_DAYS = 30;
export const MAX_REASON_LENGTH = 1000;

export const HANDOFF_TRIGGERS = ['scheduled', 'missed_checkin', 'emergency'] as const;
export type HandoffTrigger = (typeof HANDOFF_TRIGGERS)[number];

export const HANDOFF_RULE_STATES = ['armed', 'pending', 'released', 'cancelled'] as const;

export const EMERGENCY_REQUEST_STATES = [
  'open',
  'approved',
  'denied',
  'auto_released',
  'cancelled',
] as const;

export const OWNERSHIP_TRANSFER_STATES = ['allowed', 'claimed', 'completed'] as const;

export const handoffRuleSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  trigger: z.enum(HANDOFF_TRIGGERS),
  state: z.enum(HANDOFF_RULE_STATES),
  releaseAt: timestampSchema.nullable(),
  intervalDays: z.int().nullable(),
  graceDays: z.int().nullable(),
  isDeniedByDefault: z.boolean(),
  /** Set while the rule is `pending`. */
  decideBy: timestampSchema.nullable(),
  releasedAt: timestampSchema.nullable(),
});
export type HandoffRule = z.infer<typeof handoffRuleSchema>;

export const emergencyRequestSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  reason: z.string(),
  createdAt: timestampSchema,
  state: z.enum(EMERGENCY_REQUEST_STATES),
  decideBy: timestampSchema,
});
export type EmergencyRequest = z.infer<typeof emergencyRequestSchema>;

export const ownershipTransferSchema = z.object({
  memberId: idSchema,
  state: z.enum(OWNERSHIP_TRANSFER_STATES),
  /** Set while the transfer is `claimed`. */
  decideBy: timestampSchema.nullable(),
});
export type OwnershipTransfer = z.infer<typeof ownershipTransferSchema>;

/** The owner sees the rows of every successor; a successor sees their own. */
export const handoffStateSchema = z.object({
  /** Excludes cancelled rules. */
  rules: z.array(handoffRuleSchema),
  /** The latest request of each successor. */
  requests: z.array(emergencyRequestSchema),
  transfers: z.array(ownershipTransferSchema),
});
export type HandoffState = z.infer<typeof handoffStateSchema>;

export const checkInSchema = z.object({
  lastAt: timestampSchema,
  nextDueAt: timestampSchema,
  missedCount: z.int(),
  pausedUntil: timestampSchema.nullable(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

/** `checkIn` is `null` when the caller has no check-in rule that can still release. */
export const checkInResponseSchema = z.object({ checkIn: checkInSchema.nullable() });
export type CheckInResponse = z.infer<typeof checkInResponseSchema>;

export const checkInRuleRequestSchema = z.object({
  trigger: z.literal('missed_checkin'),
  intervalDays: createDayCountSchema(1, MAX_INTERVAL_DAYS),
  graceDays: createDayCountSchema(0, MAX_GRACE_DAYS),
});

export const armRuleRequestSchema = z.discriminatedUnion('trigger', [
  checkInRuleRequestSchema,
  z.object({ trigger: z.literal('scheduled'), releaseAt: timestampSchema }),
]);
export type ArmRuleRequest = z.infer<typeof armRuleRequestSchema>;

/** The triggers that an owner turns on and off. The emergency rule is always on. */
export type OptionalTrigger = ArmRuleRequest['trigger'];

export const pauseRequestSchema = z.object({ days: createDayCountSchema(1, MAX_PAUSE_DAYS) });

export const denyByDefaultRequestSchema = z.object({ isDeniedByDefault: z.boolean() });

export const transferPermissionRequestSchema = z.object({ isAllowed: z.boolean() });

export const createEmergencyRequestSchema = z.object({
  reason: createTextSchema(MAX_REASON_LENGTH).trim().min(1, 'Say why you need access.'),
});

export const successorParamsSchema = recordParamsSchema.extend({ memberId: idSchema });

export const ruleParamsSchema = successorParamsSchema.extend({
  trigger: z.enum(['scheduled', 'missed_checkin']),
});

export const emergencyRequestParamsSchema = recordParamsSchema.extend({ requestId: idSchema });
