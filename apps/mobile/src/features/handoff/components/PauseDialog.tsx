import { MAX_PAUSE_DAYS } from '@kinrelay/shared/handoff/handoffSchemas';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { pauseCheckIns } from '@/services/api/endpoints/checkIn';
import { updateCheckInStore } from '@/store/useCheckInStore';
import { useHandoffMutation } from '../hooks/useHandoffMutation';

const DEFAULT_PAUSE_DAYS = 14;
const PAUSE_OPTIONS = [3, 7, DEFAULT_PAUSE_DAYS, MAX_PAUSE_DAYS].map((days) => ({
  value: days,
  label: `${days} days`,
}));

interface PauseDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

export function PauseDialog({ isOpen, onClose }: PauseDialogProps): ReactNode {
  const [days, setDays] = useState(DEFAULT_PAUSE_DAYS);
  const pause = useHandoffMutation(() => updateCheckInStore(() => pauseCheckIns(days)));
  return (
    <Dialog isOpen={isOpen} title="Pause check-ins" onClose={onClose}>
      <AppText color="onSurfaceVariant">
        For a trip or time out of reach. It covers all your records. Scheduled dates and emergency
        requests still work.
      </AppText>
      <ChoiceGroup label="Pause for" options={PAUSE_OPTIONS} value={days} onChange={setDays} />
      <ErrorNotice error={pause.error} />
      <Button
        label={`Pause for ${days} days`}
        isLoading={pause.isPending}
        onPress={() => pause.mutate(undefined, { onSuccess: onClose })}
      />
    </Dialog>
  );
}
