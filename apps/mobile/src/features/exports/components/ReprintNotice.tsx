import { formatDate } from '@kinrelay/shared/common/dates';
import { listChangeLabels, listDocumentParts } from '@kinrelay/shared/exports/fingerprints';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { deleteSheetPrint } from '@/services/api/endpoints/exports';
import { formatBulletList } from '../formatBulletList';
import { refreshLastSheetPrint, useLastSheetPrint } from '../hooks/useLastSheetPrint';

interface ReprintNoticeProps {
  record: RecordSnapshot;
}

/** Renders nothing unless the sheet has changed since it was printed. */
export function ReprintNotice({ record }: ReprintNoticeProps): ReactNode {
  const navigation = useNavigation();
  const lastPrint = useLastSheetPrint(record);
  const changeLabels = useMemo(
    () =>
      lastPrint &&
      listChangeLabels(listDocumentParts(record, 'emergencySheet'), lastPrint.fingerprint),
    [record, lastPrint]
  );
  const dismissal = useMutation({
    mutationFn: () => deleteSheetPrint(record.id),
    onSuccess: () => refreshLastSheetPrint(record.id),
  });
  if (!lastPrint || !changeLabels?.length) {
    return null;
  }

  const sheetLink = {
    label: 'Open the new sheet',
    onPress: () => navigation.navigate('EmergencySheet', { recordId: record.id }),
  };
  return (
    <>
      <Notice
        tone="warning"
        icon="printer-alert"
        title="Print the emergency sheet again"
        message={`Changed since the copy of ${formatDate(lastPrint.printedAt)}:\n${formatBulletList(changeLabels)}`}
        action={sheetLink}
        onDismiss={dismissal.mutate}
      />
      <ErrorNotice error={dismissal.error} />
    </>
  );
}
