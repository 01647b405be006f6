import type { FieldLocation } from '../keys/fieldEncryption';
import {
  isSensitiveField,
  type FieldDeclarations,
  type FieldValues,
} from '../records/fieldDeclarations';
import { getItemTitle } from '../records/formatFields';
import type { RecordContent } from '../records/recordContent';
import { getScopeFields } from '../records/scopeFields';
import { isListScope, RECORD_SCOPES, SCOPE_LABELS } from '../records/scopes';

export interface SensitiveValue extends FieldLocation {
  /** Such as "Insurance and Medicaid: Medicaid: Member number". */
  label: string;
  ciphertext: string;
}

function listInFields(
  declarations: FieldDeclarations,
  values: FieldValues,
  parent: Pick<SensitiveValue, 'scope' | 'rowId' | 'label'>
): SensitiveValue[] {
  return Object.entries(declarations).flatMap(([fieldKey, declaration]) => {
    const value = values[fieldKey];
    const label = `${parent.label}: ${declaration.label}`;
    if (declaration.type === 'group' && Array.isArray(value)) {
      return value.flatMap((row, index) =>
        listInFields(declaration.fields, row, {
          ...parent,
          rowId: row.id,
          label: `${label} ${index + 1}`,
        })
      );
    }
    return isSensitiveField(declaration) && typeof value === 'string'
      ? [{ ...parent, fieldKey, label, ciphertext: value }]
      : [];
  });
}

export function listSensitiveValues({ forms, lists }: RecordContent): SensitiveValue[] {
  return RECORD_SCOPES.flatMap((scope) => {
    const declarations = getScopeFields(scope);
    const label = SCOPE_LABELS[scope];
    if (!isListScope(scope)) {
      return listInFields(declarations, forms[scope]?.fields ?? {}, { scope, rowId: null, label });
    }
    return (lists[scope]?.items ?? []).flatMap(({ id, fields }) =>
      listInFields(declarations, fields, {
        scope,
        rowId: id,
        label: `${label}: ${getItemTitle(scope, fields)}`,
      })
    );
  });
}
