import {
  buildEntry,
  buildParagraphs,
  buildPhrase,
  fillEmptyBlocks,
} from '../exports/blockBuilders';
import {
  buildAllergiesSection,
  buildDiagnosesSection,
  buildFirstCallsSection,
  buildRescuePlanSection,
  buildSafetySection,
} from '../exports/careSections';
import { buildDocumentHeader, getFamiliarName } from '../exports/documentHeader';
import type {
  CareDocument,
  DocumentBlock,
  DocumentSection,
  DocumentSource,
} from '../exports/documentModel';
import { buildFormBlocks } from '../exports/fieldBlocks';
import { buildMedicationsSection } from '../exports/medicationSections';
import { selectGrantContent } from '../exports/selectGrantContent';
import { listContentFields } from '../records/scopeFields';
import { SCOPE_LABELS, SECTION_KEYS, type SectionKey } from '../records/scopes';
import { ASSISTANCE_LEVEL_OPTIONS } from '../sections/fields/assistanceLevels';
import type { StaffPlanFields, StaffTask } from './staffPlanSchemas';

/** Record fields that are printed with the plan's own restrictions. */
const RESTRICTION_KEYS = ['prohibitedInterventions', 'prohibitedContacts'];

/** A worker sees so little of these sections that their usual titles would mislead. */
const SECTION_TITLES: Partial<Record<SectionKey, string>> = {
  guardianship: 'Making choices',
  living: 'At home',
  education: 'School',
  future: 'Strengths',
};

function buildTaskEntry(task: StaffTask, index: number): DocumentBlock {
  const assistance = task.assistanceLevel && ASSISTANCE_LEVEL_OPTIONS[task.assistanceLevel];
  return buildEntry(`${index + 1}. ${task.description}`, [
    [buildPhrase([task.time, assistance].filter(Boolean).join(' · '), { emphasis: 'strong' })],
    [buildPhrase(task.instructions)],
  ]);
}

function buildRestrictionsSection(source: DocumentSource, plan: StaffPlanFields): DocumentSection {
  const recordBlocks = (['behavior', 'guardianship'] as const)
    .filter((scope) => !source.forms[scope]?.fields.isNotApplicable)
    .flatMap((scope) => buildFormBlocks(source, scope, ([key]) => RESTRICTION_KEYS.includes(key)));
  return {
    key: 'restrictions',
    title: 'What you may not do',
    blocks: fillEmptyBlocks([...buildParagraphs(plan.restrictions), ...recordBlocks]),
  };
}

function buildBackgroundSections(source: DocumentSource): DocumentSection[] {
  return SECTION_KEYS.filter((scope) =>
    listContentFields(scope).some(([, field]) => field.isInStaffPlan)
  )
    .map((scope) => ({
      key: scope,
      title: SECTION_TITLES[scope] ?? SCOPE_LABELS[scope],
      blocks: buildFormBlocks(source, scope, ([key]) => !RESTRICTION_KEYS.includes(key)),
    }))
    .filter((section) => section.blocks.length > 0);
}

/** Shows `plan` and everything that the `staffPlan` grant reveals. `today` is `YYYY-MM-DD`. */
export function buildStaffPlanDocument(
  record: DocumentSource,
  plan: StaffPlanFields,
  today: string
): CareDocument {
  const source = selectGrantContent(record, 'staffPlan');
  const taskBlocks = fillEmptyBlocks(plan.tasks.map(buildTaskEntry), 'No tasks are listed.');
  return {
    ...buildDocumentHeader(source, today),
    title: `Staff plan: ${plan.title}`,
    sections: [
      buildAllergiesSection(source),
      buildRescuePlanSection(source),
      { ...buildSafetySection(source), isUrgent: true },
      {
        key: 'tasks',
        title: 'Tasks, in order',
        blocks: [...buildParagraphs(plan.schedule), ...taskBlocks],
      },
      buildRestrictionsSection(source, plan),
      { ...buildFirstCallsSection(source), title: 'Who to call' },
      buildMedicationsSection(source, today),
      { ...buildDiagnosesSection(source), title: `About ${getFamiliarName(source)}` },
      ...buildBackgroundSections(source),
    ],
  };
}
