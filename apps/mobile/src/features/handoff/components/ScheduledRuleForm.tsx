import { CALENDAR_DATE_FORMAT } from '@kinrelay/shared/common/dates';
import { getReleaseAtError } from '@kinrelay/shared/handoff/ruleDeadlines';
import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { DateField } from '@/features/records/components/DateField';
import { armRule } from '@/services/api/endpoints/handoff';
import { getServices } from '@/services/Services';
import { RuleEditor, type RuleFormProps } from './RuleEditor';

const DEFAULT_TIME = '09:00';

/** The date and time are in the phone's time zone, as on the timeline. */
export function ScheduledRuleForm({ successor }: RuleFormProps): ReactNode {
  const storedAt = successor.rules.scheduled?.releaseAt;
  const [date, setDate] = useState(storedAt ? moment(storedAt).format(CALENDAR_DATE_FORMAT) : null);
  const [time, setTime] = useState<string | null>(
    storedAt ? moment(storedAt).format('HH:mm') : DEFAULT_TIME
  );
  const [areErrorsShown, setAreErrorsShown] = useState(false);

  const releaseAt = date && time ? moment(`${date}T${time}`).toDate() : null;
  const rangeError = releaseAt
    ? getReleaseAtError(releaseAt, getServices().clock.now())
    : undefined;
  const isValid = releaseAt && !rangeError;

  return (
    <RuleEditor
      successor={successor}
      trigger="scheduled"
      introduction={`For something you can plan, such as surgery or a move. From this date, ${successor.name} can read the whole record.`}
      settings={isValid ? { releaseAt: releaseAt.toISOString() } : undefined}
      onSave={(settings) => armRule(successor, { trigger: 'scheduled', ...settings })}
      onInvalid={() => setAreErrorsShown(true)}
    >
      <DateField
        label="Date"
        value={date}
        onChange={setDate}
        error={areErrorsShown && !date ? 'Choose a date.' : rangeError}
      />
      <DateField
        label="Time"
        mode="time"
        value={time}
        onChange={setTime}
        error={areErrorsShown && !time ? 'Choose a time.' : undefined}
      />
    </RuleEditor>
  );
}
