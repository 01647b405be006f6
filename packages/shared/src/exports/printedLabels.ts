import type { FieldEntry } from '../records/fieldDeclarations';
import type { ScopeValues } from '../records/scopeFields';
import type { FormScope } from '../records/scopes';

/** The editor asks a parent a question. A nurse scans for a short, familiar term. */
const PRINTED_LABELS: Partial<Record<FormScope, Record<string, string>>> = {
  identity: { functionalSummary: 'Daily abilities', usualBaseline: 'Baseline when well' },
  safety: {
    elopement: 'Wandering (elopement) risk',
    choking: 'Choking or aspiration risk',
    supervision: 'Supervision',
  },
  communication: {
    receptiveCommunication: 'How to talk with them',
    painIndicators: 'Signs of pain',
  },
  behavior: {
    sensorySensitivities: 'Sensitive to',
    examinationSupports: 'Exams and needles',
  },
  diet: { foodTexture: 'Food texture', liquidConsistency: 'Drink thickness' },
  guardianship: { hasAdvanceDirective: 'Signed advance directive' },
} satisfies { [Scope in FormScope]?: Partial<Record<keyof ScopeValues<Scope>, string>> };

export function getPrintedLabel(scope: FormScope, [key, declaration]: FieldEntry): string {
  return PRINTED_LABELS[scope]?.[key] ?? declaration.label;
}
