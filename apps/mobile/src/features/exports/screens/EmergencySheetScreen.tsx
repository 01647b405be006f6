import {
  buildEmergencySheet,
  canReadEmergencySheet,
} from '@kinrelay/shared/exports/emergencySheet';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { DocumentFrame } from '../components/DocumentFrame';
import { DocumentSectionCard } from '../components/DocumentSectionCard';
import { NotSharedScreen } from '../components/NotSharedScreen';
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
    <Screen
      title={SCREEN_TITLE}
      footer={
        <SharePdfButton
          record={record}
          title={SCREEN_TITLE}
          documentPath="emergency-sheet"
          onShared={() => refreshLastSheetPrint(record.id)}
        />
      }
    >
      <DocumentFrame record={record} document={sheet}>
        {sheet.sections.map((section) => (
          <DocumentSectionCard key={section.key} section={section} />
        ))}
      </DocumentFrame>
    </Screen>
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
