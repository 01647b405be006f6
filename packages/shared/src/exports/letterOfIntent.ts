import { formatDate } from '../common/dates';
import { canReadScope, type Permissions } from '../members/permissions';
import { COVERAGE_FIELDS } from '../records/fields/coverageFields';
import { NOT_SHARED_TEXT } from '../records/formatFields';
import type { RecordSnapshot } from '../records/recordSchemas';
import { RECORD_SCOPES, SCOPE_LABELS, type RecordScope } from '../records/scopes';
import {
  appendBlocks,
  buildEntry,
  buildParagraphs,
  buildPhrase,
  fillEmptyBlocks,
} from './blockBuilders';
import {
  buildAllergiesSection,
  buildContactsSection,
  buildDiagnosesSection,
  buildRescuePlanSection,
  buildSafetySection,
} from './careSections';
import { buildDocumentHeader, getFamiliarName } from './documentHeader';
import type { CareDocument, DocumentSection, DocumentSource } from './documentModel';
import { buildFieldsEntry, buildFormBlocks, fillListBlocks } from './fieldBlocks';
import { buildMedicationsSection, buildStoppedMedicationBlocks } from './medicationSections';

export type LetterSource = DocumentSource & Pick<RecordSnapshot, 'documents'>;

export function canReadLetter(permissions: Permissions): boolean {
  return RECORD_SCOPES.some((scope) => canReadScope(permissions, scope));
}

/** "Things to avoid" is an identity field, but it is printed with the allergies. */
function isSectionShared(permissions: Permissions, scope: RecordScope): boolean {
  return (
    canReadScope(permissions, scope) ||
    (scope === 'allergies' && canReadScope(permissions, 'identity'))
  );
}

function buildOpeningSection(source: LetterSource, today: string): DocumentSection {
  const { name, ownerName, forms, permissions } = source;
  const future = forms.future?.fields;
  const omittedLabels = RECORD_SCOPES.filter((scope) => !canReadScope(permissions, scope)).map(
    (scope) => SCOPE_LABELS[scope]
  );
  const paragraphs = [
    `This letter holds what our family knows about caring for ${name}: health, daily life, money and legal arrangements, and our hopes for the future.`,
    'This letter is not legally binding. It does not replace a will, a guardianship order or a trust, and it is not a medical order. Account numbers, member numbers and access codes are left out on purpose.',
    future?.isNotApplicable ? null : future?.successorMessage,
    `— ${ownerName}, ${formatDate(today)}`,
    omittedLabels.length > 0
      ? `${NOT_SHARED_TEXT}, and left out of this copy: ${omittedLabels.join(', ')}.`
      : null,
  ];
  return {
    key: 'message',
    title: `To whoever cares for ${getFamiliarName(source)}`,
    blocks: paragraphs.flatMap(buildParagraphs),
  };
}

function buildScopeSection(
  source: LetterSource,
  scope: RecordScope,
  today: string
): DocumentSection {
  const title = SCOPE_LABELS[scope];
  switch (scope) {
    case 'identity':
      return { ...buildDiagnosesSection(source), title: `About ${getFamiliarName(source)}` };
    case 'allergies':
      return buildAllergiesSection(source);
    case 'medications':
      return appendBlocks(
        buildMedicationsSection(source, today),
        buildStoppedMedicationBlocks(source)
      );
    case 'protocols':
      return buildRescuePlanSection(source);
    case 'safety':
      return buildSafetySection(source);
    case 'contacts':
      return buildContactsSection(source);
    case 'coverage': {
      const { coverage } = source.lists;
      const entries = coverage?.items.map(({ fields }) =>
        buildFieldsEntry(COVERAGE_FIELDS, fields)
      );
      return { key: scope, title, blocks: fillListBlocks(coverage, entries ?? []) };
    }
    default: {
      const blocks = buildFormBlocks(source, scope, ([key]) => key !== 'successorMessage');
      return { key: scope, title, blocks: fillEmptyBlocks(blocks) };
    }
  }
}

function buildVaultSections({ documents, photoDocId }: LetterSource): DocumentSection[] {
  const blocks = documents
    .filter(({ id, scanState }) => scanState === 'clean' && id !== photoDocId)
    .map(({ title, sectionKey, expiresOn }) =>
      buildEntry(title, [
        [
          buildPhrase(sectionKey && SCOPE_LABELS[sectionKey]),
          buildPhrase(expiresOn && formatDate(expiresOn), { label: 'Expires' }),
        ],
      ])
    );
  return blocks.length > 0 ? [{ key: 'documents', title: 'Papers kept in Kinrelay', blocks }] : [];
}

/** The first section is the opening of the letter. `today` is `YYYY-MM-DD`. */
export function buildLetterOfIntent(source: LetterSource, today: string): CareDocument {
  const sharedScopes = RECORD_SCOPES.filter((scope) => isSectionShared(source.permissions, scope));
  return {
    ...buildDocumentHeader(source, today),
    title: 'Letter of intent',
    disclaimer: 'Written by the family. Not legally binding.',
    sections: [
      buildOpeningSection(source, today),
      ...sharedScopes.map((scope) => buildScopeSection(source, scope, today)),
      ...buildVaultSections(source),
    ],
  };
}
