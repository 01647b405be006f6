import { isSensitiveField, type FieldValue } from '@kinrelay/shared/records/fieldDeclarations';
import type { RecordScope } from '@kinrelay/shared/records/scopes';
import { findFieldDeclaration, type FieldPath } from '@kinrelay/shared/sync/fieldDifferences';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { SensitiveField } from '@/features/keys/components/SensitiveField';
import { useRecord } from '@/store/recordSelectors';
import { formatEditedValue } from '../formatEditedValue';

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
  /** Draws label and value as one muted line, so that an old dose is not read as the new one. */
  isReplaced?: boolean;
}

/** Selectable text, so that it can be copied. A sensitive value is masked until it is revealed. */
export function FieldValueText({
  item,
  path,
  label,
  value,
  isReplaced,
}: FieldValueTextProps): ReactNode {
  const record = useRecord(item.recordId);
  const declaration = findFieldDeclaration(item.scope, path);
  if (record && declaration && isSensitiveField(declaration) && typeof value === 'string') {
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
  const text = formatEditedValue(declaration, value);
  return isReplaced ? (
    <AppText variant="secondary" selectable>
      {label}: {text}
    </AppText>
  ) : (
    <LabelledValue label={label} value={text} />
  );
}
