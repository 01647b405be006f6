import {
  buildConsentSection,
  buildFirstCallsSection,
  buildRescuePlanSection,
} from '../exports/careSections';
import type { DocumentBlock, SectionSource } from '../exports/documentModel';
import { buildTodaysMedicationsSection } from '../exports/medicationSections';
import type { DrillPreview } from './drillSchemas';

/** Builds the five items and nothing else. An insurance card appears by its title only. */
export function buildDrillSections(
  source: SectionSource,
  today: string,
  insuranceCardTitles: string[]
): DrillPreview['sections'] {
  const firstCalls = buildFirstCallsSection(source);
  const cardBlocks = insuranceCardTitles.map((title): DocumentBlock => ({
    type: 'fact',
    label: 'In the vault',
    text: title,
  }));
  return {
    rescuePlan: buildRescuePlanSection(source),
    todaysMedications: buildTodaysMedicationsSection(source, today),
    firstCall: { ...firstCalls, title: 'First call', blocks: firstCalls.blocks.slice(0, 1) },
    insuranceCard: {
      key: 'documents',
      title: 'Insurance card',
      blocks:
        cardBlocks.length > 0
          ? cardBlocks
          : [{ type: 'paragraph', text: 'No card is in the vault', emphasis: 'missing' }],
    },
    consent: buildConsentSection(source),
  };
}
