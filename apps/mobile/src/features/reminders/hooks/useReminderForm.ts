import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReminderEdit } from '@kinrelay/shared/reminders/reminderEdits';
import { canWriteReminder } from '@kinrelay/shared/reminders/reminderPermissions';
import {
  REMINDER_FIELD_KEYS,
  reminderFieldsSchema,
  type Reminder,
  type ReminderFields,
} from '@kinrelay/shared/reminders/reminderSchemas';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { createId } from '@/services/createId';
import { createPersistedUserStore } from '@/store/createStores';

export interface ReminderFormValues extends Omit<
  ReminderFields,
  'dueOn' | 'repeatDays' | 'leadDays'
> {
  dueOn: string | null;
  repeatDays: string;
  leadDays: string;
}

export interface ReminderFormState {
  values: ReminderFormValues;
  errors: Partial<Record<keyof ReminderFormValues, string>>;
  hasChanges: boolean;
  updateValues: (changes: Partial<ReminderFormValues>) => void;
  /** Returns the edit to queue, or `null` after setting `errors`. */
  buildEdit: () => ReminderEdit | null;
}

interface ReminderDraft {
  base?: Reminder;
  values: ReminderFormValues;
}

/** Holds a form only while it is open, so an entry that remains was left by a kill. */
const useReminderDraftStore = createPersistedUserStore<Record<string, ReminderDraft | undefined>>(
  'reminderDrafts',
  {}
);

const NEW_REMINDER_VALUES: ReminderFormValues = {
  type: 'appointment',
  title: '',
  dueOn: null,
  dueTime: null,
  repeat: 'none',
  repeatDays: '',
  leadDays: '3',
  linkedId: null,
  scope: null,
};

function toFormValues(reminder: Reminder): ReminderFormValues {
  return {
    ...reminder,
    repeatDays: String(reminder.repeatDays ?? ''),
    leadDays: String(reminder.leadDays),
  };
}

function buildUpdateEdit(base: Reminder, fields: ReminderFields): ReminderEdit {
  const changedKeys = REMINDER_FIELD_KEYS.filter((key) => fields[key] !== base[key]);
  return {
    type: 'updateReminder',
    reminderId: base.id,
    fields: Object.fromEntries(changedKeys.map((key) => [key, fields[key]])),
    baseFields: Object.fromEntries(changedKeys.map((key) => [key, base[key]])),
  };
}

export function useReminderForm(record: RecordSnapshot, reminder?: Reminder): ReminderFormState {
  const draftKey = `${record.id}/${reminder?.id ?? 'new'}`;
  const draft = useReminderDraftStore.getState()[draftKey];
  // Fixed when the form opens, so that saving does not undo another person's later change.
  const [base] = useState(draft?.base ?? reminder);
  const [newReminderId] = useState(createId);
  const initialValues = base ? toFormValues(base) : NEW_REMINDER_VALUES;
  const [values, setValues] = useState(draft?.values ?? initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const hasChanges = !shallow(values, initialValues);

  useEffect(() => {
    if (hasChanges) {
      useReminderDraftStore.setState({ [draftKey]: { base, values } });
      return () => void useReminderDraftStore.setState({ [draftKey]: undefined });
    }
  }, [draftKey, base, values, hasChanges]);

  const { data: fields, error } = reminderFieldsSchema.safeParse({
    ...values,
    repeatDays: values.repeat === 'days' ? Number(values.repeatDays) : null,
    leadDays: Number(values.leadDays),
  });
  const errors: ReminderFormState['errors'] = Object.fromEntries(
    (error?.issues ?? []).map(({ path, message }) => [path[0], message])
  );
  if (!canWriteReminder(record.permissions, values)) {
    errors.scope = 'Choose a part of the record that you can edit.';
  }

  function buildEdit(): ReminderEdit | null {
    setHasSubmitted(true);
    if (!fields || errors.scope) {
      return null;
    }
    return base
      ? buildUpdateEdit(base, fields)
      : { type: 'createReminder', reminderId: newReminderId, fields, timeZone: record.timeZone };
  }

  return {
    values,
    errors: hasSubmitted ? errors : {},
    hasChanges,
    updateValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    buildEdit,
  };
}
