import { canEditScope } from '@kinrelay/shared/members/permissions';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { isListScope, type RecordScope } from '@kinrelay/shared/records/scopes';
import type { ReactNode } from 'react';
import { ScopeContent } from '../ScopeContent';
import { FormEditor } from './FormEditor';
import { ListEditor } from './ListEditor';

interface ScopeEditorProps {
  record: RecordSnapshot;
  scope: RecordScope;
  isCompact?: boolean;
}

/** The editor of one part of a record, or its text for a reader and on a lapsed plan. */
export function ScopeEditor({ record, scope, isCompact }: ScopeEditorProps): ReactNode {
  if (!canEditScope(record.permissions, scope)) {
    return <ScopeContent record={record} scope={scope} hasItemHistory />;
  }
  return isListScope(scope) ? (
    <ListEditor record={record} scope={scope} isCompact={isCompact} />
  ) : (
    <FormEditor key={`${record.id}/${scope}`} record={record} scope={scope} />
  );
}
