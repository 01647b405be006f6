import { expect, it } from 'vitest';
import { buildDocument } from '../../test/documentBuilders';
import { applyDocumentEdits, describeDocumentEdit } from './documentEdits';

const DOCUMENT = buildDocument({ title: 'Report' });
const DELETION = { type: 'deleteDocument', documentId: DOCUMENT.id };
const RENAME = {
  type: 'updateDocument',
  documentId: DOCUMENT.id,
  fields: { title: 'EEG' },
  baseFields: { title: 'Report' },
};

it('changes only the edited field', () => {
  expect(applyDocumentEdits([DOCUMENT], [RENAME])).toEqual([{ ...DOCUMENT, title: 'EEG' }]);
});

it('does not restore a deleted document by renaming it', () => {
  expect(applyDocumentEdits([DOCUMENT], [DELETION, RENAME])).toEqual([]);
});

it('describes a rename with the typed title after the document is gone', () => {
  expect(describeDocumentEdit(RENAME, [])).toBe('Rename “Report” to “EEG”');
});
