import { formatDate } from '../common/dates';
import { formatTimeZone, getItemTitle } from '../records/formatFields';
import type { ScopeValues } from '../records/scopeFields';
import { isStepOnDate, type TaperStep } from '../records/taperSteps';
import type { DocumentBlock, DocumentSection, Phrase, SectionSource } from './documentModel';
import { fillListBlocks } from './fieldBlocks';
import {
  addSubheading,
  buildEntry,
  buildMissingBlock,
  buildPhrase,
  buildUnansweredPhrase,
} from './blockBuilders';

type Medication = ScopeValues<'medications'>;
type MedicationKind = NonNullable<Medication['kind']>;

const KIND_HEADINGS: [MedicationKind, string][] = [
  ['rescue', 'Rescue'],
  ['scheduled', 'On a schedule'],
  ['tapering', 'Tapering: the dose depends on the date'],
  ['as_needed', 'Only as needed'],
];

/** Lists the medications of `kind` that are not stopped. One with no kind counts as scheduled. */
export function listCurrentMedications(
  { lists }: SectionSource,
  kind: MedicationKind
): Medication[] {
  return (lists.medications?.items ?? [])
    .map((item) => item.fields)
    .filter((medication) => !medication.isStopped && (medication.kind ?? 'scheduled') === kind);
}

function buildStrongPhrase(label: string, text: string | null | undefined): Phrase {
  return buildPhrase(text, { emphasis: 'strong' }) ?? buildUnansweredPhrase(label);
}

function buildTaperStepPhrase(step: TaperStep, today: string): Phrase {
  const dates = [step.startsOn, step.endsOn].map((date) =>
    date ? formatDate(date) : 'date not given'
  );
  const dose = step.dose?.trim() || 'No dose is listed';
  return {
    label: dates.join(' to '),
    text: step.schedule?.trim() ? `${dose} · ${step.schedule.trim()}` : dose,
    emphasis: 'strong',
    isToday: isStepOnDate(step, today),
  };
}

/** Builds a line for each of `steps`, after a warning unless exactly one covers `today`. */
function buildTaperLines(steps: TaperStep[], today: string): Phrase[][] {
  const stepLines = [...steps]
    .sort((first, second) => (first.startsOn ?? '').localeCompare(second.startsOn ?? ''))
    .map((step) => [buildTaperStepPhrase(step, today)]);
  const currentStepCount = steps.filter((step) => isStepOnDate(step, today)).length;
  if (currentStepCount === 1) {
    return stepLines;
  }
  const subject = currentStepCount === 0 ? 'No dose' : 'More than one dose';
  const text = `${subject} is listed for ${formatDate(today)}.`;
  return [[{ text, emphasis: 'urgent' }], ...stepLines];
}

function buildLimitPhrase(label: string, text: string | null | undefined): Phrase {
  return buildPhrase(text, { label }) ?? buildUnansweredPhrase(label);
}

function buildUsagePhrases({ route, purpose }: Medication): (Phrase | null)[] {
  return [buildPhrase(route), buildPhrase(purpose, { label: 'For' })];
}

/** Builds the dose and the limits of a rescue or as-needed medication. */
export function buildUnscheduledDoseLines(medication: Medication): (Phrase | null)[][] {
  return [
    [buildStrongPhrase('Dose', medication.dose), ...buildUsagePhrases(medication)],
    [buildLimitPhrase('When', medication.whenToGive)],
    [
      buildLimitPhrase('Shortest time between doses', medication.minimumInterval),
      buildLimitPhrase('Most in 24 hours', medication.dailyMaximum),
    ],
  ];
}

function buildDoseLines(medication: Medication, today: string): (Phrase | null)[][] {
  const { kind, dose, schedule, taperSteps } = medication;
  switch (kind) {
    case 'tapering':
      return [...buildTaperLines(taperSteps ?? [], today), buildUsagePhrases(medication)];
    case 'rescue':
    case 'as_needed':
      return buildUnscheduledDoseLines(medication);
    default:
      return [
        [
          buildStrongPhrase('Dose', dose),
          buildStrongPhrase('Schedule', schedule),
          ...buildUsagePhrases(medication),
        ],
      ];
  }
}

function buildMedicationEntry(medication: Medication, today: string): DocumentBlock {
  const { instructions, prescriber, refillDue } = medication;
  return buildEntry(getItemTitle('medications', medication), [
    ...buildDoseLines(medication, today),
    [
      buildPhrase(instructions),
      buildPhrase(prescriber, { label: 'Prescriber' }),
      buildPhrase(refillDue && formatDate(refillDue), { label: 'Refill due' }),
    ],
  ]);
}

function buildSection(
  source: SectionSource,
  title: string,
  blocks: DocumentBlock[]
): DocumentSection {
  const timeZone = source.forms.identity?.fields.timeZone;
  const timeZoneBlocks =
    timeZone && blocks.length > 0
      ? [buildMissingBlock(`Times are local to ${formatTimeZone(timeZone)}.`)]
      : [];
  return {
    key: 'medications',
    title,
    blocks: [...fillListBlocks(source.lists.medications, blocks), ...timeZoneBlocks],
  };
}

/** Lists current medications by kind, with every step of a taper. `today` is `YYYY-MM-DD`. */
export function buildMedicationsSection(source: SectionSource, today: string): DocumentSection {
  const blocks = KIND_HEADINGS.flatMap(([kind, heading]) =>
    addSubheading(
      heading,
      listCurrentMedications(source, kind).map((medication) =>
        buildMedicationEntry(medication, today)
      )
    )
  );
  return buildSection(source, 'Medications', blocks);
}

/** Shows only today's step of a taper. Rescue medications are in the rescue plan. */
export function buildTodaysMedicationsSection(
  source: SectionSource,
  today: string
): DocumentSection {
  const buildEntries = (medications: Medication[]): DocumentBlock[] =>
    medications.map((medication) => buildMedicationEntry(medication, today));
  const tapers = listCurrentMedications(source, 'tapering').map((medication) => ({
    ...medication,
    taperSteps: medication.taperSteps?.filter((step) => isStepOnDate(step, today)),
  }));
  return buildSection(source, 'Today’s medications', [
    ...addSubheading(
      formatDate(today),
      buildEntries([...listCurrentMedications(source, 'scheduled'), ...tapers])
    ),
    ...addSubheading('Only as needed', buildEntries(listCurrentMedications(source, 'as_needed'))),
  ]);
}

export function buildStoppedMedicationBlocks({ lists }: SectionSource): DocumentBlock[] {
  const entries = (lists.medications?.items ?? [])
    .filter(({ fields }) => fields.isStopped)
    .map(({ fields }) =>
      buildEntry(getItemTitle('medications', fields), [
        [
          {
            text: fields.stoppedOn ? `Stopped ${formatDate(fields.stoppedOn)}` : 'Stopped',
            emphasis: 'strong',
          },
          buildPhrase(fields.stopReason),
        ],
        [
          buildPhrase(fields.kind === 'tapering' ? null : fields.dose, { label: 'Dose was' }),
          buildPhrase(fields.purpose, { label: 'Was for' }),
          buildPhrase(fields.prescriber, { label: 'Prescriber' }),
        ],
      ])
    );
  return addSubheading('No longer taken', entries);
}
