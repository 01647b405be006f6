import type { FieldValues } from './fieldDeclarations';
import type { FormScope, ListScope } from './scopes';

/** The changed fields, and the values of those fields that the editor started from. */
export interface FieldChanges {
  fields: FieldValues;
  baseFields: FieldValues;
}

export type ItemEdit =
  | ({ type: 'updateForm'; scope: FormScope } & FieldChanges)
  | { type: 'createItem'; scope: ListScope; itemId: string; fields: FieldValues }
  | ({ type: 'updateItem'; scope: ListScope; itemId: string } & FieldChanges)
  | { type: 'deleteItem'; scope: ListScope; itemId: string; baseFields: FieldValues }
  | { type: 'setNoneKnown'; scope: ListScope; isNoneKnown: boolean };
