import type { FieldDeclaration, FieldValue } from '@kinrelay/shared/records/fieldDeclarations';
import { formatFieldValue } from '@kinrelay/shared/records/formatFields';

/** `declaration` is `undefined` for a field that a newer build declared. */
export function formatEditedValue(
  declaration: FieldDeclaration | undefined,
  value: FieldValue
): string {
  if (!declaration) {
    return 'Update the app to see this answer';
  }
  return formatFieldValue(declaration, value) || 'Removed';
}
