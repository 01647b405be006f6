import { isAnswered, type FieldValues } from '@kinrelay/shared/records/fieldDeclarations';
import type { ItemList } from '@kinrelay/shared/records/recordContent';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { listContentFields } from '@kinrelay/shared/records/scopeFields';
import {
  isListScope,
  type FormScope,
  type ListScope,
  type RecordScope,
} from '@kinrelay/shared/records/scopes';
import { sortItems } from '@kinrelay/shared/records/sortItems';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { listReadableFields } from '../listReadableFields';
import { EmptyScopeCard } from './EmptyScopeCard';
import { FieldValueList } from './FieldValueList';
import { ItemCard } from './ItemCard';

interface ScopeContentProps<Scope = RecordScope> {
  record: RecordSnapshot;
  scope: Scope;
  hasItemHistory?: boolean;
}

function ListContent({ record, scope, hasItemHistory }: ScopeContentProps<ListScope>): ReactNode {
  const list: ItemList | undefined = record.lists[scope];
  if (!list?.items.length) {
    return <EmptyScopeCard state={list?.isNoneKnown ? 'noneKnown' : 'unanswered'} />;
  }
  return (
    <Stack>
      {list.isNoneKnown && <EmptyScopeCard state="noneKnown" />}
      {sortItems(scope, list.items).map((item) => (
        <ItemCard
          key={item.id}
          record={record}
          scope={scope}
          item={item}
          hasHistory={hasItemHistory}
        />
      ))}
    </Stack>
  );
}

function FormContent({ record, scope }: ScopeContentProps<FormScope>): ReactNode {
  const values: FieldValues = record.forms[scope]?.fields ?? {};
  if (values.isNotApplicable) {
    return <EmptyScopeCard state="notApplicable" />;
  }
  const entries = listReadableFields(record.permissions, scope);
  return (
    <Stack gap="xs">
      {entries.some(([key]) => isAnswered(values[key])) ? (
        <Card>
          <FieldValueList
            record={record}
            scope={scope}
            rowId={null}
            entries={entries}
            values={values}
          />
        </Card>
      ) : (
        <EmptyScopeCard state="unanswered" />
      )}
      {entries.length < listContentFields(scope).length && (
        <AppText variant="caption">Only some of this part is shared with you.</AppText>
      )}
    </Stack>
  );
}

/** One part of a record as read-only text. The caller supplies the heading. */
export function ScopeContent({ record, scope, hasItemHistory }: ScopeContentProps): ReactNode {
  if (listReadableFields(record.permissions, scope).length === 0) {
    return <EmptyScopeCard state="notShared" />;
  }
  return isListScope(scope) ? (
    <ListContent record={record} scope={scope} hasItemHistory={hasItemHistory} />
  ) : (
    <FormContent record={record} scope={scope} />
  );
}
