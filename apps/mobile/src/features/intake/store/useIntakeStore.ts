import { createPersistedUserStore } from '@/store/createStores';

interface IntakeState {
  stepIndexByRecordId: Record<string, number | undefined>;
}

export const useIntakeStore = createPersistedUserStore<IntakeState>('intake', {
  stepIndexByRecordId: {},
});

/** `undefined` forgets the position, so that the wizard next opens at its first incomplete step. */
export function saveIntakeStepIndex(recordId: string, stepIndex: number | undefined): void {
  useIntakeStore.setState(({ stepIndexByRecordId }) => ({
    stepIndexByRecordId: { ...stepIndexByRecordId, [recordId]: stepIndex },
  }));
}
