import {
  documentFieldsSchema,
  type DocumentFields,
} from '@kinrelay/shared/documents/documentSchemas';

export type FieldErrors = Partial<Record<keyof DocumentFields, string>>;

/** Maps each missing or invalid field to the message that is shown beside it. */
export function getFieldErrors(fields: Partial<DocumentFields>): FieldErrors {
  const issues = documentFieldsSchema.safeParse(fields).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}
