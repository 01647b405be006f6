import {
  addMilliseconds,
  DAY_MS,
  formatDate,
  getCalendarDate,
} from '@kinrelay/shared/common/dates';
import type { VaultDocument } from '@kinrelay/shared/documents/documentSchemas';
import { formatFileSize } from '@kinrelay/shared/documents/fileSizes';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { StatusPill } from '@/components/ui/StatusPill';
import { SyncedItemRow } from '@/features/sync/components/SyncedItemRow';
import { useCurrentTime } from '@/features/reminders/hooks/useCurrentTime';
import { getFileKind } from '../getFileKind';
import { useCachedDocumentsStore } from '../store/documentCache';
import { DocumentThumbnail } from './DocumentThumbnail';
import { SCANNING_PILL } from './UploadStatusView';

const EXPIRY_WARNING_DAYS = 60;

interface DocumentRowProps {
  record: RecordSnapshot;
  document: VaultDocument;
}

function getExpiryPill(
  expiresOn: string,
  timeZone: string,
  now: Date
): ComponentProps<typeof StatusPill> {
  if (expiresOn < getCalendarDate(now, timeZone)) {
    return { label: `Expired ${formatDate(expiresOn)}`, tone: 'error' };
  }
  const warningDate = getCalendarDate(addMilliseconds(now, EXPIRY_WARNING_DAYS * DAY_MS), timeZone);
  return {
    label: `Expires ${formatDate(expiresOn)}`,
    tone: expiresOn <= warningDate ? 'warning' : 'neutral',
  };
}

export function DocumentRow({ record, document }: DocumentRowProps): ReactNode {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const isCached = useCachedDocumentsStore((state) => state[record.id]?.includes(document.id));
  const isClean = document.scanState === 'clean';
  const facts = [getFileKind(document.mime).label, formatFileSize(document.sizeBytes)];
  if (isCached) {
    facts.push('On this phone');
  }
  const expiryPill = document.expiresOn
    ? getExpiryPill(document.expiresOn, record.timeZone, now)
    : null;
  const pill = isClean ? expiryPill : SCANNING_PILL;

  function handleOpen(): void {
    navigation.navigate('DocumentPreview', { recordId: record.id, documentId: document.id });
  }

  return (
    <SyncedItemRow
      recordId={record.id}
      itemKey={document.id}
      title={document.title}
      description={facts.join(' · ')}
      accessibilityLabel={[document.title, ...facts, pill?.label].filter(Boolean).join(', ')}
      leading={<DocumentThumbnail recordId={record.id} document={document} />}
      onPress={isClean ? handleOpen : undefined}
    >
      {pill && <StatusPill {...pill} />}
    </SyncedItemRow>
  );
}
