import { getItemTitle, ITEM_LABELS } from '@kinrelay/shared/records/formatFields';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ListScope } from '@kinrelay/shared/records/scopes';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { enqueueEdit } from '@/store/enqueueEdit';
import { publishItemDraft } from '../../store/publishItemDraft';
import {
  deleteDraft,
  getDraft,
  getSavedItem,
  listChangedKeys,
  type ItemTarget,
} from '../../store/useDraftStore';
import { DiscardDraftButton } from './DiscardDraftButton';
import { DraftErrorNotice } from './DraftErrorNotice';
import { EditorFields } from './EditorFields';

interface ItemEditorProps {
  record: RecordSnapshot;
  scope: ListScope;
  itemId: string;
}

/** Edits one list item. Nothing reaches the record before "Done"; leaving keeps the draft. */
export function ItemEditor({ record, scope, itemId }: ItemEditorProps): ReactNode {
  const navigation = useNavigation();
  const [target] = useState<ItemTarget>({ recordId: record.id, scope, itemId });
  const savedItem = getSavedItem(record, target);
  const savedFields = savedItem?.fields ?? {};
  const [isNewItem] = useState(!savedItem);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const itemLabel = ITEM_LABELS[scope];

  const publication = useMutation({
    mutationFn: () => publishItemDraft(target, savedItem),
    onSuccess: (isValid) => isValid && navigation.goBack(),
  });

  useEffect(
    () => () => {
      if (listChangedKeys(getDraft(target)).length === 0) {
        deleteDraft(target);
      }
    },
    [target]
  );

  function handleDelete(): void {
    setIsConfirmingDelete(false);
    navigation.goBack();
    deleteDraft(target);
    void enqueueEdit(record.id, { type: 'deleteItem', scope, itemId, baseFields: savedFields });
  }

  return (
    <Screen
      title={`${isNewItem ? 'New' : 'Edit'} ${itemLabel}`}
      headerAction={<DiscardDraftButton target={target} onDiscard={navigation.goBack} />}
      footer={
        <>
          <DraftErrorNotice target={target} />
          <ErrorNotice error={publication.error} />
          <Button label="Done" isLoading={publication.isPending} onPress={publication.mutate} />
        </>
      }
    >
      <EditorFields editor={{ record, target, savedFields }} isInitiallyExpanded={!isNewItem} />
      {!isNewItem && savedItem && (
        <Button
          label={`Delete ${itemLabel}`}
          icon="trash-can-outline"
          variant="text"
          tone="error"
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title={`Delete ${getItemTitle(scope, savedFields)}?`}
        message={
          scope === 'medications'
            ? 'It is removed for everyone. If they no longer take it, mark it as stopped instead, so the next doctor knows it was tried.'
            : 'It is removed from the record for everyone who can see it.'
        }
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleDelete}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  );
}
