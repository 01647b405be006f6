import { buildStartHereGuide } from '@kinrelay/shared/exports/startHere';
import { canReadWholeRecord } from '@kinrelay/shared/members/permissions';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { EmergencySheetButton } from '@/features/records/components/EmergencySheetButton';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { LastSyncedText } from '@/features/sync/components/LastSyncedText';
import { useAppTheme } from '@/theme/useAppTheme';
import { DocumentSectionCard } from '../components/DocumentSectionCard';
import { NotSharedScreen } from '../components/NotSharedScreen';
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
    <Screen
      title={SCREEN_TITLE}
      footer={
        <Button
          label="Open the whole record"
          onPress={() => navigation.navigate('RecordOverview', { recordId: record.id })}
        />
      }
    >
      <Stack>
        <Card style={{ backgroundColor: colors.hero }}>
          <AppText variant="dialogTitle" color="onHero" isHeading>
            {message ? `From ${record.ownerName}` : `Caring for ${record.name}`}
          </AppText>
          <AppText color="onHero" selectable>
            {message ?? 'This page has what matters today. The rest of the record can wait.'}
          </AppText>
        </Card>
        <EmergencySheetButton record={record} />
        {sections.map((section) => (
          <DocumentSectionCard key={section.key} section={section} />
        ))}
      </Stack>
      <Notice
        tone="neutral"
        icon="scale-balance"
        message="Being a successor in Kinrelay gives you no legal authority. That comes only from a court or from signed legal papers."
      />
      <LastSyncedText recordId={record.id} />
    </Screen>
  );
}

export function StartHereScreen({ route }: StaticScreenProps<{ recordId: string }>): ReactNode {
  return (
    <RecordLoader recordId={route.params.recordId} title={SCREEN_TITLE}>
      {(record) => <StartHere record={record} />}
    </RecordLoader>
  );
}
