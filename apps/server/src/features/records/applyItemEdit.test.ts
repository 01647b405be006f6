import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import {
  createMemberFixture,
  createOwnerFixture,
  listAuditActions,
  listNotificationKinds,
  setSubscriptionFixture,
} from '../../../test/fixtures';
import {
  addItemFixture,
  deleteItemFixture,
  fetchRecord,
  sendItemEdit,
  updateFormFixture,
  updateItemFixture,
} from '../../../test/recordFixtures';

const server = await createTestServer();

const MEDICATION = { name: 'Lamotrigine', kind: 'scheduled', dose: '100 mg' };
const NONE_KNOWN = { type: 'setNoneKnown', scope: 'medications', isNoneKnown: true };

async function createMedicationFixture(fields = MEDICATION) {
  const { owner, recordId } = await createOwnerFixture(server);
  const itemId = await addItemFixture(owner, recordId, 'medications', fields);
  const contributor = await createMemberFixture(server, recordId, {
    role: 'contributor',
    grants: ['medications:write'],
  });
  return { owner, contributor, recordId, itemId };
}

function buildDoseEdit(itemId, dose) {
  return {
    type: 'updateItem',
    scope: 'medications',
    itemId,
    baseFields: { dose: '100 mg' },
    fields: { dose },
  };
}

function buildCreation(fields = MEDICATION, itemId = randomUUID()) {
  return { type: 'createItem', scope: 'medications', itemId, fields };
}

function buildDeletion(itemId) {
  return { type: 'deleteItem', scope: 'medications', itemId, baseFields: MEDICATION };
}

async function listMedications(client, recordId) {
  const { lists } = await fetchRecord(client, recordId);
  return lists.medications.items.map((item) => item.fields);
}

describe('saving', () => {
  it.each(['.25 mg', '2,5 mL', '½ tablet', '50 µg'])(
    'stores the dose %s as typed',
    async (dose) => {
      const { owner, recordId, itemId } = await createMedicationFixture();

      await sendItemEdit(owner, recordId, buildDoseEdit(itemId, dose));

      expect(await listMedications(owner, recordId)).toEqual([{ ...MEDICATION, dose }]);
    }
  );

  it.each([
    ['identity', { dob: '2009-03-01' }, { diagnosis: 'Dravet syndrome' }],
    ['safety', { elopement: false }, { choking: true }],
    ['routines', { dailySteps: [{ id: randomUUID(), isRequired: true }] }, {}],
  ])('keeps successive saves of the %s form', async (scope, firstFields, secondFields) => {
    const { owner, recordId } = await createOwnerFixture(server);

    await updateFormFixture(owner, recordId, scope, firstFields);
    await updateFormFixture(owner, recordId, scope, secondFields);

    const { forms } = await fetchRecord(owner, recordId);
    expect(forms[scope].fields).toMatchObject({ ...firstFields, ...secondFields });
  });

  it('returns the revision of the first snapshot that contains the edit', async () => {
    const { owner, recordId, itemId } = await createMedicationFixture();

    const response = await sendItemEdit(owner, recordId, buildDoseEdit(itemId, '150 mg'));

    const { revision } = await fetchRecord(owner, recordId);
    expect(response.json()).toEqual({ revision });
  });

  it('adds one medication when concurrent requests share an Idempotency-Key', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const headers = { 'idempotency-key': randomUUID() };
    const edit = buildCreation();

    const responses = await Promise.all(
      [1, 2, 3].map(() => sendItemEdit(owner, recordId, edit, headers))
    );

    expect(responses.map((response) => response.statusCode)).toEqual([200, 200, 200]);
    expect(await listMedications(owner, recordId)).toEqual([MEDICATION]);
  });

  it('acknowledges the replay of an applied edit after the plan has lapsed', async () => {
    const { owner, recordId, itemId } = await createMedicationFixture();
    const headers = { 'idempotency-key': randomUUID() };
    await sendItemEdit(owner, recordId, buildDoseEdit(itemId, '150 mg'), headers);
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    const response = await sendItemEdit(owner, recordId, buildDoseEdit(itemId, '150 mg'), headers);

    expect(response.statusCode).toBe(200);
  });

  it('audits each edit', async () => {
    const { owner, recordId, itemId } = await createMedicationFixture();

    await updateItemFixture(owner, recordId, 'medications', itemId, { dose: '150 mg' });
    await deleteItemFixture(owner, recordId, 'medications', itemId);
    await sendItemEdit(owner, recordId, NONE_KNOWN);
    await sendItemEdit(owner, recordId, buildCreation({}, itemId));

    expect(await listAuditActions(server, recordId)).toEqual([
      'record.created',
      'item.created',
      'item.updated',
      'item.deleted',
      'item.none_known_set',
      'item.restored',
    ]);
  });

  it('notifies the owner only of the medication change by a contributor', async () => {
    const { owner, contributor, recordId, itemId } = await createMedicationFixture();

    await sendItemEdit(contributor, recordId, buildDoseEdit(itemId, '150 mg'));

    expect(await listNotificationKinds(server, owner)).toEqual(['record_edited']);
  });
});

describe('refusals', () => {
  it('returns 403 when a viewer updates a medication', async () => {
    const { recordId, itemId } = await createMedicationFixture();
    const viewer = await createMemberFixture(server, recordId, { grants: ['medications:read'] });

    const response = await sendItemEdit(viewer, recordId, buildDoseEdit(itemId, '150 mg'));

    expect(response.statusCode).toBe(403);
  });

  it('returns 402 while the plan has lapsed', async () => {
    const { owner, recordId, itemId } = await createMedicationFixture();
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    const response = await sendItemEdit(owner, recordId, buildDoseEdit(itemId, '150 mg'));

    expect(response.statusCode).toBe(402);
  });

  it.each([
    ['fields.name', { kind: 'rescue' }],
    ['fields.dose', { ...MEDICATION, dose: 5 }],
    ['fields.route', { ...MEDICATION, route: 'by\0mouth' }],
    ['fields.refillDue', { ...MEDICATION, refillDue: '2027-02-30' }],
  ])('returns 400 naming the invalid %s', async (field, fields) => {
    const { owner, recordId } = await createOwnerFixture(server);

    const response = await sendItemEdit(owner, recordId, buildCreation(fields));

    expect(response.json()).toMatchObject({ code: 'validation_failed', details: { field } });
  });

  it('returns 400 when an edit clears the name of the record', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const changes = { baseFields: { name: 'Daniel Alvarez' }, fields: { name: ' ' } };

    const response = await owner.patch(`/records/${recordId}/identity`, changes);

    expect(response.json().details.field).toBe('fields.name');
  });

  it('returns 400 for a birth date in the future', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const changes = { baseFields: {}, fields: { dob: '2090-03-01' } };

    const response = await owner.patch(`/records/${recordId}/identity`, changes);

    expect(response.json().details).toEqual({
      field: 'fields.dob',
      reason: 'Choose today or an earlier date.',
    });
  });

  it('returns 404 for an item of another record', async () => {
    const { itemId } = await createMedicationFixture();
    const { owner, recordId } = await createOwnerFixture(server);

    const response = await sendItemEdit(owner, recordId, buildDoseEdit(itemId, '150 mg'));

    expect(response.statusCode).toBe(404);
  });

  it('refuses a new item with the id of an item of another record', async () => {
    const { itemId } = await createMedicationFixture();
    const { owner, recordId } = await createOwnerFixture(server);

    const response = await sendItemEdit(owner, recordId, buildCreation(MEDICATION, itemId));

    expect(response.json().code).toBe('id_already_used');
  });

  it('refuses item 201 of a list', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    for (let index = 0; index < 200; index += 1) {
      await addItemFixture(owner, recordId, 'medications', MEDICATION);
    }

    const response = await sendItemEdit(owner, recordId, buildCreation());

    expect(response.json()).toMatchObject({ code: 'item_limit_reached', details: { limit: 200 } });
  });

  it('returns 413 when a form would exceed 256 KiB', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const dailySteps = Array.from({ length: 14 }, () => ({
      id: randomUUID(),
      instructions: 'x'.repeat(20_000),
    }));

    const response = await owner.patch(`/records/${recordId}/routines`, {
      baseFields: {},
      fields: { dailySteps },
    });

    expect(response.statusCode).toBe(413);
  });
});

describe('concurrent edits', () => {
  it('merges edits of different fields', async () => {
    const { owner, contributor, recordId, itemId } = await createMedicationFixture();
    await updateItemFixture(contributor, recordId, 'medications', itemId, { schedule: '8 AM' });

    await sendItemEdit(owner, recordId, buildDoseEdit(itemId, '125 mg'));

    expect(await listMedications(owner, recordId)).toMatchObject([
      { dose: '125 mg', schedule: '8 AM' },
    ]);
  });

  it('keeps the first of two edits of one dose', async () => {
    const { owner, contributor, recordId, itemId } = await createMedicationFixture();
    await sendItemEdit(contributor, recordId, buildDoseEdit(itemId, '150 mg'));

    const response = await sendItemEdit(owner, recordId, buildDoseEdit(itemId, '125 mg'));

    expect(response.statusCode).toBe(409);
    expect(await listMedications(owner, recordId)).toMatchObject([{ dose: '150 mg' }]);
  });

  it('reports both values and the author of the dose, not of a later edit', async () => {
    const { owner, contributor, recordId, itemId } = await createMedicationFixture();
    await sendItemEdit(contributor, recordId, buildDoseEdit(itemId, '150 mg'));
    await updateItemFixture(owner, recordId, 'medications', itemId, { schedule: '8 AM' });

    const response = await sendItemEdit(owner, recordId, buildDoseEdit(itemId, '125 mg'));

    expect(response.json().details).toMatchObject({
      conflicts: [
        {
          fieldKey: 'dose',
          currentValue: '150 mg',
          editedValue: '125 mg',
          authorName: 'Sofia Alvarez',
        },
      ],
      editedByName: 'Maria Alvarez',
    });
  });

  it('accepts exactly one of two simultaneous edits of one dose', async () => {
    const { owner, contributor, recordId, itemId } = await createMedicationFixture();

    const responses = await Promise.all([
      sendItemEdit(owner, recordId, buildDoseEdit(itemId, '125 mg')),
      sendItemEdit(contributor, recordId, buildDoseEdit(itemId, '150 mg')),
    ]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
  });

  it('reports who deleted an item that is edited afterwards', async () => {
    const { owner, contributor, recordId, itemId } = await createMedicationFixture();
    await sendItemEdit(contributor, recordId, buildDeletion(itemId));

    const response = await sendItemEdit(owner, recordId, buildDoseEdit(itemId, '125 mg'));

    expect(response.json()).toMatchObject({
      code: 'edit_conflict',
      details: { deletion: { authorName: 'Sofia Alvarez' }, currentFields: MEDICATION },
    });
  });

  it('refuses to delete an item with a change that the caller has not seen', async () => {
    const { owner, contributor, recordId, itemId } = await createMedicationFixture();
    await sendItemEdit(contributor, recordId, buildDoseEdit(itemId, '150 mg'));

    const response = await sendItemEdit(owner, recordId, buildDeletion(itemId));

    expect(response.json().details.conflicts).toMatchObject([{ currentValue: '150 mg' }]);
  });

  it('accepts a second deletion of one item', async () => {
    const { owner, contributor, recordId, itemId } = await createMedicationFixture();
    await sendItemEdit(contributor, recordId, buildDeletion(itemId));

    const response = await sendItemEdit(owner, recordId, buildDeletion(itemId));

    expect(response.statusCode).toBe(200);
  });
});

describe('"None known"', () => {
  async function getIsNoneKnown(client, recordId) {
    return (await fetchRecord(client, recordId)).lists.medications.isNoneKnown;
  }

  it('is refused while a current medication exists', async () => {
    const { owner, recordId } = await createMedicationFixture();

    const response = await sendItemEdit(owner, recordId, NONE_KNOWN);

    expect(response.json().code).toBe('list_not_empty');
  });

  it('is accepted when every medication is stopped', async () => {
    const { owner, recordId } = await createMedicationFixture({ ...MEDICATION, isStopped: true });

    await sendItemEdit(owner, recordId, NONE_KNOWN);

    expect(await getIsNoneKnown(owner, recordId)).toBe(true);
  });

  it('is cleared by a new medication', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    await sendItemEdit(owner, recordId, NONE_KNOWN);

    await addItemFixture(owner, recordId, 'medications', MEDICATION);

    expect(await getIsNoneKnown(owner, recordId)).toBe(false);
  });

  it('is cleared when a stopped medication is resumed', async () => {
    const { owner, recordId, itemId } = await createMedicationFixture({
      ...MEDICATION,
      isStopped: true,
    });
    await sendItemEdit(owner, recordId, NONE_KNOWN);

    await updateItemFixture(owner, recordId, 'medications', itemId, { isStopped: false });

    expect(await getIsNoneKnown(owner, recordId)).toBe(false);
  });
});
