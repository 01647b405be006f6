import {
  listChangeLabels,
  listDocumentParts,
  type DocumentContent,
  type DocumentPart,
} from '../exports/fingerprints';
import type { StaffPlan, StaffPlanAssignment, StaffPlanFields } from './staffPlanSchemas';

export type AcknowledgementStatus =
  | { state: 'unread' }
  | { state: 'changed'; changeLabels: string[] }
  | { state: 'current'; acknowledgedAt: string };

export function listStaffPlanParts(
  content: DocumentContent,
  { title, schedule, tasks, restrictions }: StaffPlanFields
): DocumentPart[] {
  return [
    ...listDocumentParts(content, 'staffPlan'),
    { key: 'shift', label: 'The plan’s name or hours', fields: { title, schedule } },
    { key: 'tasks', label: 'Tasks', fields: { tasks } },
    { key: 'restrictions', label: 'What you may not do', fields: { restrictions } },
  ];
}

/** Compares what the worker acknowledged with what the plan shows now. */
export function getAcknowledgementStatus(
  content: DocumentContent,
  plan: StaffPlan,
  { acknowledgement }: StaffPlanAssignment
): AcknowledgementStatus {
  if (!acknowledgement) {
    return { state: 'unread' };
  }
  const parts = listStaffPlanParts(content, plan.fields);
  const changeLabels = listChangeLabels(parts, acknowledgement.fingerprint);
  return changeLabels.length > 0
    ? { state: 'changed', changeLabels }
    : { state: 'current', acknowledgedAt: acknowledgement.at };
}
