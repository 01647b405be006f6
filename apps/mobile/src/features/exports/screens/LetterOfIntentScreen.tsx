import { buildLetterOfIntent, canReadLetter } from '@kinrelay/shared/exports/letterOfIntent';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { DocumentFrame } from '../components/DocumentFrame';
import { DocumentSectionCard } from '../components/DocumentSectionCard';
import { NotSharedScreen } from '../components/NotSharedScreen';
import { SharePdfButton } from '../components/SharePdfButton';
import { useToday } from '../hooks/useToday';

const SCREEN_TITLE = 'Letter of intent';

function LetterOfIntent({ record }: { record: RecordSnapshot }): ReactNode {
  const today = useToday(record.timeZone);
  if (!canReadLetter(record.permissions)) {
    return <NotSharedScreen title={SCREEN_TITLE} ownerName={record.ownerName} />;
  }
  const letter = buildLetterOfIntent(record, today);
  return (
    <Screen
      title={SCREEN_TITLE}
      footer={<SharePdfButton record={record} title={SCREEN_TITLE} documentPath="letter" />}
    >
      <DocumentFrame record={record} document={letter}>
        {letter.sections.map((section) => (
          <DocumentSectionCard
            key={section.key}
            section={section}
            isCollapsible={section.key !== 'message'}
          />
        ))}
      </DocumentFrame>
    </Screen>
  );
}

export function LetterOfIntentScreen({
  route,
}: StaticScreenProps<{ recordId: string }>): ReactNode {
  return (
    <RecordLoader recordId={route.params.recordId} title={SCREEN_TITLE}>
      {(record) => <LetterOfIntent record={record} />}
    </RecordLoader>
  );
}
