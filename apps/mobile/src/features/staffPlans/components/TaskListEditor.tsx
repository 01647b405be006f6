import { isAnswered } from '@kinrelay/shared/records/fieldDeclarations';
import { MAX_TASK_COUNT, type StaffTask } from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Group } from '@/components/ui/Group';
import { createId } from '@/services/createId';
import { TaskCard } from './TaskCard';

const EMPTY_TASK = { description: '', time: '', assistanceLevel: null, instructions: '' };

interface TaskListEditorProps {
  tasks: StaffTask[];
  fieldErrors: Record<string, string | undefined>;
  onChange: (tasks: StaffTask[]) => void;
}

export function TaskListEditor({ tasks, fieldErrors, onChange }: TaskListEditorProps): ReactNode {
  const [removalId, setRemovalId] = useState<string | null>(null);

  const moveTask = (task: StaffTask, targetIndex: number): void => {
    const otherTasks = tasks.filter(({ id }) => id !== task.id);
    onChange([...otherTasks.slice(0, targetIndex), task, ...otherTasks.slice(targetIndex)]);
  };
  const removeTask = (taskId: string | null): void => {
    onChange(tasks.filter(({ id }) => id !== taskId));
    setRemovalId(null);
  };

  return (
    <Group title="Tasks, in order">
      {tasks.map((task, index) => (
        <TaskCard
          key={task.id}
          task={task}
          taskNumber={index + 1}
          errors={{
            description: fieldErrors[`tasks.${index}.description`],
            time: fieldErrors[`tasks.${index}.time`],
            instructions: fieldErrors[`tasks.${index}.instructions`],
          }}
          onChange={(changes) =>
            onChange(tasks.map((other) => (other === task ? { ...task, ...changes } : other)))
          }
          onMoveUp={index > 0 ? () => moveTask(task, index - 1) : undefined}
          onMoveDown={index < tasks.length - 1 ? () => moveTask(task, index + 1) : undefined}
          onRemove={() => (isAnswered([task]) ? setRemovalId(task.id) : removeTask(task.id))}
        />
      ))}
      {tasks.length < MAX_TASK_COUNT && (
        <Button
          label="Add a task"
          icon="plus"
          variant="tonal"
          onPress={() => onChange([...tasks, { id: createId(), ...EMPTY_TASK }])}
        />
      )}
      <ConfirmDialog
        isOpen={removalId !== null}
        title="Remove this task?"
        message="What you wrote for it will be lost."
        confirmLabel="Remove task"
        isDestructive
        onConfirm={() => removeTask(removalId)}
        onClose={() => setRemovalId(null)}
      />
    </Group>
  );
}
