import { formatDate } from '@kinrelay/shared/common/dates';
import { canWriteDocument } from '@kinrelay/shared/documents/documentPermissions';
import { formatFileSize } from '@kinrelay/shared/documents/fileSizes';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { enqueueEdit } from '@/store/enqueueEdit';
import { setKeptOnPhone, useKeptIdsStore } from '../store/documentCache';
import type { LoadedDocumentProps } from './DocumentLoader';

/** The details screen, and the preview from which it opens. */
const DOCUMENT_SCREEN_COUNT = 2;

/** The facts about a document's file, and the actions on that file. */
export function DocumentFileCard({ record, document }: LoadedDocumentProps): ReactNode {
  const navigation = useNavigation();
  const keptIds = useKeptIdsStore((state) => state.keptIds);

  async function handleDelete(): Promise<void> {
    navigation.dispatch(StackActions.pop(DOCUMENT_SCREEN_COUNT));
    await enqueueEdit(record.id, { type: 'deleteDocument', documentId: document.id });
  }

  return (
    <>
      <Card>
        <LabelledValue
          label="File"
          value={`${document.fileName} (${formatFileSize(document.sizeBytes)})`}
        />
        <LabelledValue label="Added" value={formatDate(document.createdAt)} />
        {!keptIds.includes(record.id) && (
          <CheckboxRow
            label="Keep on this phone"
            description="It opens with no signal."
            isChecked={keptIds.includes(document.id)}
            onChange={(isKept) => setKeptOnPhone(document.id, isKept)}
          />
        )}
      </Card>
      {canWriteDocument(record.permissions, document) && (
        <ConfirmButton
          label="Delete document"
          icon="trash-can-outline"
          dialog={{
            title: 'Delete this document?',
            message: `“${document.title}” is deleted for everyone in the circle. This cannot be undone.`,
            confirmLabel: 'Delete',
          }}
          onConfirm={handleDelete}
        />
      )}
    </>
  );
}
