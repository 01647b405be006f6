import { buildStartHereGuide } from '@kinrelay/shared/exports/startHere';
import { canReadWholeRecord } from '@kinrelay/shared/members/permissions';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmergencySheetButton } from '@/features/records/components/EmergencySheetButton';
import { NotSharedScreen } from '@/features/records/components/NotSharedScreen';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { useAppTheme } from '@/theme/useAppTheme';
import { DocumentScreen } from '../components/DocumentScreen';
import { useToday } from '../hooks/useToday';

const SCREEN_TITLE = 'Start here';

function StartHere({ record }: { record: RecordSnapshot }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const today = useToday(record.timeZone);
  if (!canReadWholeRecord(record.permissions)) {
    return <NotSharedScreen title={SCREEN_TITLE} ownerName={record.ownerName} />;
  }
  const { message, sections } = buildStartHereGuide(record, today);
  return (
    <DocumentScreen
      title={SCREEN_TITLE}
      recordId={record.id}
      sections={sections}
      hasShortcuts
      footnote="Being a successor in Kinrelay gives you no legal authority. It does not make you a guardian or a trustee."
      footer={
        <Button
          label="Open the whole record"
          onPress={() => navigation.navigate('RecordOverview', { recordId: record.id })}
        />
      }
    >
      <Card style={{ backgroundColor: colors.hero }}>
        <AppText variant="dialogTitle" color="onHero" isHeading>
          {message ? `From ${record.ownerName}` : `Caring for ${record.name}`}
        </AppText>
        <AppText color="onHero" selectable>
          {message ?? 'This page has what matters today. The rest of the record can wait.'}
        </AppText>
      </Card>
      <EmergencySheetButton record={record} />
    </DocumentScreen>
  );
}

export function StartHereScreen({ route }: StaticScreenProps<{ recordId: string }>): ReactNode {
  return (
    <RecordLoader recordId={route.params.recordId} title={SCREEN_TITLE}>
      {(record) => <StartHere record={record} />}
    </RecordLoader>
  );
}
