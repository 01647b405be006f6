import { z } from 'zod';
import { calendarDateSchema, createTextSchema, idSchema, timestampSchema } from '../common/schemas';
import { RECORD_SCOPES } from '../records/scopes';

export const MAX_DOCUMENT_NAME_LENGTH = 255;
export const MAX_DOCUMENTS_PER_RECORD = 5000;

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
export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];

export const DOCUMENT_CATEGORY_LABELS: Record<DocumentCategory, string> = {
  id: 'IDs',
  insurance: 'Insurance',
  iep: 'IEPs and school',
  trust: 'Trust',
  guardianship: 'Guardianship',
  benefit: 'Benefit letters',
  medical: 'Medical',
  other: 'Other',
};

export const SCAN_STATES = ['pending', 'clean', 'rejected'] as const;

/** Each is an error code, whose message tells the uploader why the file was removed. */
export const REJECTION_REASONS = [
  'file_infected',
  'file_encrypted',
  'file_too_complex',
  'photo_unreadable',
] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

/** The fields that a user can change. */
export const documentFieldsSchema = z.object({
  title: createTextSchema(MAX_DOCUMENT_NAME_LENGTH).trim().min(1, 'Enter a name.'),
  category: z.enum(DOCUMENT_CATEGORIES, 'Choose a category.'),
  sectionKey: z.enum(RECORD_SCOPES, 'Choose a part of the record.').nullable(),
  expiresOn: calendarDateSchema.nullable(),
});
export type DocumentFields = z.infer<typeof documentFieldsSchema>;

export const vaultDocumentSchema = documentFieldsSchema.extend({
  id: idSchema,
  title: z.string(),
  /** Its extension matches `mime`. */
  fileName: z.string(),
  sizeBytes: z.int(),
  mime: z.string(),
  scanState: z.enum(SCAN_STATES),
  rejectionReason: z.enum(REJECTION_REASONS).nullable(),
  /** A snapshot lists a photo only until it is clean and becomes the record's `photoDocId`. */
  isPhoto: z.boolean(),
  /** Whether the `thumbnail` and `preview` variants exist. */
  hasPreview: z.boolean(),
  createdAt: timestampSchema,
});
export type VaultDocument = z.infer<typeof vaultDocumentSchema>;

/** `file` is the original. The others are upright JPEGs with no metadata. */
export const DOCUMENT_VARIANTS = ['file', 'preview', 'thumbnail'] as const;
export type DocumentVariant = (typeof DOCUMENT_VARIANTS)[number];

export const documentParamsSchema = z.object({ id: idSchema });

/** The JSON in the `metadata` part of `POST /documents`, which precedes the `file` part. */
export const uploadMetadataSchema = documentFieldsSchema.extend({
  id: idSchema,
  recordId: idSchema,
  fileName: createTextSchema(MAX_DOCUMENT_NAME_LENGTH).trim().min(1, 'The file has no name.'),
  isPhoto: z.boolean(),
});
export type UploadMetadata = z.infer<typeof uploadMetadataSchema>;

/** The changed fields, and the values of those fields that the editor started from. */
export const updateDocumentRequestSchema = z.object({
  fields: documentFieldsSchema.partial(),
  baseFields: documentFieldsSchema.partial(),
});
export type UpdateDocumentRequest = z.infer<typeof updateDocumentRequestSchema>;
