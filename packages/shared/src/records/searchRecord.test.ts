import { describe, expect, it } from 'vitest';
import { buildForm, buildList, buildRecordSnapshot } from '../../test/buildRecordSnapshot';
import { searchDocuments, searchRecordContent } from './searchRecord';

const CIPHERTEXT = `v1.1.${'xyz'.repeat(12)}`;
const RECORD = buildRecordSnapshot({
  forms: {
    communication: buildForm({
      communicationAids: [{ id: '1', name: 'Blue tablet', passcode: CIPHERTEXT }],
    }),
    diet: buildForm({ foodTexture: 'level_4' }),
    education: buildForm({ isNotApplicable: true, schoolName: 'Lincoln High' }),
    future: buildForm({ personalHistory: `${'early '.repeat(30)}trains ${'later '.repeat(30)}` }),
  },
  lists: {
    contacts: buildList({ kind: 'pcp', name: 'Dr. Đặng Nguyễn-O’Neil', phone: '555-0100' }),
    coverage: buildList({ kind: 'medicaid', memberIdEnc: CIPHERTEXT }),
    medications: buildList({
      name: 'Risperidone',
      kind: 'scheduled',
      dose: '1 mg',
      isStopped: true,
    }),
  },
});

describe('searchRecordContent', () => {
  it.each(['nguyen', ' NGUYỄN ', 'nguyen dang', "o'neil", 'primary care'])(
    'finds the contact by "%s"',
    (query) => {
      expect(searchRecordContent(RECORD, query)).toMatchObject([
        { scope: 'contacts', title: 'Dr. Đặng Nguyễn-O’Neil' },
      ]);
    }
  );

  it('matches the label of a chosen option', () => {
    expect(searchRecordContent(RECORD, 'puréed')).toMatchObject([{ excerpt: 'Pureed (IDDSI 4)' }]);
  });

  it('never matches ciphertext', () => {
    expect(searchRecordContent(RECORD, 'xyz')).toEqual([]);
  });

  it('masks a sensitive value in the excerpt of a group row', () => {
    expect(searchRecordContent(RECORD, 'tablet')).toMatchObject([
      { excerpt: 'Blue tablet · ••••••••' },
    ]);
  });

  it('marks a stopped medication that matches by its dose', () => {
    expect(searchRecordContent(RECORD, '1 mg')).toMatchObject([{ title: 'Risperidone (stopped)' }]);
  });

  it('skips a section that does not apply', () => {
    expect(searchRecordContent(RECORD, 'lincoln')).toEqual([]);
  });

  it('cuts long text around the match', () => {
    const [result] = searchRecordContent(RECORD, 'trains');

    expect(result.excerpt).toMatch(/^…(early ){5}trains( later){14}…$/);
  });

  it('returns nothing for a blank query', () => {
    expect(searchRecordContent(RECORD, ' ')).toEqual([]);
  });
});

describe('searchDocuments', () => {
  it.each(['evaluacion', '계획'])('finds a title by "%s"', (query) => {
    const documents = [{ title: 'Evaluación 계획' }, { title: 'State ID' }];

    expect(searchDocuments(documents, query)).toEqual([{ title: 'Evaluación 계획' }]);
  });
});
