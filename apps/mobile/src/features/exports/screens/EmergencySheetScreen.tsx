import {
  buildEmergencySheet,
  canReadEmergencySheet,
} from '@kinrelay/shared/exports/emergencySheet';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { NotSharedScreen } from '@/features/records/components/NotSharedScreen';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { DocumentHeaderCard } from '../components/DocumentHeaderCard';
import { DocumentScreen } from '../components/DocumentScreen';
import { SharePdfButton } from '../components/SharePdfButton';
import { refreshLastSheetPrint } from '../hooks/useLastSheetPrint';
import { useToday } from '../hooks/useToday';

const SCREEN_TITLE = 'Emergency sheet';

function EmergencySheet({ record }: { record: RecordSnapshot }): ReactNode {
  const today = useToday(record.timeZone);
  if (!canReadEmergencySheet(record.permissions)) {
    return <NotSharedScreen title={SCREEN_TITLE} ownerName={record.ownerName} />;
  }
  const sheet = buildEmergencySheet(record, today);
  return (
    <DocumentScreen
      title={SCREEN_TITLE}
      recordId={record.id}
      sections={sheet.sections}
      hasShortcuts
      footnote={sheet.disclaimer}
      footer={
        <SharePdfButton
          record={record}
          title={SCREEN_TITLE}
          documentPath="emergency-sheet"
          onShared={() => refreshLastSheetPrint(record.id)}
        />
      }
    >
      <DocumentHeaderCard record={record} document={sheet} />
    </DocumentScreen>
  );
}

export function EmergencySheetScreen({
  route,
}: StaticScreenProps<{ recordId: string }>): ReactNode {
  return (
    <RecordLoader recordId={route.params.recordId} title={SCREEN_TITLE}>
      {(record) => <EmergencySheet record={record} />}
    </RecordLoader>
  );
}
