/* eslint-disable -- PLACEHOLDER */
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { RecordScope } from '@kinrelay/shared/records/scopes';
import type { ReactNode } from 'react';

interface SensitiveFieldProps {
  record: RecordSnapshot;
  scope: RecordScope;
  /** The id of the list item or group row, or `null` for a top-level field of a form. */
  rowId: string | null;
  fieldKey: string;
  label: string;
  help?: string;
  isMultiline?: boolean;
  ciphertext: string | null;
  /** Omit for a read-only field. Called with new ciphertext on every keystroke. */
  onChange?: (ciphertext: string | null) => void;
}

export function SensitiveField(props: SensitiveFieldProps): ReactNode {
  return null;
}
