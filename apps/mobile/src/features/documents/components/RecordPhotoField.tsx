import { getErrorCodeMessage } from '@kinrelay/shared/common/errorMessages';
import { canEditScope } from '@kinrelay/shared/members/permissions';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { useFieldLabel } from '@/components/ui/useFieldLabel';
import { enqueueEdit } from '@/store/enqueueEdit';
import { findFileSizeError, useFilePicker } from '../hooks/useFilePicker';
import { usePhotoUpload } from '../hooks/useRecordUploads';
import { enqueueUpload, removeUpload } from '../store/uploadQueue';
import { PickerErrorNotice } from './PickerErrorNotice';
import { RecordPhoto } from './RecordPhoto';
import { UploadStatusView } from './UploadStatusView';

const PHOTO_SIZE = 96;
const PHOTO_METADATA = {
  title: 'Photo',
  category: 'other',
  sectionKey: 'identity',
  expiresOn: null,
  isPhoto: true,
} as const;

interface RecordPhotoFieldProps {
  record: RecordSnapshot;
}

export function RecordPhotoField({ record }: RecordPhotoFieldProps): ReactNode {
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const upload = usePhotoUpload(record.id);
  const cameraLabel = useFieldLabel('Take a photo');
  const libraryLabel = useFieldLabel('Choose a photo');
  const picker = useFilePicker({ allowsMultiple: false }, async (file) => {
    const sizeError = findFileSizeError(file);
    if (sizeError) {
      throw sizeError;
    }
    // A retry of the earlier choice could otherwise arrive last and replace this one.
    if (upload) {
      await removeUpload(upload.id);
    }
    await enqueueUpload(file, { ...PHOTO_METADATA, recordId: record.id });
  });
  const unacceptedPhoto = record.documents.find(({ isPhoto }) => isPhoto);

  async function handleRemove(): Promise<void> {
    setIsConfirmingRemoval(false);
    if (record.photoDocId) {
      await enqueueEdit(record.id, { type: 'deleteDocument', documentId: record.photoDocId });
    }
  }

  if (!canEditScope(record.permissions, 'identity')) {
    return <RecordPhoto record={record} size={PHOTO_SIZE} />;
  }
  return (
    <FieldFrame label="Photo" help="A recent, clear picture helps people recognize them.">
      <Row gap="md" isWrapping>
        <RecordPhoto record={record} size={PHOTO_SIZE} />
        <Stack gap="xs">
          <Button
            label="Take a photo"
            accessibilityLabel={cameraLabel}
            icon="camera-outline"
            variant="tonal"
            isCompact
            onPress={() => picker.openPicker('camera')}
          />
          <Button
            label="Choose a photo"
            accessibilityLabel={libraryLabel}
            icon="image-outline"
            variant="tonal"
            isCompact
            onPress={() => picker.openPicker('library')}
          />
        </Stack>
      </Row>
      <PickerErrorNotice picker={picker} />
      {upload && <UploadStatusView upload={upload} />}
      {upload && upload.status.state !== 'acknowledged' && (
        <Button
          label="Discard new photo"
          variant="text"
          tone="neutral"
          isCompact
          onPress={() => removeUpload(upload.id)}
        />
      )}
      {!upload && unacceptedPhoto?.rejectionReason && (
        <Notice
          tone="error"
          message={getErrorCodeMessage(unacceptedPhoto.rejectionReason)}
          onDismiss={() =>
            enqueueEdit(record.id, { type: 'deleteDocument', documentId: unacceptedPhoto.id })
          }
        />
      )}
      {!upload && record.photoDocId && (
        <Button
          label="Remove photo"
          variant="text"
          tone="neutral"
          isCompact
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirmingRemoval}
        title="Remove this photo?"
        message="The photo is deleted for everyone. The record needs one to be Emergency-ready."
        confirmLabel="Remove"
        isDestructive
        onConfirm={handleRemove}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </FieldFrame>
  );
}
