import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { listSensitiveValues } from '@kinrelay/shared/settings/listSensitiveValues';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { RecordPhoto } from '@/features/documents/components/RecordPhoto';
import { shareRecordArchive, shareSensitiveValues } from '../shareExports';

interface RecordExportCardProps {
  record: RecordSnapshot;
}

export function RecordExportCard({ record }: RecordExportCardProps): ReactNode {
  const archive = useMutation({ mutationFn: () => shareRecordArchive(record) });
  const numbers = useMutation({ mutationFn: () => shareSensitiveValues(record) });
  const hasPendingDocument = record.documents.some((document) => document.scanState === 'pending');
  return (
    <Card>
      <CardHeading leading={<RecordPhoto record={record} />} title={record.name} />
      {hasPendingDocument && (
        <Notice
          tone="info"
          message="A file is still being checked for viruses. An export made now leaves it out."
        />
      )}
      <ErrorNotice error={archive.error} />
      <Button
        label="Export record and documents"
        accessibilityLabel={`Export record and documents, ${record.name}`}
        icon="folder-zip-outline"
        isLoading={archive.isPending}
        onPress={archive.mutate}
      />
      {listSensitiveValues(record).length > 0 && (
        <>
          <ErrorNotice error={numbers.error} />
          <Button
            label="Export protected numbers"
            accessibilityLabel={`Export protected numbers, ${record.name}`}
            variant="outlined"
            icon="lock-open-outline"
            isLoading={numbers.isPending}
            onPress={numbers.mutate}
          />
          <AppText variant="secondary">
            Only your phone can unlock member and account numbers, so they go in a second file. Keep
            it somewhere safe.
          </AppText>
        </>
      )}
    </Card>
  );
}
