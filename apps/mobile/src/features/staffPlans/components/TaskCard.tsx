import { ASSISTANCE_LEVEL_OPTIONS } from '@kinrelay/shared/sections/fields/assistanceLevels';
import { ASSISTANCE_LEVELS, type StaffTask } from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { FieldLabelSuffixContext } from '@/components/ui/useFieldLabel';

const ASSISTANCE_OPTIONS = ASSISTANCE_LEVELS.map((value) => ({
  value,
  label: ASSISTANCE_LEVEL_OPTIONS[value],
}));

interface TaskCardProps {
  task: StaffTask;
  taskNumber: number;
  errors: Partial<Record<keyof StaffTask, string>>;
  onChange: (changes: Partial<StaffTask>) => void;
  onMoveUp?: () => void;
  onMoveDown?: () => void;
  onRemove: () => void;
}

/** A written task is collapsed, so that the order of the shift can be seen at once. */
export function TaskCard({
  task,
  taskNumber,
  errors,
  onChange,
  onMoveUp,
  onMoveDown,
  onRemove,
}: TaskCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(task.description === '');
  if (!isExpanded && Object.values(errors).some(Boolean)) {
    setIsExpanded(true);
  }
  const taskName = `task ${taskNumber}`;
  const title = `${taskNumber}. ${task.description.trim() || 'New task'}`;
  const assistance = task.assistanceLevel && ASSISTANCE_LEVEL_OPTIONS[task.assistanceLevel];
  const actions = [
    { label: 'Move up', tone: 'primary', onPress: onMoveUp },
    { label: 'Move down', tone: 'primary', onPress: onMoveDown },
    { label: 'Remove', tone: 'error', onPress: onRemove },
  ] as const;

  return (
    <Card>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row>
          <Stack gap="xxs" isFlexible>
            <AppText variant="cardTitle">{title}</AppText>
            <AppText variant="secondary">
              {[task.time.trim() || 'Any time', assistance].filter(Boolean).join(' · ')}
            </AppText>
          </Stack>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="outline" />
        </Row>
      </Touchable>
      {isExpanded && (
        <FieldLabelSuffixContext value={taskName}>
          <TextField
            label="What to do"
            value={task.description}
            error={errors.description}
            onChangeText={(description) => onChange({ description })}
          />
          <TextField
            label="About what time"
            value={task.time}
            error={errors.time}
            onChangeText={(time) => onChange({ time })}
          />
          <ChoiceGroup
            label="How much help"
            options={ASSISTANCE_OPTIONS}
            value={task.assistanceLevel}
            onChange={(assistanceLevel) => onChange({ assistanceLevel })}
          />
          <TextField
            label="How to do it"
            help="Leave doses out. The plan always shows the current ones."
            multiline
            value={task.instructions}
            error={errors.instructions}
            onChangeText={(instructions) => onChange({ instructions })}
          />
          <Row gap="xs" isWrapping>
            {actions.map(
              ({ label, tone, onPress }) =>
                onPress && (
                  <Button
                    key={label}
                    label={label}
                    accessibilityLabel={`${label}, ${taskName}`}
                    tone={tone}
                    variant="tonal"
                    isCompact
                    onPress={onPress}
                  />
                )
            )}
          </Row>
        </FieldLabelSuffixContext>
      )}
    </Card>
  );
}
