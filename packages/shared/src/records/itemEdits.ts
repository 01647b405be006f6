import type { EditRequest } from '../sync/editRequest';
import type { FieldValues } from './fieldDeclarations';
import type { FormScope, ListScope } from './scopes';

/** The changed fields, and the values of those fields that the editor started from. */
export interface FieldChanges {
  fields: FieldValues;
  baseFields: FieldValues;
}

export type UpdateEdit =
  | ({ type: 'updateForm'; scope: FormScope } & FieldChanges)
  | ({ type: 'updateItem'; scope: ListScope; itemId: string } & FieldChanges);

/** `createItem` with the id of a deleted item restores that item. */
export type ItemEdit =
  | UpdateEdit
  | { type: 'createItem'; scope: ListScope; itemId: string; fields: FieldValues }
  | { type: 'deleteItem'; scope: ListScope; itemId: string; baseFields: FieldValues }
  | { type: 'setNoneKnown'; scope: ListScope; isNoneKnown: boolean };

export function getItemEditRequest(recordId: string, edit: ItemEdit): EditRequest {
  const url = `/records/${recordId}/${edit.scope}`;
  switch (edit.type) {
    case 'updateForm':
      return { method: 'PATCH', url, data: { fields: edit.fields, baseFields: edit.baseFields } };
    case 'createItem':
      return { method: 'POST', url, data: { id: edit.itemId, fields: edit.fields } };
    case 'updateItem':
      return {
        method: 'PATCH',
        url: `${url}/${edit.itemId}`,
        data: { fields: edit.fields, baseFields: edit.baseFields },
      };
    case 'deleteItem':
      return {
        method: 'DELETE',
        url: `${url}/${edit.itemId}`,
        data: { baseFields: edit.baseFields },
      };
    case 'setNoneKnown':
      return { method: 'PUT', url: `${url}/none-known`, data: { isNoneKnown: edit.isNoneKnown } };
  }
}
