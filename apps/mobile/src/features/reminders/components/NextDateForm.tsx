import { completionSchema } from '@kinrelay/shared/reminders/reminderSchemas';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { DateField } from '@/features/records/components/DateField';
import { SPACING } from '@/theme/metrics';

const FIELD_LABEL = 'Is there a new date?';

interface NextDateFormProps {
  dueOn: string;
  onComplete: (nextDueOn?: string) => void;
  onCancel: () => void;
}

/** Asks for the date that replaces `dueOn` in the record, such as a renewed card's expiry. */
export function NextDateForm({ dueOn, onComplete, onCancel }: NextDateFormProps): ReactNode {
  const [nextDueOn, setNextDueOn] = useState<string>();
  const { error } = completionSchema.safeParse({ dueOn, nextDueOn });
  useAnnouncement(FIELD_LABEL);
  return (
    <View style={styles.form}>
      <DateField
        label={FIELD_LABEL}
        help="It replaces the date in the record. Leave it empty if there is none."
        value={nextDueOn ?? null}
        error={error?.issues[0]?.message}
        onChange={(date) => setNextDueOn(date ?? undefined)}
      />
      <Row gap="xs" isWrapping>
        <Button
          label="Mark done"
          isCompact
          isDisabled={Boolean(error)}
          onPress={() => onComplete(nextDueOn)}
        />
        <Button label="Cancel" variant="text" tone="neutral" isCompact onPress={onCancel} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.xxs },
});
