import { z } from 'zod';
import { calendarDateSchema, idSchema } from '../common/schemas';
import { RECORD_SCOPES } from '../records/scopes';

export const DOCUMENT_CATEGORIES = [
  'id',
  'insurance',
  'iep',
  'trust',
  'guardianship',
  'benefit',
  'medical',
  'other',
] as const;

export const vaultDocumentSchema = z.object({
  id: idSchema,
  title: z.string(),
  category: z.enum(DOCUMENT_CATEGORIES),
  sectionKey: z.enum(RECORD_SCOPES).nullable(),
  sizeBytes: z.int(),
  mime: z.string(),
  scanState: z.enum(['pending', 'clean', 'rejected']),
  expiresOn: calendarDateSchema.nullable(),
});
export type VaultDocument = z.infer<typeof vaultDocumentSchema>;
