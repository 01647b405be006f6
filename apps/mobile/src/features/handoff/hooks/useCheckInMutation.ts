import type { UseMutationResult } from '@tanstack/react-query';
import { postCheckIn } from '@/services/api/endpoints/checkIn';
import { updateCheckInStore } from '@/store/useCheckInStore';
import { useHandoffMutation } from './useHandoffMutation';

export function useCheckInMutation(): UseMutationResult<unknown, Error, void> {
  return useHandoffMutation(() => updateCheckInStore(postCheckIn));
}
