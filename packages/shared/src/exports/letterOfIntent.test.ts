import { expect, it } from 'vitest';
import { buildDemoSnapshot } from '../../test/buildDemoSnapshot';
import { buildForm, buildMemberPermissions } from '../../test/buildRecordSnapshot';
import { buildDocument } from '../../test/documentBuilders';
import {
  buildMarkedSnapshot,
  CIPHERTEXT,
  findSection,
  listMarkers,
  listSectionTexts,
} from '../../test/exportBuilders';
import { buildLetterOfIntent } from './letterOfIntent';

const TODAY = '2027-03-01';

it('shows every text field that is not sensitive', () => {
  const record = buildMarkedSnapshot();

  expect(listMarkers(buildLetterOfIntent(record, TODAY))).toEqual(listMarkers(record));
});

it('omits sensitive fields', () => {
  const letter = buildLetterOfIntent(buildMarkedSnapshot(), TODAY);

  expect(JSON.stringify(letter)).not.toContain(CIPHERTEXT);
});

it('has a section only for the scopes that the reader is granted', () => {
  const permissions = buildMemberPermissions({ grants: ['diet:read', 'staffPlan'] });

  const letter = buildLetterOfIntent(buildDemoSnapshot({ permissions }), TODAY);

  expect(letter.sections.map((section) => section.key)).toEqual(['message', 'diet']);
});

it('lists a stopped medication with its date and reason', () => {
  const letter = buildLetterOfIntent(buildDemoSnapshot(), TODAY);

  expect(listSectionTexts(findSection(letter, 'medications')).join('|')).toContain(
    'No longer taken|Risperidone (Risperdal)|Stopped June 29, 2025|Weight gain and daytime sleepiness'
  );
});

it('hides the earlier answers of a section that does not apply', () => {
  const education = buildForm({ isNotApplicable: true, schoolName: 'Northwest' });

  const letter = buildLetterOfIntent(buildDemoSnapshot({ forms: { education } }), TODAY);

  expect(listSectionTexts(findSection(letter, 'education'))).toEqual(['Does not apply']);
});

it('lists only the clean documents of the vault', () => {
  const documents = [
    buildDocument({ title: 'Court order', sectionKey: null, scanState: 'clean' }),
    buildDocument({ title: 'Blocked file', scanState: 'rejected' }),
  ];

  const letter = buildLetterOfIntent(buildDemoSnapshot({ documents }), TODAY);

  expect(listSectionTexts(findSection(letter, 'documents'))).toEqual(['Court order']);
});
