import { filterFields } from '@kinrelay/shared/members/filterRecordContent';
import { SCOPE_LABELS } from '@kinrelay/shared/records/scopes';
import { pickChangedFields } from '@kinrelay/shared/sync/fieldDifferences';
import type { HistoryPage, HistoryQuery } from '@kinrelay/shared/sync/syncSchemas';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { auditRecordRead } from '../audit/auditRecordRead';
import { assertCanRead, type RecordAccess } from '../records/resolveRecordAccess';
import { listItemVersions } from './itemVersions';

const HISTORY_PAGE_SIZE = 50;

/** Omits the values that the caller may not read, and the versions that changed only those. */
export async function getItemHistory(
  dependencies: Dependencies,
  access: RecordAccess,
  { scope, itemId, cursor }: HistoryQuery
): Promise<HistoryPage> {
  const { recordId, permissions } = access;
  assertCanRead(access, scope);
  if (permissions.role !== 'owner') {
    await runInTransaction(dependencies, (context) =>
      auditRecordRead(context, access, {
        action: 'history.viewed',
        target: itemId ?? scope,
        targetLabel: SCOPE_LABELS[scope],
        verbPhrase: 'viewed earlier changes to',
      })
    );
  }

  const key = { recordId, scope, itemId: itemId ?? null };
  const rows = await listItemVersions(dependencies, key, {
    limit: HISTORY_PAGE_SIZE + 1,
    beforeSequence: cursor,
  });
  const pageRows = rows.slice(0, HISTORY_PAGE_SIZE);
  const versions = pageRows.map(({ sequence, baseFields, fields, ...version }) => ({
    ...version,
    ...pickChangedFields(
      filterFields(permissions, scope, baseFields),
      filterFields(permissions, scope, fields)
    ),
  }));
  return {
    versions: versions.filter(({ fields }) => Object.keys(fields).length > 0),
    nextCursor: rows.length > HISTORY_PAGE_SIZE ? (pageRows.at(-1)?.sequence ?? null) : null,
  };
}
