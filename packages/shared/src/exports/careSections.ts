import { isAnswered } from '../records/fieldDeclarations';
import { ALLERGY_FIELDS } from '../records/fields/allergyFields';
import { CONTACT_FIELDS } from '../records/fields/contactFields';
import { PROTOCOL_FIELDS } from '../records/fields/protocolFields';
import { formatFieldValue, getItemTitle } from '../records/formatFields';
import type { ScopeValues } from '../records/scopeFields';
import { sortItems } from '../records/sortItems';
import { HEADER_FIELD_KEYS } from './documentHeader';
import type { DocumentBlock, DocumentSection, Phrase, SectionSource } from './documentModel';
import { buildFormBlocks, fillListBlocks } from './fieldBlocks';
import { buildUnscheduledDoseLines, listCurrentMedications } from './medicationSections';
import {
  addSubheading,
  buildEntry,
  buildPhrase,
  buildUnansweredPhrase,
  fillEmptyBlocks,
} from './blockBuilders';

const LIST_MARKER_PATTERN = /^(\d+[.):]|[-*•]|step\s+\d)/i;

export function buildAllergiesSection(source: SectionSource): DocumentSection {
  const { allergies } = source.lists;
  const entries = sortItems('allergies', allergies?.items ?? []).map(({ fields }) => {
    const severity = buildPhrase(formatFieldValue(ALLERGY_FIELDS.severity, fields.severity), {
      emphasis: fields.severity === 'severe' ? 'urgent' : 'strong',
    });
    return buildEntry(getItemTitle('allergies', fields), [
      [
        severity ?? buildUnansweredPhrase(ALLERGY_FIELDS.severity.label),
        buildPhrase(fields.reaction),
      ],
    ]);
  });
  return {
    key: 'allergies',
    title: 'Allergies and things to avoid',
    isUrgent: true,
    blocks: [
      ...fillListBlocks(allergies, entries),
      ...buildFormBlocks(source, 'identity', ([key]) => key === 'thingsToAvoid'),
    ],
  };
}

export function buildDiagnosesSection(source: SectionSource): DocumentSection {
  const excludedKeys = [...HEADER_FIELD_KEYS, 'thingsToAvoid', 'timeZone'];
  return {
    key: 'identity',
    title: 'Diagnoses and devices',
    blocks: buildFormBlocks(source, 'identity', ([key]) => !excludedKeys.includes(key)),
  };
}

/** Numbers the lines of `text`, unless the family has marked them in its own way. */
export function buildStepsBlock(label: string, text: string): DocumentBlock {
  const steps = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  return steps.length > 1 && !steps.some((step) => LIST_MARKER_PATTERN.test(step))
    ? { type: 'steps', label, steps }
    : { type: 'fact', label, text };
}

function buildProtocolBlocks(protocol: ScopeValues<'protocols'>): DocumentBlock[] {
  const buildFact = (key: keyof typeof protocol, phrase: Phrase | null): DocumentBlock[] =>
    phrase ? [{ ...phrase, type: 'fact', label: PROTOCOL_FIELDS[key].label }] : [];
  const callCriteria =
    buildPhrase(protocol.emergencyCallCriteria, { emphasis: 'urgent' }) ??
    buildUnansweredPhrase(PROTOCOL_FIELDS.emergencyCallCriteria.label);
  return [
    { type: 'subheading', text: getItemTitle('protocols', protocol) },
    ...buildFact('recognitionSigns', buildPhrase(protocol.recognitionSigns)),
    buildStepsBlock(PROTOCOL_FIELDS.steps.label, protocol.steps?.trim() ?? ''),
    ...buildFact('emergencyCallCriteria', callCriteria),
    ...buildFact('rescueMed', buildPhrase(protocol.rescueMed)),
    ...buildFact(
      'rescueMedLocation',
      buildPhrase(protocol.rescueMedLocation, { emphasis: 'strong' })
    ),
  ];
}

/** Repeats the rescue doses, so that nobody has to look for them during a seizure. */
export function buildRescuePlanSection(source: SectionSource): DocumentSection {
  const { protocols } = source.lists;
  const protocolBlocks = (protocols?.items ?? []).flatMap(({ fields }) =>
    buildProtocolBlocks(fields)
  );
  const doseEntries = listCurrentMedications(source, 'rescue').map((medication) =>
    buildEntry(getItemTitle('medications', medication), [
      ...buildUnscheduledDoseLines(medication),
      [buildPhrase(medication.instructions)],
    ])
  );
  return {
    key: 'protocols',
    title: 'Rescue plan',
    isUrgent: true,
    blocks: [
      ...fillListBlocks(protocols, protocolBlocks),
      ...addSubheading('Rescue doses', doseEntries),
    ],
  };
}

export function buildSafetySection(source: SectionSource): DocumentSection {
  const blocks = buildFormBlocks(source, 'safety').map((block): DocumentBlock =>
    block.type === 'fact' && block.text === 'Yes' ? { ...block, emphasis: 'urgent' } : block
  );
  return { key: 'safety', title: 'Choking, wandering and supervision', blocks };
}

export function buildConsentSection(source: SectionSource): DocumentSection {
  const blocks = buildFormBlocks(
    source,
    'guardianship',
    ([, field]) => field.isOnEmergencySheet === true
  );
  return { key: 'guardianship', title: 'Who consents to care', blocks: fillEmptyBlocks(blocks) };
}

function buildContactEntry(contact: ScopeValues<'contacts'>): DocumentBlock {
  const name = getItemTitle('contacts', contact);
  const callOrder =
    contact.kind === 'emergency' && formatFieldValue(CONTACT_FIELDS.callOrder, contact.callOrder);
  const kind = contact.kind === 'other' ? '' : formatFieldValue(CONTACT_FIELDS.kind, contact.kind);
  const description = [callOrder || kind, contact.relationship?.trim()].filter(Boolean).join(' · ');
  return buildEntry(name, [
    [
      buildPhrase(contact.phone, { emphasis: 'strong', calleeName: name }),
      buildPhrase(description),
    ],
    [buildPhrase(contact.address)],
  ]);
}

function listContacts({ lists }: SectionSource): ScopeValues<'contacts'>[] {
  return sortItems('contacts', lists.contacts?.items ?? []).map((item) => item.fields);
}

export function buildContactsSection(source: SectionSource): DocumentSection {
  const entries = listContacts(source).map(buildContactEntry);
  return {
    key: 'contacts',
    title: 'Contacts',
    blocks: fillListBlocks(source.lists.contacts, entries),
  };
}

/** Lists the emergency contacts in calling order. */
export function buildFirstCallsSection(source: SectionSource): DocumentSection {
  const entries = listContacts(source)
    .filter((contact) => contact.kind === 'emergency')
    .map(buildContactEntry);
  return {
    key: 'contacts',
    title: 'First calls',
    blocks: fillListBlocks(source.lists.contacts, entries),
  };
}

export function buildBackupCaregiverEntries({ forms }: SectionSource): DocumentBlock[] {
  const living = forms.living?.fields;
  const caregivers = living?.isNotApplicable ? [] : (living?.backupCaregivers ?? []);
  return caregivers
    .filter((caregiver) => isAnswered([caregiver]))
    .map(({ name, phone, availability, isRescueTrained }) => {
      const title = name?.trim() || 'Not named';
      const training = isRescueTrained ? 'Rescue trained' : 'Not rescue trained';
      return buildEntry(title, [
        [
          buildPhrase(phone, { emphasis: 'strong', calleeName: title }),
          isAnswered(isRescueTrained) ? { text: training } : null,
          buildPhrase(availability),
        ],
      ]);
    });
}
