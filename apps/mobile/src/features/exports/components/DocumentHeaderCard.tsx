import type { CareDocument } from '@kinrelay/shared/exports/documentModel';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { RecordPhoto } from '@/features/documents/components/RecordPhoto';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { PhraseText } from './PhraseText';

interface DocumentHeaderCardProps {
  record: RecordSnapshot;
  document: CareDocument;
}

export function DocumentHeaderCard({ record, document }: DocumentHeaderCardProps): ReactNode {
  const isNarrowLayout = useIsNarrowLayout();
  const photo = <RecordPhoto record={record} size={64} />;
  return (
    <Card>
      <Row>
        {!isNarrowLayout && photo}
        <Stack gap="xxs" isFlexible>
          {isNarrowLayout && photo}
          <AppText variant="pageTitle" isHeading>
            {document.personName}
          </AppText>
          <AppText variant="secondary">{document.reviewText}</AppText>
        </Stack>
      </Row>
      <View>
        {[document.birthDate, ...document.identityPhrases].map((phrase) => (
          <PhraseText key={phrase.label} phrase={phrase} />
        ))}
      </View>
    </Card>
  );
}
