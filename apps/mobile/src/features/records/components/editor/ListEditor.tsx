import {
  getItemSummary,
  getItemTitle,
  NONE_KNOWN_TEXT,
} from '@kinrelay/shared/records/formatFields';
import type { ListItem } from '@kinrelay/shared/records/recordContent';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { SCOPE_LABELS, type ListScope } from '@kinrelay/shared/records/scopes';
import { sortItems } from '@kinrelay/shared/records/sortItems';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowCard } from '@/components/ui/RowCard';
import { Stack } from '@/components/ui/Stack';
import { SyncedItemRow } from '@/features/sync/components/SyncedItemRow';
import { enqueueEdit } from '@/store/enqueueEdit';
import { useItemNavigation } from '../../hooks/useItemNavigation';
import { useUnfinishedDrafts } from '../../hooks/useUnfinishedDrafts';
import { EmptyScopeCard } from '../EmptyScopeCard';
import { ItemCard } from '../ItemCard';
import { AddItemButton } from './AddItemButton';
import { FieldLabelSuffix } from './FieldLabelSuffix';
import { SuggestedItems } from './SuggestedItems';
import { UnfinishedItemNotice } from './UnfinishedItemNotice';

const NONE_KNOWN_SCOPES: ListScope[] = ['allergies', 'medications', 'protocols'];

interface ListEditorProps {
  record: RecordSnapshot;
  scope: ListScope;
  /** Shows each item as one row, followed by the add button. Otherwise the screen has that button. */
  isCompact?: boolean;
}

export function ListEditor({ record, scope, isCompact }: ListEditorProps): ReactNode {
  const recordId = record.id;
  const { openItem } = useItemNavigation(recordId, scope);
  const draftTargets = useUnfinishedDrafts(recordId)
    .filter((target) => target.itemId !== null)
    .filter((target) => target.scope === scope);
  const items = sortItems<ListItem>(scope, record.lists[scope]?.items ?? []);
  const isNoneKnown = record.lists[scope]?.isNoneKnown ?? false;
  const canBeNoneKnown =
    NONE_KNOWN_SCOPES.includes(scope) && items.every(({ fields }) => fields.isStopped);

  const noneKnownCheckbox = canBeNoneKnown && (
    <FieldLabelSuffix suffix={SCOPE_LABELS[scope]}>
      <CheckboxRow
        label={NONE_KNOWN_TEXT}
        isChecked={isNoneKnown}
        onChange={(isChecked) =>
          enqueueEdit(recordId, { type: 'setNoneKnown', scope, isNoneKnown: isChecked })
        }
      />
    </FieldLabelSuffix>
  );
  return (
    <Stack>
      {draftTargets.map((target) => (
        <UnfinishedItemNotice
          key={target.itemId}
          record={record}
          target={target}
          onResume={() => openItem(target.itemId)}
        />
      ))}
      <SuggestedItems recordId={recordId} scope={scope} items={items} />
      {!isCompact && canBeNoneKnown && (
        <EmptyScopeCard state={isNoneKnown ? 'noneKnown' : 'unanswered'} />
      )}
      {!isCompact && noneKnownCheckbox}
      {isCompact && items.length > 0 && (
        <RowCard>
          {items.map(({ id, fields }) => (
            <SyncedItemRow
              recordId={recordId}
              itemKey={id}
              key={id}
              title={getItemTitle(scope, fields)}
              description={getItemSummary(scope, fields)}
              onPress={() => openItem(id)}
            />
          ))}
        </RowCard>
      )}
      {isCompact ? (
        <Row gap="md" isWrapping>
          <AddItemButton recordId={recordId} scope={scope} isCompact />
          {canBeNoneKnown && <View style={styles.checkbox}>{noneKnownCheckbox}</View>}
        </Row>
      ) : (
        items.map((item) => (
          <ItemCard
            key={item.id}
            record={record}
            scope={scope}
            item={item}
            action={
              <IconButton
                icon="pencil-outline"
                label={`Edit ${getItemTitle(scope, item.fields)}`}
                onPress={() => openItem(item.id)}
              />
            }
            hasHistory
          />
        ))
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexGrow: 1, flexBasis: 140 },
});
