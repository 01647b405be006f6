import type { CheckInStatus } from '@kinrelay/shared/handoff/checkInStatus';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { resumeCheckIns } from '@/services/api/endpoints/checkIn';
import { updateCheckInStore } from '@/store/useCheckInStore';
import { getCheckInDisplay } from '../checkInDisplay';
import { useCheckInMutation } from '../hooks/useCheckInMutation';
import { useHandoffMutation } from '../hooks/useHandoffMutation';
import { PauseDialog } from './PauseDialog';

interface CheckInCardProps {
  status: CheckInStatus;
}

export function CheckInCard({ status }: CheckInCardProps): ReactNode {
  const [isPauseOpen, setIsPauseOpen] = useState(false);
  const checkIn = useCheckInMutation();
  const resumption = useHandoffMutation(() => updateCheckInStore(resumeCheckIns));
  return (
    <Card>
      <CardHeading {...getCheckInDisplay(status)} />
      <ErrorNotice error={checkIn.error ?? resumption.error} />
      {checkIn.isSuccess && status.state === 'current' && (
        <Notice tone="success" message="Thank you. Your check-in is saved." />
      )}
      {status.state === 'paused' ? (
        <Button
          label="Resume check-ins"
          variant="tonal"
          isLoading={resumption.isPending}
          onPress={resumption.mutate}
        />
      ) : (
        <>
          <Button
            label="I’m here"
            icon="hand-wave-outline"
            variant={status.state === 'current' ? 'tonal' : 'filled'}
            isLoading={checkIn.isPending}
            onPress={checkIn.mutate}
          />
          <Button label="Pause check-ins" variant="text" onPress={() => setIsPauseOpen(true)} />
        </>
      )}
      <PauseDialog isOpen={isPauseOpen} onClose={() => setIsPauseOpen(false)} />
    </Card>
  );
}
