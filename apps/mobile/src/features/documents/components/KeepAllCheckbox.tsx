import { formatFileSize } from '@kinrelay/shared/documents/fileSizes';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { SPACING } from '@/theme/metrics';
import { setKeptOnPhone, useCachedDocumentsStore, useKeptIdsStore } from '../store/documentCache';

interface KeepAllCheckboxProps {
  record: RecordSnapshot;
}

export function KeepAllCheckbox({ record }: KeepAllCheckboxProps): ReactNode {
  const isKept = useKeptIdsStore(({ keptIds }) => keptIds.includes(record.id));
  const cachedCount = useCachedDocumentsStore((state) => state[record.id]?.length ?? 0);
  const documents = record.documents.filter(({ scanState }) => scanState === 'clean');
  if (documents.length === 0) {
    return null;
  }
  const totalBytes = documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return (
    <Card style={styles.card}>
      <CheckboxRow
        label="Keep all on this phone"
        description={
          isKept
            ? `${cachedCount} of ${documents.length} ready to open with no signal.`
            : `They open with no signal. Takes ${formatFileSize(totalBytes)}.`
        }
        isChecked={isKept}
        onChange={(isChecked) => setKeptOnPhone(record.id, isChecked)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: SPACING.xs, paddingVertical: SPACING.sm },
});
