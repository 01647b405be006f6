import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  MAX_LONG_TEXT_LENGTH,
  timeZoneSchema,
} from '../common/schemas';
import { fieldCiphertextSchema } from '../keys/keySchemas';
import {
  isSensitiveField,
  type FieldDeclaration,
  type FieldDeclarations,
  type FieldValues,
} from './fieldDeclarations';
import { getScopeFields } from './scopeFields';
import type { RecordScope } from './scopes';

export const MAX_GROUP_ROW_COUNT = 100;

function createValueSchema(declaration: FieldDeclaration): z.ZodType {
  if (isSensitiveField(declaration)) {
    return fieldCiphertextSchema;
  }
  switch (declaration.type) {
    case 'text':
    case 'phone':
      return createTextSchema();
    case 'longText':
      return createTextSchema(MAX_LONG_TEXT_LENGTH);
    case 'timeZone':
      return timeZoneSchema;
    case 'date':
      return calendarDateSchema;
    case 'boolean':
      return z.boolean();
    case 'enum':
      return z.enum(Object.keys(declaration.options), 'Choose one of the options.');
    case 'group':
      return z
        .array(z.strictObject({ ...createShape(declaration.fields), id: idSchema }))
        .max(MAX_GROUP_ROW_COUNT, `This list can hold ${MAX_GROUP_ROW_COUNT} entries.`)
        .refine(
          (rows) => new Set(rows.map((row) => row.id)).size === rows.length,
          'Each entry needs its own id.'
        );
  }
}

function createShape(declarations: FieldDeclarations): Record<string, z.ZodType> {
  return Object.fromEntries(
    Object.entries(declarations).map(([key, declaration]) => [
      key,
      createValueSchema(declaration).nullish(),
    ])
  );
}

const schemaByScope = new Map<RecordScope, z.ZodType<FieldValues>>();

/** Returns the schema of any subset of the fields of `scope`. It does not check `isRequired`. */
export function getFieldValuesSchema(scope: RecordScope): z.ZodType<FieldValues> {
  let schema = schemaByScope.get(scope);
  if (!schema) {
    schema = z.strictObject(createShape(getScopeFields(scope))) as z.ZodType<FieldValues>;
    schemaByScope.set(scope, schema);
  }
  return schema;
}
