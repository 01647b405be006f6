import { canReadField } from '@kinrelay/shared/members/filterRecordContent';
import { canReadScope, type Permissions } from '@kinrelay/shared/members/permissions';
import type { FieldEntry } from '@kinrelay/shared/records/fieldDeclarations';
import { listContentFields } from '@kinrelay/shared/records/scopeFields';
import type { RecordScope } from '@kinrelay/shared/records/scopes';

/** A reader of the whole scope also gets its sensitive fields, which may show as not shared. */
export function listReadableFields(permissions: Permissions, scope: RecordScope): FieldEntry[] {
  return listContentFields(scope).filter(
    ([, declaration]) =>
      canReadScope(permissions, scope) || canReadField(permissions, scope, declaration)
  );
}
