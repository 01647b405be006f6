import { z } from 'zod';
import { timestampSchema } from '../common/schemas';
import { fingerprintSchema } from './fingerprints';

/** `lastPrint` is `null` until the emergency sheet is printed, and after its prompt is dismissed. */
export const sheetPrintStateSchema = z.object({
  lastPrint: z.object({ printedAt: timestampSchema, fingerprint: fingerprintSchema }).nullable(),
});
export type SheetPrintState = z.infer<typeof sheetPrintStateSchema>;
