import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { getServices } from '@/services/Services';
import { useDocumentFile } from '../hooks/useDocumentFile';
import { usePhotoUpload } from '../hooks/useRecordUploads';
import { getImageFile } from '../store/documentCache';
import { getUploadPath } from '../store/uploadQueue';

interface RecordPhotoProps {
  record: RecordSnapshot;
  size?: number;
}

export function RecordPhoto({ record, size }: RecordPhotoProps): ReactNode {
  const upload = usePhotoUpload(record.id);
  const uploadPath = upload && upload.status.state !== 'refused' ? getUploadPath(upload) : null;
  const chosenPhoto = useQuery({
    queryKey: ['uploadFile', uploadPath],
    queryFn: uploadPath ? () => getServices().fileCache.getFileUri(uploadPath) : skipToken,
    staleTime: Infinity,
  });
  const savedPhoto = useDocumentFile(
    record.photoDocId ? getImageFile(record.id, record.photoDocId, 'thumbnail') : null
  );
  return <Avatar name={record.name} imageUri={chosenPhoto.data ?? savedPhoto.data} size={size} />;
}
