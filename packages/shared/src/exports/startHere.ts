import moment from 'moment';
import { formatDate } from '../common/dates';
import { isAnswered } from '../records/fieldDeclarations';
import type { RecordSnapshot } from '../records/recordSchemas';
import type { ScopeValues } from '../records/scopeFields';
import { compareDueAt } from '../reminders/reminderSchedule';
import { FUTURE_FIELDS } from '../sections/fields/futureFields';
import {
  addSubheading,
  buildEntry,
  buildParagraphs,
  buildPhrase,
  fillEmptyBlocks,
} from './blockBuilders';
import {
  buildBackupCaregiverEntries,
  buildFirstCallsSection,
  buildRescuePlanSection,
} from './careSections';
import { getFamiliarName } from './documentHeader';
import type { DocumentSection } from './documentModel';
import { buildFormBlocks } from './fieldBlocks';
import { buildTodaysMedicationsSection } from './medicationSections';

const DEADLINE_WINDOW_DAYS = 60;

export interface StartHereGuide {
  /** The parent's message to the successor. */
  message: string | null;
  sections: DocumentSection[];
}

function buildCaregiversSection(record: RecordSnapshot): DocumentSection {
  return {
    key: 'living',
    title: `Who can reach ${getFamiliarName(record)} now`,
    blocks: [
      ...fillEmptyBlocks(
        buildBackupCaregiverEntries(record),
        'Nobody is listed. Try the first calls below.'
      ),
      ...buildFormBlocks(record, 'living', ([key]) =>
        ['temporaryPlacement', 'residences'].includes(key)
      ),
    ],
  };
}

function buildTasksSection({
  immediateInstructions,
  handoffTasks,
}: ScopeValues<'future'>): DocumentSection {
  const tasks = (handoffTasks ?? []).filter((task) => isAnswered([task]));
  const timeframes = Object.entries(FUTURE_FIELDS.handoffTasks.fields.timeframe.options);
  const taskBlocks = timeframes.flatMap(([timeframe, heading]) => {
    const entries = tasks
      .filter((task) => (task.timeframe ?? 'later') === timeframe)
      .map(({ description, contactName, contactPhone }) =>
        buildEntry(description?.trim() || 'Get in touch', [
          [buildPhrase(contactName)],
          [buildPhrase(contactPhone, { calleeName: contactName || contactPhone || undefined })],
        ])
      );
    return addSubheading(heading, entries);
  });
  return {
    key: 'tasks',
    title: 'The family’s task list',
    blocks: fillEmptyBlocks(
      [
        ...addSubheading('The first two days', buildParagraphs(immediateInstructions)),
        ...taskBlocks,
      ],
      'The family left no tasks.'
    ),
  };
}

/** Includes overdue reminders, which the owner may have had no chance to complete. */
function buildDeadlinesSection({ reminders }: RecordSnapshot, today: string): DocumentSection {
  const entries = reminders
    .filter(
      ({ done, dueOn }) =>
        !done && moment.utc(dueOn).diff(moment.utc(today), 'days') <= DEADLINE_WINDOW_DAYS
    )
    .sort(compareDueAt)
    .map(({ title, dueOn }) =>
      buildEntry(title, [
        [
          dueOn < today
            ? { text: `Overdue since ${formatDate(dueOn)}`, emphasis: 'urgent' }
            : { text: formatDate(dueOn) },
        ],
      ])
    );
  return {
    key: 'deadlines',
    title: `Deadlines in the next ${DEADLINE_WINDOW_DAYS} days`,
    blocks: fillEmptyBlocks(entries, 'No deadlines are listed.'),
  };
}

/** `today` is the `YYYY-MM-DD` date in the record's time zone. */
export function buildStartHereGuide(record: RecordSnapshot, today: string): StartHereGuide {
  const futureFields = record.forms.future?.fields ?? {};
  const future = futureFields.isNotApplicable ? {} : futureFields;
  return {
    message: future.successorMessage?.trim() || null,
    sections: [
      buildCaregiversSection(record),
      buildTodaysMedicationsSection(record, today),
      buildRescuePlanSection(record),
      buildFirstCallsSection(record),
      buildTasksSection(future),
      buildDeadlinesSection(record, today),
    ],
  };
}
