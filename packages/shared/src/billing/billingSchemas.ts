import { z } from 'zod';
import { timestampSchema } from '../common/schemas';
import { PLANS, SUBSCRIPTION_STATUSES } from './plans';

const MAX_SIGNED_PAYLOAD_LENGTH = 100_000;

export const planOverviewSchema = z.object({
  /** `null` for someone who has never owned a record or bought a plan. */
  subscription: z
    .object({
      plan: z.enum(PLANS),
      status: z.enum(SUBSCRIPTION_STATUSES),
      expiresAt: timestampSchema,
      storeProductId: z.string().nullable(),
    })
    .nullable(),
  usage: z.object({ recordCount: z.int(), memberCount: z.int(), storageBytes: z.int() }),
});
export type PlanOverview = z.infer<typeof planOverviewSchema>;

export const receiptRequestSchema = z.object({
  receipt: z.string().max(MAX_SIGNED_PAYLOAD_LENGTH),
});

export const storeNotificationRequestSchema = z.object({
  signedPayload: z.string().max(MAX_SIGNED_PAYLOAD_LENGTH),
});
