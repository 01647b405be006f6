import { filterFields } from '@kinrelay/shared/members/filterRecordContent';
import type { FieldValues } from '@kinrelay/shared/records/fieldDeclarations';
import type { EditConflict } from '@kinrelay/shared/sync/editConflicts';
import { getFieldPathKey, listFieldDifferences } from '@kinrelay/shared/sync/fieldDifferences';
import type { FieldConflict } from '@kinrelay/shared/sync/mergeFields';
import type { QueryContext } from '../../database/runInTransaction';
import { ConflictError, NotFoundError, type HttpError } from '../../http/errors';
import type { ItemKey } from '../records/itemRows';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { findItemDeletion, listItemVersions } from './itemVersions';

/** The author of a value that is older than this many versions is reported as unknown. */
const MAX_SEARCHED_VERSION_COUNT = 500;

export async function createFieldConflictError(
  context: QueryContext,
  { caller, permissions }: RecordAccess,
  key: ItemKey,
  { currentFields, conflicts }: { currentFields: FieldValues; conflicts: FieldConflict[] }
): Promise<HttpError> {
  const versions = await listItemVersions(context, key, { limit: MAX_SEARCHED_VERSION_COUNT });
  const changes = versions.flatMap((version) =>
    listFieldDifferences(version).map((path) => ({ version, pathKey: getFieldPathKey(path) }))
  );
  const details: EditConflict = {
    currentFields: filterFields(permissions, key.scope, currentFields),
    conflicts: conflicts.map((conflict) => {
      const conflictKey = getFieldPathKey(conflict);
      const version = changes.find(({ pathKey }) => pathKey.startsWith(conflictKey))?.version;
      return {
        ...conflict,
        authorName: version?.authorName ?? null,
        changedAt: version?.changedAt ?? null,
      };
    }),
    deletion: null,
    editedByName: caller.displayName,
  };
  return new ConflictError(
    'edit_conflict',
    `${conflicts.length} stored values in scope "${key.scope}" differ from baseFields`,
    details
  );
}

/** An edit of a deleted item is a conflict. An item that never existed is a 404. */
export async function createMissingItemError(
  context: QueryContext,
  { caller, permissions }: RecordAccess,
  key: ItemKey
): Promise<HttpError> {
  const deletion = await findItemDeletion(context, key);
  if (!deletion) {
    return new NotFoundError(
      'not_found',
      `itemId ${key.itemId} is not in recordId ${key.recordId}`
    );
  }
  const details: EditConflict = {
    currentFields: filterFields(permissions, key.scope, deletion.baseFields),
    conflicts: [],
    deletion: { authorName: deletion.authorName, changedAt: deletion.changedAt },
    editedByName: caller.displayName,
  };
  return new ConflictError('edit_conflict', `itemId ${key.itemId} has been deleted`, details);
}
