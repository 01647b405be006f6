import { formatTimeZone } from '@kinrelay/shared/records/formatFields';
import type { ReactNode } from 'react';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { TextField } from '@/components/ui/TextField';
import { DateField } from '@/features/records/components/DateField';
import type { ReminderFormState } from '../hooks/useReminderForm';

const REPEAT_OPTIONS = [
  { value: 'none', label: 'Once' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
  { value: 'days', label: 'Every so many days' },
] as const;

interface ScheduleFieldsProps {
  form: ReminderFormState;
  timeZone: string;
  isDerived?: boolean;
}

export function ScheduleFields({ form, timeZone, isDerived }: ScheduleFieldsProps): ReactNode {
  const { values, errors, updateValues } = form;
  return (
    <>
      <DateField
        label="Due date"
        help={isDerived ? 'Changing it here also changes it in the record.' : undefined}
        value={values.dueOn}
        error={errors.dueOn}
        onChange={(dueOn) => updateValues({ dueOn })}
      />
      <DateField
        mode="time"
        label="Time"
        help={`Optional. Local time in ${formatTimeZone(timeZone)}.`}
        value={values.dueTime}
        error={errors.dueTime}
        onChange={(dueTime) => updateValues({ dueTime })}
      />
      <ChoiceGroup
        label="How often"
        options={REPEAT_OPTIONS}
        value={values.repeat}
        onChange={(repeat) => updateValues({ repeat })}
      />
      {values.repeat === 'days' && (
        <TextField
          label="Days between repeats"
          help="For example 28 or 90, to match the supply."
          inputMode="numeric"
          value={values.repeatDays}
          error={errors.repeatDays}
          onChangeText={(repeatDays) => updateValues({ repeatDays })}
        />
      )}
      <TextField
        label="Days of notice"
        help="You are reminded this many days before, and again on the day."
        inputMode="numeric"
        value={values.leadDays}
        error={errors.leadDays}
        onChangeText={(leadDays) => updateValues({ leadDays })}
      />
    </>
  );
}
