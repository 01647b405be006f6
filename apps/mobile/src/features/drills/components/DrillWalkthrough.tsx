import {
  DRILL_ITEM_LABELS,
  DRILL_ITEMS,
  DRILL_PREVIEW_MINUTES,
} from '@kinrelay/shared/drills/drillSchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { StepHeading } from '@/components/ui/StepHeading';
import { DocumentSectionCard } from '@/features/exports/components/DocumentSectionCard';
import { completeDrill } from '@/services/api/endpoints/drills';
import { useDrillPreview } from '../hooks/useDrillPreview';
import { refreshDrills } from '../hooks/useDrills';

interface DrillWalkthroughProps {
  record: RecordSnapshot;
  drillId: string;
}

/** The successor's side: an introduction, one step for each item, then the answers are sent. */
export function DrillWalkthrough({ record, drillId }: DrillWalkthroughProps): ReactNode {
  const preview = useDrillPreview(record.id, drillId);
  const [answers, setAnswers] = useState<boolean[]>([]);
  const currentItem = DRILL_ITEMS[answers.length];
  const foundItems = DRILL_ITEMS.filter((_item, index) => answers[index]);
  const stepLabel = `Item ${answers.length + 1} of ${DRILL_ITEMS.length}`;
  const completion = useMutation({
    mutationFn: () => completeDrill(record.id, drillId, foundItems),
    onSuccess: refreshDrills,
  });

  const handleBack =
    answers.length > 0 && !preview.isExpired
      ? (): void => setAnswers(answers.slice(0, -1))
      : undefined;

  if (preview.isExpired || !currentItem) {
    return (
      <Screen
        title="Yearly drill"
        onBack={handleBack}
        footer={
          <Button
            label="Send my answers"
            isLoading={completion.isPending}
            onPress={completion.mutate}
          />
        }
      >
        <EmptyState
          icon="flag-checkered"
          title={currentItem ? 'Time is up' : 'That was all five'}
          message={`You found ${foundItems.length} of ${DRILL_ITEMS.length}. ${record.ownerName} will see your answers and can fill any gaps.`}
        />
        <ErrorNotice error={completion.error} />
      </Screen>
    );
  }

  if (!preview.sections) {
    return (
      <Screen
        title="Yearly drill"
        footer={
          <Button label="Begin" isLoading={preview.isOpening} onPress={preview.openPreview} />
        }
      >
        <EmptyState
          icon="clipboard-check-outline"
          title="This is only a practice"
          message={`${record.ownerName} would like you to find five things you would need to care for ${record.name}. They stay open for ${DRILL_PREVIEW_MINUTES} minutes.`}
        />
        <ErrorNotice error={preview.error} />
      </Screen>
    );
  }

  return (
    <Screen
      key={currentItem}
      title={stepLabel}
      onBack={handleBack}
      footer={
        <>
          <Button label="I found it" icon="check" onPress={() => setAnswers([...answers, true])} />
          <Button
            label="It is missing or unclear"
            variant="outlined"
            onPress={() => setAnswers([...answers, false])}
          />
        </>
      }
    >
      <StepHeading
        title={`Can you find ${DRILL_ITEM_LABELS[currentItem].toLowerCase()}?`}
        stepNumber={answers.length + 1}
        stepCount={DRILL_ITEMS.length}
      />
      <DocumentSectionCard section={preview.sections[currentItem]} />
    </Screen>
  );
}
