import { z } from 'zod';
import { idSchema, recordParamsSchema, timestampSchema } from '../common/schemas';
import { documentSectionSchema } from '../exports/documentModel';

export const DRILL_PREVIEW_MINUTES = 30;
export const DRILL_INVITATION_DAYS = 14;

export const DRILL_ITEMS = [
  'rescuePlan',
  'todaysMedications',
  'firstCall',
  'insuranceCard',
  'consent',
] as const;
export type DrillItem = (typeof DRILL_ITEMS)[number];

export const DRILL_ITEM_LABELS: Record<DrillItem, string> = {
  rescuePlan: 'The rescue plan',
  todaysMedications: 'Today’s medications',
  firstCall: 'The first person to call',
  insuranceCard: 'The insurance card',
  consent: 'Who can consent to care',
};

const drillItemSchema = z.enum(DRILL_ITEMS);

export const drillSchema = z.object({
  id: idSchema,
  year: z.int(),
  successorName: z.string(),
  /** `waiting` has not been opened; `missed` was not opened within `DRILL_INVITATION_DAYS`. */
  state: z.enum(['waiting', 'opened', 'completed', 'missed']),
  startedAt: timestampSchema,
  confirmedItems: z.int(),
  foundItems: z.array(drillItemSchema),
});
export type Drill = z.infer<typeof drillSchema>;

export function isDrillOpen({ state }: Drill): boolean {
  return state === 'waiting' || state === 'opened';
}

export const drillPreviewSchema = z.object({
  /** A duration, so that a wrong clock on the phone cannot extend it. */
  remainingMs: z.int(),
  sections: z.record(drillItemSchema, documentSectionSchema),
});
export type DrillPreview = z.infer<typeof drillPreviewSchema>;

export const drillParamsSchema = recordParamsSchema.extend({ drillId: idSchema });

export const startDrillRequestSchema = z.object({ memberId: idSchema });

export const drillResultRequestSchema = z.object({
  foundItems: z.array(drillItemSchema).max(DRILL_ITEMS.length),
});
