import { buildLetterOfIntent, canReadLetter } from '@kinrelay/shared/exports/letterOfIntent';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { NotSharedScreen } from '@/features/records/components/NotSharedScreen';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { DocumentHeaderCard } from '../components/DocumentHeaderCard';
import { DocumentScreen } from '../components/DocumentScreen';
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
    <DocumentScreen
      title={SCREEN_TITLE}
      recordId={record.id}
      sections={letter.sections}
      isSectionCollapsible={(section) => section.key !== 'message'}
      footnote={letter.disclaimer}
      footer={<SharePdfButton record={record} title={SCREEN_TITLE} documentPath="letter" />}
    >
      <DocumentHeaderCard record={record} document={letter} />
    </DocumentScreen>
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
