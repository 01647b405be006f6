import { getReadiness, type ReadinessInput } from '../records/readiness';
import type { FormScope, ListScope } from '../records/scopes';

export interface IntakeStep {
  title: string;
  help: string;
  /** Empty for the last step, which names a successor. */
  scopes: readonly (FormScope | ListScope)[];
}

export const INTAKE_STEPS: readonly [IntakeStep, ...IntakeStep[]] = [
  {
    title: 'Tell us about them',
    help: 'Start with what a stranger needs to know.',
    scopes: ['identity'],
  },
  {
    title: 'Allergies and medications',
    help: 'Have the bottles nearby to copy the labels.',
    scopes: ['allergies', 'medications', 'protocols'],
  },
  {
    title: 'Keeping them safe',
    help: 'These answers go on the emergency sheet.',
    scopes: ['safety'],
  },
  {
    title: 'Who to call',
    help: 'Add an emergency contact, their main doctor and their pharmacy.',
    scopes: ['contacts'],
  },
  {
    title: 'Insurance and Medicaid',
    help: 'Add each card they carry. Member numbers get an extra lock.',
    scopes: ['coverage'],
  },
  {
    title: 'Who would take over?',
    help: 'Choose someone you trust to step in if you cannot.',
    scopes: [],
  },
];

/** Returns the index of the first step that the badge still needs, or of the last step. */
export function getFirstIncompleteStepIndex(record: ReadinessInput): number {
  const missingEntry = getReadiness(record).checklist.find(({ isComplete }) => !isComplete);
  const stepIndex = INTAKE_STEPS.findIndex(({ scopes }) =>
    scopes.some((scope) => scope === missingEntry?.destination)
  );
  return stepIndex === -1 ? INTAKE_STEPS.length - 1 : stepIndex;
}
