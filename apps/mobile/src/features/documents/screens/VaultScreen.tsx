import { listLinkableScopes } from '@kinrelay/shared/documents/documentPermissions';
import {
  DOCUMENT_CATEGORIES,
  DOCUMENT_CATEGORY_LABELS,
} from '@kinrelay/shared/documents/documentSchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { LapsedPlanNotice } from '@/features/billing/components/LapsedPlanNotice';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { LastSyncedText } from '@/features/sync/components/LastSyncedText';
import type { QueuedUpload } from '@/store/useUploadQueueStore';
import { KeepAllCheckbox } from '../components/KeepAllCheckbox';
import { VaultRow, type VaultEntry } from '../components/VaultRow';
import { useUnlistedUploads } from '../hooks/useRecordUploads';

function groupEntries(
  record: RecordSnapshot,
  uploads: QueuedUpload[]
): { title: string; data: VaultEntry[] }[] {
  const documents = record.documents.filter(({ isPhoto }) => !isPhoto);
  return [
    {
      title: 'Could not be added',
      data: [
        ...uploads.filter(({ status }) => status.state === 'refused'),
        ...documents.filter(({ scanState }) => scanState === 'rejected'),
      ],
    },
    { title: 'Uploading', data: uploads.filter(({ status }) => status.state !== 'refused') },
    ...DOCUMENT_CATEGORIES.map((category) => ({
      title: DOCUMENT_CATEGORY_LABELS[category],
      data: documents.filter(
        (document) => document.category === category && document.scanState !== 'rejected'
      ),
    })),
  ];
}

function Vault({ record }: { record: RecordSnapshot }): ReactNode {
  const navigation = useNavigation();
  const uploads = useUnlistedUploads(record);
  const canAdd = listLinkableScopes(record.permissions).length > 0;
  return (
    <Screen
      title="Vault"
      isScrollable={false}
      footer={
        canAdd && (
          <Button
            label="Add documents"
            icon="plus"
            onPress={() => navigation.navigate('AddDocuments', { recordId: record.id })}
          />
        )
      }
    >
      <GroupedList
        groups={groupEntries(record, uploads)}
        renderRow={(entry) => <VaultRow record={record} entry={entry} />}
        header={
          <Stack>
            <LapsedPlanNotice record={record} />
            <KeepAllCheckbox record={record} />
          </Stack>
        }
        footer={<LastSyncedText recordId={record.id} />}
        emptyState={
          <EmptyState
            icon="folder-lock-outline"
            title="No documents yet"
            message={
              canAdd
                ? `Add ${record.name}’s ID and insurance card first, then IEPs, guardianship papers and benefit letters.`
                : 'Documents that you may open will appear here.'
            }
          />
        }
      />
    </Screen>
  );
}

export function VaultScreen({ route }: StaticScreenProps<{ recordId: string }>): ReactNode {
  return (
    <RecordLoader recordId={route.params.recordId} title="Vault">
      {(record) => <Vault record={record} />}
    </RecordLoader>
  );
}
