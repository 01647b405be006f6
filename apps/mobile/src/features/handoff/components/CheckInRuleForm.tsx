import { checkInRuleRequestSchema } from '@kinrelay/shared/handoff/handoffSchemas';
import { useState, type ReactNode } from 'react';
import { TextField } from '@/components/ui/TextField';
import { armRule } from '@/services/api/endpoints/handoff';
import { RuleEditor, type RuleFormProps } from './RuleEditor';

const DEFAULT_INTERVAL_DAYS = 7;
const DEFAULT_GRACE_DAYS = 2;

/** `Number` alone would read an empty field as 0. */
function parseDayCount(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

export function CheckInRuleForm({ successor }: RuleFormProps): ReactNode {
  const rule = successor.rules.missed_checkin;
  const [intervalText, setIntervalText] = useState(
    String(rule?.intervalDays ?? DEFAULT_INTERVAL_DAYS)
  );
  const [graceText, setGraceText] = useState(String(rule?.graceDays ?? DEFAULT_GRACE_DAYS));
  const [areErrorsShown, setAreErrorsShown] = useState(false);

  const { data, error } = checkInRuleRequestSchema.safeParse({
    trigger: 'missed_checkin',
    intervalDays: parseDayCount(intervalText),
    graceDays: parseDayCount(graceText),
  });
  const getFieldError = (field: string): string | undefined =>
    areErrorsShown ? error?.issues.find(({ path }) => path[0] === field)?.message : undefined;

  return (
    <RuleEditor
      successor={successor}
      trigger="missed_checkin"
      introduction={`Kinrelay asks you to tap “I’m here”. If you stop answering, ${successor.name} can read the whole record.`}
      settings={data}
      onSave={(request) => armRule(successor, request)}
      onInvalid={() => setAreErrorsShown(true)}
    >
      <TextField
        label="Days between check-ins"
        inputMode="numeric"
        value={intervalText}
        onChangeText={setIntervalText}
        error={getFieldError('intervalDays')}
      />
      <TextField
        label="Grace days"
        help="How long we remind you before the final notice."
        inputMode="numeric"
        value={graceText}
        onChangeText={setGraceText}
        error={getFieldError('graceDays')}
      />
    </RuleEditor>
  );
}
