import { randomUUID } from 'node:crypto';
import { encryptField } from '@kinrelay/shared/keys/fieldEncryption';
import { generateRecordKey } from '@kinrelay/shared/keys/recordKey';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createMemberFixture, createOwnerFixture } from '../../../test/fixtures';
import {
  addItemFixture,
  deleteItemFixture,
  fetchRecord,
  sendItemEdit,
  updateFormFixture,
  updateItemFixture,
} from '../../../test/recordFixtures';

const server = await createTestServer();

const CIPHERTEXT = `v1.1.${'A'.repeat(40)}`;
const OTHER_CIPHERTEXT = `v1.1.${'B'.repeat(40)}`;
const PROGRAM = { id: randomUUID(), name: 'SSI' };

async function createSensitiveFixture() {
  const { owner, recordId } = await createOwnerFixture(server);
  const itemId = await addItemFixture(owner, recordId, 'coverage', {
    kind: 'medicaid',
    memberIdEnc: CIPHERTEXT,
  });
  await updateFormFixture(owner, recordId, 'benefits', {
    programs: [{ ...PROGRAM, caseNumber: CIPHERTEXT }],
  });
  const contributor = await createMemberFixture(server, recordId, {
    role: 'contributor',
    grants: ['coverage:write', 'benefits:write'],
  });
  return { owner, contributor, recordId, itemId };
}

function buildCoverageEdit(itemId, fields) {
  return { type: 'updateItem', scope: 'coverage', itemId, baseFields: {}, fields };
}

function buildProgramsEdit(programs) {
  return {
    type: 'updateForm',
    scope: 'benefits',
    baseFields: { programs: [PROGRAM] },
    fields: { programs },
  };
}

describe('a contributor without canReadSensitive', () => {
  it('keeps the case number when editing its row', async () => {
    const { owner, contributor, recordId } = await createSensitiveFixture();

    await sendItemEdit(
      contributor,
      recordId,
      buildProgramsEdit([{ ...PROGRAM, name: 'SSDI', caseNumber: null }])
    );

    const { forms } = await fetchRecord(owner, recordId);
    expect(forms.benefits.fields.programs).toEqual([
      { id: PROGRAM.id, name: 'SSDI', caseNumber: CIPHERTEXT },
    ]);
  });

  it.each([
    [
      'replace a member number',
      (itemId) => buildCoverageEdit(itemId, { memberIdEnc: OTHER_CIPHERTEXT }),
    ],
    ['remove a row with a case number', () => buildProgramsEdit([])],
    ['clear a group with a case number', () => buildProgramsEdit(null)],
    [
      'delete coverage with a member number',
      (itemId) => ({
        type: 'deleteItem',
        scope: 'coverage',
        itemId,
        baseFields: { kind: 'medicaid' },
      }),
    ],
  ])('cannot %s', async (_title, buildEdit) => {
    const { contributor, recordId, itemId } = await createSensitiveFixture();

    const response = await sendItemEdit(contributor, recordId, buildEdit(itemId));

    expect(response.json().code).toBe('sensitive_value_protected');
  });

  it('receives no ciphertext in a conflict', async () => {
    const { owner, contributor, recordId, itemId } = await createSensitiveFixture();
    await updateItemFixture(owner, recordId, 'coverage', itemId, { insurerName: 'Meridian' });

    const response = await sendItemEdit(
      contributor,
      recordId,
      buildCoverageEdit(itemId, { insurerName: 'Molina' })
    );

    expect(response.statusCode).toBe(409);
    expect(response.body).not.toContain(CIPHERTEXT);
  });

  it('receives no ciphertext in the conflict with a deletion', async () => {
    const { owner, contributor, recordId, itemId } = await createSensitiveFixture();
    await deleteItemFixture(owner, recordId, 'coverage', itemId);

    const response = await sendItemEdit(
      contributor,
      recordId,
      buildCoverageEdit(itemId, { insurerName: 'Molina' })
    );

    expect(response.statusCode).toBe(409);
    expect(response.body).not.toContain(CIPHERTEXT);
  });

  it.each(['coverage', 'benefits'])(
    'receives no ciphertext in the history of %s',
    async (scope) => {
      const { contributor, recordId } = await createSensitiveFixture();

      const response = await contributor.get(`/records/${recordId}/history?scope=${scope}`);

      expect(response.json().versions).toHaveLength(1);
      expect(response.body).not.toContain(CIPHERTEXT);
    }
  );

  it('restores deleted coverage with its member number', async () => {
    const { owner, contributor, recordId, itemId } = await createSensitiveFixture();
    await deleteItemFixture(owner, recordId, 'coverage', itemId);

    await addItemFixture(contributor, recordId, 'coverage', { kind: 'medicaid' }, itemId);

    const { lists } = await fetchRecord(owner, recordId);
    expect(lists.coverage.items).toMatchObject([
      { id: itemId, fields: { memberIdEnc: CIPHERTEXT } },
    ]);
  });
});

describe('the database', () => {
  /** Returns every row of every table as text, in which PostgreSQL prints `bytea` as hex. */
  async function dumpDatabase() {
    const pool = server.database.$client;
    const { rows: tables } = await pool.query(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`
    );
    const results = await Promise.all(
      tables.map(({ tablename }) =>
        pool.query(`SELECT table_row::text FROM "${tablename}" AS table_row`)
      )
    );
    return JSON.stringify(results.map((result) => result.rows));
  }

  it('refuses a member number that the phone did not encrypt', async () => {
    const { owner, recordId, itemId } = await createSensitiveFixture();

    const response = await sendItemEdit(
      owner,
      recordId,
      buildCoverageEdit(itemId, { memberIdEnc: 'IL-90417-2286' })
    );

    expect(response.json().details.field).toBe('fields.memberIdEnc');
  });

  it('holds no diagnosis, medication name or member number in a dump of every table', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const contributor = await createMemberFixture(server, recordId, {
      role: 'contributor',
      grants: ['medications:write'],
    });
    const coverageId = randomUUID();
    const recordKey = generateRecordKey({ recordId, keyVersion: 1 });
    const location = { scope: 'coverage', rowId: coverageId, fieldKey: 'memberIdEnc' };
    const memberIdEnc = encryptField('IL-90417-2286', recordKey, location);
    await updateFormFixture(owner, recordId, 'identity', { diagnosis: 'Dravet syndrome' });
    await addItemFixture(
      owner,
      recordId,
      'coverage',
      { kind: 'medicaid', memberIdEnc },
      coverageId
    );
    const medicationId = await addItemFixture(contributor, recordId, 'medications', {
      name: 'Lamotrigine',
      kind: 'scheduled',
      refillDue: '2027-03-03',
    });
    await updateItemFixture(contributor, recordId, 'medications', medicationId, { dose: '100 mg' });
    await server.runJobs();

    const dump = await dumpDatabase();

    expect(dump).toContain(medicationId);
    for (const text of ['Dravet', 'Lamotrigine', 'IL-90417-2286', memberIdEnc]) {
      expect(dump).not.toContain(text);
      expect(dump).not.toContain(Buffer.from(text).toString('hex'));
    }
  });
});
