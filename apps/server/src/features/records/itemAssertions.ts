import type { Permissions } from '@kinrelay/shared/members/permissions';
import { isSensitiveField, type FieldValues } from '@kinrelay/shared/records/fieldDeclarations';
import type { FieldChanges } from '@kinrelay/shared/records/itemEdits';
import type { RecordScope } from '@kinrelay/shared/records/scopes';
import { validateFields } from '@kinrelay/shared/records/validateFields';
import { findFieldDeclaration, listFieldDifferences } from '@kinrelay/shared/sync/fieldDifferences';
import { ForbiddenError, PayloadTooLargeError, ValidationError } from '../../http/errors';

/** A PATCH can carry an item twice, as `fields` and `baseFields`, within the 1 MiB body limit. */
export const MAX_ITEM_SIZE_BYTES = 256 * 1024;

export function assertItemValid(scope: RecordScope, fields: FieldValues, now: Date): void {
  const [error] = Object.entries(validateFields(scope, fields, now));
  if (error) {
    const [path, reason] = error;
    throw new ValidationError(`fields.${path}`, reason);
  }
  const sizeBytes = Buffer.byteLength(JSON.stringify(fields));
  if (sizeBytes > MAX_ITEM_SIZE_BYTES) {
    throw new PayloadTooLargeError(
      'request_too_large',
      `sizeBytes ${sizeBytes} exceeds MAX_ITEM_SIZE_BYTES ${MAX_ITEM_SIZE_BYTES}`
    );
  }
}

/** Also refuses to remove a row or an item that holds a sensitive value. */
export function assertSensitiveChangesAllowed(
  permissions: Permissions,
  scope: RecordScope,
  changes: FieldChanges
): void {
  if (permissions.canReadSensitive) {
    return;
  }
  for (const difference of listFieldDifferences(changes)) {
    const declaration = findFieldDeclaration(scope, difference);
    if (declaration && isSensitiveField(declaration)) {
      throw new ForbiddenError(
        'sensitive_value_protected',
        `Changing field "${difference.fieldKey}" requires canReadSensitive`
      );
    }
  }
}
