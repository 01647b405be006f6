import { z } from 'zod';
import { MINUTE_MS } from '../common/dates';
import { idSchema, sequenceCursorSchema, timestampSchema } from '../common/schemas';
import type { FieldValues } from '../records/fieldDeclarations';
import { RECORD_SCOPES } from '../records/scopes';

export const MAX_VIEWS_PER_REPORT = 100;
/** The screens of one record that a member opens within this time count as one view. */
export const VIEW_DURATION_MS = 5 * MINUTE_MS;

export const ITEM_ACTIONS = ['created', 'updated', 'deleted', 'restored'] as const;
export type ItemAction = (typeof ITEM_ACTIONS)[number];

const fieldValuesSchema = z.record(z.string(), z.unknown()) as z.ZodType<FieldValues, FieldValues>;

/** One change to one item. `baseFields` and `fields` hold only the fields that it changed. */
export const itemVersionSchema = z.object({
  id: idSchema,
  /** `null` for a form. */
  itemId: idSchema.nullable(),
  itemTitle: z.string(),
  action: z.enum(ITEM_ACTIONS),
  authorName: z.string().nullable(),
  changedAt: timestampSchema,
  baseFields: fieldValuesSchema,
  fields: fieldValuesSchema,
});
export type ItemVersion = z.infer<typeof itemVersionSchema>;

export const historyQuerySchema = z.object({
  scope: z.enum(RECORD_SCOPES),
  itemId: idSchema.optional(),
  cursor: sequenceCursorSchema,
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const historyPageSchema = z.object({
  versions: z.array(itemVersionSchema),
  nextCursor: z.int().nullable(),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;

/** A view of the copy on a phone. */
export const recordViewSchema = z.object({
  id: idSchema,
  recordId: idSchema,
  viewedAt: timestampSchema,
});
export type RecordView = z.infer<typeof recordViewSchema>;

export const viewReportSchema = z.object({
  views: z.array(recordViewSchema).max(MAX_VIEWS_PER_REPORT),
});
