import type { Member } from '../members/memberSchemas';
import { isAnswered } from './fieldDeclarations';
import type { RecordContent } from './recordContent';
import type { RecordScope } from './scopes';

export interface ReadinessInput extends RecordContent {
  photoDocId: string | null;
  members: Pick<Member, 'role' | 'state'>[];
}

export interface ChecklistEntry {
  label: string;
  /** Where the entry is completed. */
  destination: RecordScope | 'circle';
  isComplete: boolean;
}

export interface Readiness {
  checklist: ChecklistEntry[];
  /** The "Emergency-ready" badge. */
  badge: boolean;
}

export function getReadiness({ photoDocId, forms, lists, members }: ReadinessInput): Readiness {
  const { allergies, medications, contacts, coverage } = lists;
  const identity = forms.identity?.fields;
  const safety = forms.safety?.fields;
  const contactKinds = contacts?.items.map((contact) => contact.fields.kind) ?? [];
  const hasCurrentMedication = medications?.items.some(({ fields }) => !fields.isStopped);

  const checklist: ChecklistEntry[] = [
    { label: 'Photo', destination: 'identity', isComplete: photoDocId !== null },
    { label: 'Diagnosis', destination: 'identity', isComplete: isAnswered(identity?.diagnosis) },
    {
      label: 'Short summary',
      destination: 'identity',
      isComplete: isAnswered(identity?.functionalSummary),
    },
    {
      label: 'Allergies',
      destination: 'allergies',
      isComplete: Boolean(allergies?.isNoneKnown || allergies?.items.length),
    },
    {
      label: 'Medications',
      destination: 'medications',
      isComplete: Boolean(medications?.isNoneKnown || hasCurrentMedication),
    },
    {
      label: 'Safety flags',
      destination: 'safety',
      isComplete: [safety?.elopement, safety?.choking, safety?.supervision].every(isAnswered),
    },
    {
      label: 'Emergency contact',
      destination: 'contacts',
      isComplete: contactKinds.includes('emergency'),
    },
    {
      label: 'Primary care',
      destination: 'contacts',
      isComplete: contactKinds.includes('pcp'),
    },
    { label: 'Pharmacy', destination: 'contacts', isComplete: contactKinds.includes('pharmacy') },
    {
      label: 'Health coverage',
      destination: 'coverage',
      isComplete: Boolean(coverage?.items.length),
    },
    {
      label: 'Successor',
      destination: 'circle',
      isComplete: members.some(({ role, state }) => role === 'successor' && state === 'active'),
    },
  ];
  return { checklist, badge: checklist.every((entry) => entry.isComplete) };
}
