import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReminderEdit } from '@kinrelay/shared/reminders/reminderEdits';
import type { Reminder } from '@kinrelay/shared/reminders/reminderSchemas';
import { REMINDER_TYPE_LABELS, REMINDER_TYPES } from '@kinrelay/shared/reminders/reminderTypes';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { enqueueEdit } from '@/store/enqueueEdit';
import { useReminderForm } from '../hooks/useReminderForm';
import { LinkedItemRow } from './LinkedItemRow';
import { LinkField } from './LinkField';
import { ScheduleFields } from './ScheduleFields';

const TYPE_OPTIONS = REMINDER_TYPES.map((value) => ({ value, label: REMINDER_TYPE_LABELS[value] }));

interface ReminderFormProps {
  record: RecordSnapshot;
  reminder?: Reminder;
}

export function ReminderForm({ record, reminder }: ReminderFormProps): ReactNode {
  const navigation = useNavigation();
  const form = useReminderForm(record, reminder);
  const { values, errors, updateValues } = form;
  const [isFinished, setIsFinished] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(form.hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function submitEdit(edit: ReminderEdit | null): void {
    if (edit) {
      void enqueueEdit(record.id, edit);
      setIsFinished(true);
    }
  }

  function handleSave(): void {
    if (reminder && !form.hasChanges) {
      setIsFinished(true);
    } else {
      submitEdit(form.buildEdit());
    }
  }

  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Notice tone="error" message="Check the marked answers above." />
      )}
      <Button label="Save reminder" isDisabled={isFinished} onPress={handleSave} />
    </>
  );
  return (
    <Screen title={`Reminder for ${record.name}`} footer={footer}>
      {reminder?.isDerived ? (
        <>
          <AppText variant="dialogTitle" isHeading>
            {reminder.title}
          </AppText>
          <LinkedItemRow record={record} link={reminder} />
        </>
      ) : (
        <>
          <TextField
            label="What is it for?"
            value={values.title}
            error={errors.title}
            onChangeText={(title) => updateValues({ title })}
          />
          <ChoiceGroup
            label="Kind"
            options={TYPE_OPTIONS}
            value={values.type}
            onChange={(type) => updateValues({ type })}
          />
        </>
      )}
      <ScheduleFields form={form} timeZone={record.timeZone} isDerived={reminder?.isDerived} />
      {!reminder?.isDerived && (
        <LinkField record={record} value={values} error={errors.scope} onChange={updateValues} />
      )}
      {reminder && !reminder.isDerived && (
        <>
          <Button
            label="Delete reminder"
            icon="trash-can-outline"
            variant="text"
            tone="error"
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <ConfirmDialog
            isOpen={isConfirmingDeletion && !isFinished}
            title="Delete this reminder?"
            message={`“${reminder.title}” will be removed for everyone who can see it.`}
            confirmLabel="Delete"
            isDestructive
            onConfirm={() => submitEdit({ type: 'deleteReminder', reminderId: reminder.id })}
            onClose={() => setIsConfirmingDeletion(false)}
          />
        </>
      )}
      <ConfirmDialog
        isOpen={blockedAction !== null}
        title="Leave without saving?"
        message="Your changes to this reminder will be lost."
        confirmLabel="Discard changes"
        isDestructive
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
