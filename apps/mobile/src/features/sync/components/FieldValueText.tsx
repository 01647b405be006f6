import { isSensitiveField, type FieldValue } from '@kinrelay/shared/records/fieldDeclarations';
import { formatFieldValue } from '@kinrelay/shared/records/formatFields';
import type { RecordScope } from '@kinrelay/shared/records/scopes';
import { findFieldDeclaration, type FieldPath } from '@kinrelay/shared/sync/fieldDifferences';
import type { ReactNode } from 'react';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { SensitiveField } from '@/features/keys/components/SensitiveField';
import { useRecord } from '@/store/recordSelectors';

export interface ItemReference {
  recordId: string;
  scope: RecordScope;
  /** Missing or `null` for a form. */
  itemId?: string | null;
}

interface FieldValueTextProps {
  item: ItemReference;
  path: FieldPath;
  label: string;
  value: FieldValue;
}

/** Selectable text, so that it can be copied. A sensitive value is masked until it is revealed. */
export function FieldValueText({ item, path, label, value }: FieldValueTextProps): ReactNode {
  const record = useRecord(item.recordId);
  const declaration = findFieldDeclaration(item.scope, path);
  if (!declaration) {
    return <LabelledValue label={label} value="Update the app to see this answer" />;
  }
  if (record && isSensitiveField(declaration) && typeof value === 'string') {
    return (
      <SensitiveField
        record={record}
        scope={item.scope}
        rowId={path.rowId ?? item.itemId ?? null}
        fieldKey={path.fieldKey}
        label={label}
        ciphertext={value}
      />
    );
  }
  return <LabelledValue label={label} value={formatFieldValue(declaration, value) || 'Removed'} />;
}
