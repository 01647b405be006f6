import { expect, it } from 'vitest';
import { buildDemoSnapshot } from '../../test/buildDemoSnapshot';
import {
  buildList,
  buildMemberPermissions,
  buildRecordSnapshot,
} from '../../test/buildRecordSnapshot';
import {
  buildMarkedSnapshot,
  findSection,
  listMarkers,
  listSectionTexts,
} from '../../test/exportBuilders';
import { filterRecordContent } from '../members/filterRecordContent';
import { buildEmergencySheet } from './emergencySheet';

const TODAY = '2027-03-01';

function listSheetTexts(record, sectionKey) {
  return listSectionTexts(findSection(buildEmergencySheet(record, TODAY), sectionKey));
}

it('puts allergies first and contacts last', () => {
  const sheet = buildEmergencySheet(buildDemoSnapshot(), TODAY);

  expect(sheet.sections.map((section) => section.title)).toEqual([
    'Allergies and things to avoid',
    'Diagnoses and devices',
    'Rescue plan',
    'Communication and signs of pain',
    'Choking, wandering and supervision',
    'Medications',
    'Who consents to care',
    'Contacts',
  ]);
});

it('shows exactly the text that the emergencySheet grant reveals', () => {
  const record = buildMarkedSnapshot();
  const permissions = buildMemberPermissions({ grants: ['emergencySheet'] });

  const sheet = buildEmergencySheet(record, TODAY);

  expect(listMarkers(sheet)).toEqual(listMarkers(filterRecordContent(permissions, record)));
});

it.each([
  [{ items: [], isNoneKnown: false }, 'Not answered yet'],
  [{ items: [], isNoneKnown: true }, 'None known'],
  [undefined, 'Not shared with you'],
])('shows the allergy list %j as "%s"', (allergies, expectedText) => {
  const record = buildRecordSnapshot({ lists: { allergies } });

  expect(listSheetTexts(record, 'allergies')).toEqual([expectedText]);
});

it('prints unanswered safety flags', () => {
  expect(listSheetTexts(buildRecordSnapshot(), 'safety')).toEqual([
    'Not answered yet',
    'Not answered yet',
    'Not answered yet',
  ]);
});

it('marks a form outside the grants as not shared', () => {
  const permissions = buildMemberPermissions({ grants: ['medications:read'] });

  const texts = listSheetTexts(buildRecordSnapshot({ permissions }), 'guardianship');

  expect(texts).toEqual(['Not shared with you']);
});

it('repeats the rescue dose in the rescue plan', () => {
  expect(listSheetTexts(buildDemoSnapshot(), 'protocols')).toContain('5 mg');
});

it.each([
  ['Start timing\r\n\r\nCall 911', { type: 'steps', steps: ['Start timing', 'Call 911'] }],
  ['1) Start timing\n2) Call 911', { type: 'fact', text: '1) Start timing\n2) Call 911' }],
])('numbers the protocol steps %j only once', (steps, expectedBlock) => {
  const record = buildRecordSnapshot({
    lists: { protocols: buildList({ kind: 'seizure', steps }) },
  });

  const { blocks } = findSection(buildEmergencySheet(record, TODAY), 'protocols');

  expect(blocks[1]).toMatchObject(expectedBlock);
});

it('gives the review date in the time zone of the record', () => {
  const record = buildRecordSnapshot({ reviewedAt: '2027-02-02T03:00:00.000Z' });

  expect(buildEmergencySheet(record, TODAY).reviewText).toBe('Last reviewed February 1, 2027');
});
