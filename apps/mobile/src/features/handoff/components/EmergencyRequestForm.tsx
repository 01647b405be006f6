import { createEmergencyRequestSchema } from '@kinrelay/shared/handoff/handoffSchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { TextField } from '@/components/ui/TextField';
import { runWithReverification } from '@/features/auth/reverification';
import { createEmergencyRequest } from '@/services/api/endpoints/handoff';
import { useHandoffMutation } from '../hooks/useHandoffMutation';
import { setRequestDraft, useRequestDraftStore } from '../store/useRequestDraftStore';

interface EmergencyRequestFormProps {
  record: RecordSnapshot;
}

export function EmergencyRequestForm({ record }: EmergencyRequestFormProps): ReactNode {
  const reason = useRequestDraftStore((drafts) => drafts[record.id] ?? '');
  const [reasonError, setReasonError] = useState<string>();
  const request = useHandoffMutation(async () => {
    await runWithReverification(() => createEmergencyRequest(record.id, reason));
    setRequestDraft(record.id, '');
  });

  function handleChange(text: string): void {
    setRequestDraft(record.id, text);
    setReasonError(undefined);
  }

  function handleSubmit(): void {
    const { error } = createEmergencyRequestSchema.safeParse({ reason });
    setReasonError(error?.issues[0]?.message);
    if (!error) {
      request.mutate();
    }
  }

  return (
    <Card>
      <CardHeading
        icon="alarm-light-outline"
        tone="secondary"
        title="Need the record now?"
        message={`${record.ownerName} is told at once. If someone is in danger, call emergency services first.`}
      />
      <TextField
        label="Why do you need access?"
        multiline
        value={reason}
        onChangeText={handleChange}
        error={reasonError}
      />
      <ErrorNotice error={request.error} />
      <Button
        label="Request emergency access"
        isLoading={request.isPending}
        onPress={handleSubmit}
      />
    </Card>
  );
}
