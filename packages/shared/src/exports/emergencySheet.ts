import { canReadField } from '../members/filterRecordContent';
import type { Permissions } from '../members/permissions';
import { listContentFields } from '../records/scopeFields';
import { RECORD_SCOPES } from '../records/scopes';
import {
  buildAllergiesSection,
  buildBackupCaregiverEntries,
  buildConsentSection,
  buildContactsSection,
  buildDiagnosesSection,
  buildRescuePlanSection,
  buildSafetySection,
} from './careSections';
import { buildDocumentHeader } from './documentHeader';
import type { CareDocument, DocumentSource } from './documentModel';
import { buildFormBlocks } from './fieldBlocks';
import { buildMedicationsSection } from './medicationSections';
import { addSubheading, appendBlocks } from './blockBuilders';
import { selectGrantContent } from './selectGrantContent';

export function canReadEmergencySheet(permissions: Permissions): boolean {
  return RECORD_SCOPES.some((scope) =>
    listContentFields(scope).some(
      ([, field]) => field.isOnEmergencySheet && canReadField(permissions, scope, field)
    )
  );
}

/** `today` is the `YYYY-MM-DD` date in the record's time zone. */
export function buildEmergencySheet(record: DocumentSource, today: string): CareDocument {
  const source = selectGrantContent(record, 'emergencySheet');
  return {
    ...buildDocumentHeader(source, today),
    title: 'Emergency sheet',
    sections: [
      buildAllergiesSection(source),
      buildDiagnosesSection(source),
      buildRescuePlanSection(source),
      {
        key: 'communication',
        title: 'Communication and signs of pain',
        blocks: [
          ...buildFormBlocks(source, 'communication'),
          ...buildFormBlocks(source, 'behavior'),
        ],
      },
      appendBlocks(buildSafetySection(source), buildFormBlocks(source, 'diet')),
      buildMedicationsSection(source, today),
      buildConsentSection(source),
      appendBlocks(
        buildContactsSection(source),
        addSubheading('Who can come right away', buildBackupCaregiverEntries(source))
      ),
    ],
  };
}
