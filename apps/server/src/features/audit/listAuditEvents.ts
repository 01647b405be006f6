import type { AuditPage, AuditQuery } from '@kinrelay/shared/audit/auditSchemas';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { assertCanReadWholeRecord } from '../members/assertCanReadWholeRecord';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { auditRecordRead } from './auditRecordRead';
import { queryAuditPage } from './queryAuditPage';

const PAGE_SIZE = 50;

export async function listAuditEvents(
  dependencies: Dependencies,
  access: RecordAccess,
  query: AuditQuery
): Promise<AuditPage> {
  assertCanReadWholeRecord(access);
  const page = await queryAuditPage(dependencies, access, query, PAGE_SIZE);
  if (access.permissions.role !== 'owner') {
    await runInTransaction(dependencies, (context) =>
      auditRecordRead(context, access, {
        action: 'audit_log.viewed',
        target: access.recordId,
        verbPhrase: 'viewed the activity log of',
      })
    );
  }
  return page;
}
