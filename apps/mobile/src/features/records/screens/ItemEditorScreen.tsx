import { canEditScope } from '@kinrelay/shared/members/permissions';
import { isListScope, type ListScope } from '@kinrelay/shared/records/scopes';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FieldLabelSuffixContext } from '@/components/ui/useFieldLabel';
import { useRecord } from '@/store/recordSelectors';
import { ItemEditor } from '../components/editor/ItemEditor';
import { RecordScopeScreen } from './RecordScopeScreen';

export type ItemEditorParams = {
  recordId: string;
  scope: ListScope;
  /** An id that is not in the record starts a new item. */
  itemId: string;
  /** Announced after each field's label, such as "step 2 of 6". */
  labelSuffix?: string;
};

export function ItemEditorScreen({ route }: StaticScreenProps<ItemEditorParams>): ReactNode {
  const { recordId, scope, itemId, labelSuffix = null } = route.params;
  const record = useRecord(recordId);
  if (!record || !isListScope(scope) || !canEditScope(record.permissions, scope)) {
    return <RecordScopeScreen route={route} />;
  }
  return (
    <FieldLabelSuffixContext value={labelSuffix}>
      <ItemEditor key={itemId} record={record} scope={scope} itemId={itemId} />
    </FieldLabelSuffixContext>
  );
}
