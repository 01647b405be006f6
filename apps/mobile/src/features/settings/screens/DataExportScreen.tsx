import { canReadWholeRecord } from '@kinrelay/shared/members/permissions';
import { useEffect, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { removeExportFiles } from '@/services/exportFiles';
import { useRecords } from '@/store/recordSelectors';
import { RecordExportCard } from '../components/RecordExportCard';

export function DataExportScreen(): ReactNode {
  const records = useRecords().filter((record) => canReadWholeRecord(record.permissions));

  // The receiving app may still be reading a file when the share sheet closes.
  useEffect(
    () => () => {
      removeExportFiles();
    },
    []
  );

  return (
    <Screen title="Export data">
      <AppText color="onSurfaceVariant">
        Your family owns this data. With the Guardian plan you can take a whole record with you as
        one zip file.
      </AppText>
      {records.map((record) => (
        <RecordExportCard key={record.id} record={record} />
      ))}
      {records.length === 0 && (
        <EmptyState
          icon="folder-zip-outline"
          title="Nothing to export yet"
          message="Records that you own, or that were handed to you, appear here."
        />
      )}
      <AppText variant="secondary">
        On every plan you can save each document from the vault, and print the emergency sheet and
        the letter of intent.
      </AppText>
    </Screen>
  );
}
