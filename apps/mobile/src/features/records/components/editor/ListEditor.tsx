import { listMissingContactKinds } from '@kinrelay/shared/records/completion';
import {
  getItemSummary,
  getItemTitle,
  ITEM_LABELS,
  NONE_KNOWN_TEXT,
} from '@kinrelay/shared/records/formatFields';
import { CONTACT_FIELDS } from '@kinrelay/shared/records/fields/contactFields';
import type { ListItem } from '@kinrelay/shared/records/recordContent';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { SCOPE_LABELS, type ListScope } from '@kinrelay/shared/records/scopes';
import { sortItems } from '@kinrelay/shared/records/sortItems';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { RowCard } from '@/components/ui/RowCard';
import { Stack } from '@/components/ui/Stack';
import { FieldLabelSuffixContext } from '@/components/ui/useFieldLabel';
import { SyncStatusPill } from '@/features/sync/components/SyncStatusPill';
import { createId } from '@/services/createId';
import { enqueueEdit } from '@/store/enqueueEdit';
import { useUnfinishedDrafts } from '../../hooks/useUnfinishedDrafts';
import { saveDraft } from '../../store/useDraftStore';
import { ItemCard } from '../ItemCard';
import { FieldLabelSuffix } from './FieldLabelSuffix';
import { UnfinishedItemNotice } from './UnfinishedItemNotice';

const NONE_KNOWN_SCOPES: ListScope[] = ['allergies', 'medications', 'protocols'];

interface ListEditorProps {
  record: RecordSnapshot;
  scope: ListScope;
  /** Shows each item as one row instead of a full card. */
  isCompact?: boolean;
}

export function ListEditor({ record, scope, isCompact }: ListEditorProps): ReactNode {
  const navigation = useNavigation();
  const labelSuffix = useContext(FieldLabelSuffixContext) ?? undefined;
  const recordId = record.id;
  const draftTargets = useUnfinishedDrafts(recordId)
    .filter((target) => target.itemId !== null)
    .filter((target) => target.scope === scope);
  const items = sortItems<ListItem>(scope, record.lists[scope]?.items ?? []);
  const canBeNoneKnown =
    NONE_KNOWN_SCOPES.includes(scope) && items.every(({ fields }) => fields.isStopped);
  const missingKinds = scope === 'contacts' ? listMissingContactKinds(items) : [];

  function openItem(itemId: string): void {
    navigation.navigate('ItemEditor', { recordId, scope, itemId, labelSuffix });
  }

  function handleAddKind(kind: string): void {
    const itemId = createId();
    // With `kind` as its own base value, the draft holds no change until the user types.
    saveDraft({
      target: { recordId, scope, itemId },
      fields: { kind },
      baseFields: { kind },
      errors: {},
    });
    openItem(itemId);
  }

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
      {isCompact && items.length > 0 && (
        <RowCard>
          {items.map(({ id, fields }) => (
            <ListRow
              key={id}
              title={getItemTitle(scope, fields)}
              description={getItemSummary(scope, fields)}
              onPress={() => openItem(id)}
            >
              <SyncStatusPill recordId={recordId} itemKey={id} />
            </ListRow>
          ))}
        </RowCard>
      )}
      {!isCompact &&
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
        ))}
      {missingKinds.map((kind) => (
        <Button
          key={kind}
          label={`Add ${CONTACT_FIELDS.kind.options[kind].toLowerCase()}`}
          icon="plus"
          variant="tonal"
          isCompact
          onPress={() => handleAddKind(kind)}
        />
      ))}
      <Row gap="md" isWrapping>
        <Button
          label={`Add ${ITEM_LABELS[scope]}`}
          icon="plus"
          variant={missingKinds.length > 0 ? 'text' : 'tonal'}
          isCompact
          onPress={() => openItem(createId())}
        />
        {canBeNoneKnown && (
          <Stack isFlexible>
            <FieldLabelSuffix suffix={SCOPE_LABELS[scope]}>
              <CheckboxRow
                label={NONE_KNOWN_TEXT}
                isChecked={record.lists[scope]?.isNoneKnown ?? false}
                onChange={(isNoneKnown) =>
                  enqueueEdit(recordId, { type: 'setNoneKnown', scope, isNoneKnown })
                }
              />
            </FieldLabelSuffix>
          </Stack>
        )}
      </Row>
    </Stack>
  );
}
