import { getCalendarDate } from '@kinrelay/shared/common/dates';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import moment from 'moment';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { StatusPill } from '@/components/ui/StatusPill';
import { RecordPhoto } from '@/features/documents/components/RecordPhoto';
import { useCurrentTime } from '@/features/reminders/hooks/useCurrentTime';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { getRecordStatus } from '../getRecordStatus';

function formatDetails({ forms, timeZone }: RecordSnapshot, now: Date): string {
  const { preferredName, dob } = forms.identity?.fields ?? {};
  const today = getCalendarDate(now, timeZone);
  const ageYears = dob ? moment.utc(today).diff(moment.utc(dob), 'years') : 0;
  return [preferredName && `Goes by ${preferredName}`, ageYears > 0 && `Age ${ageYears}`]
    .filter(Boolean)
    .join(' · ');
}

interface RecordIdentityProps {
  record: RecordSnapshot;
  trailing?: ReactNode;
}

/** The photo, name and badge that open a record's card and its overview. */
export function RecordIdentity({ record, trailing }: RecordIdentityProps): ReactNode {
  const isNarrowLayout = useIsNarrowLayout();
  const photo = <RecordPhoto record={record} size={64} />;
  const details = formatDetails(record, useCurrentTime());
  return (
    <Row>
      {!isNarrowLayout && photo}
      <Stack gap="xxs" isFlexible>
        {isNarrowLayout && photo}
        <AppText variant="dialogTitle">{record.name}</AppText>
        {details ? <AppText variant="secondary">{details}</AppText> : null}
        {record.permissions.role !== 'owner' && (
          <AppText variant="secondary">Shared by {record.ownerName}</AppText>
        )}
        <StatusPill {...getRecordStatus(record)} />
      </Stack>
      {!isNarrowLayout && trailing}
    </Row>
  );
}
