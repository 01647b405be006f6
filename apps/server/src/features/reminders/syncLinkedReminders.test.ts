import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { uploadDocumentFixture } from '../../../test/documentFixtures';
import {
  createMemberFixture,
  createOwnerFixture,
  createReleasedSuccessorFixture,
  setSubscriptionFixture,
} from '../../../test/fixtures';
import {
  addItemFixture,
  deleteItemFixture,
  fetchRecord,
  updateFormFixture,
  updateItemFixture,
} from '../../../test/recordFixtures';
import {
  addReminderFixture,
  fetchReminders,
  sendReminderEdit,
} from '../../../test/reminderFixtures';
import { syncItemReminders } from './syncLinkedReminders';

const server = await createTestServer();
let owner, recordId;

beforeEach(async () => {
  ({ owner, recordId } = await createOwnerFixture(server));
});

/** Sends `edit` for the open occurrence of the soonest reminder. */
async function editFirstReminder(edit, client = owner) {
  const [{ id, dueOn }] = await fetchReminders(owner, recordId);
  return sendReminderEdit(client, recordId, { reminderId: id, dueOn, ...edit });
}

describe('a medication’s refill date', () => {
  const MEDICATION = { name: 'Levetiracetam', kind: 'scheduled', refillDue: '2027-01-31' };
  let itemId;

  beforeEach(async () => {
    itemId = await addItemFixture(owner, recordId, 'medications', MEDICATION);
  });

  const updateMedication = (fields) =>
    updateItemFixture(owner, recordId, 'medications', itemId, fields);
  const fetchRefillDue = async () =>
    (await fetchRecord(owner, recordId)).lists.medications.items[0].fields.refillDue;

  it('creates one monthly reminder linked to the medication', async () => {
    expect(await fetchReminders(owner, recordId)).toMatchObject([
      { title: 'Levetiracetam: Refill due', type: 'refill', repeat: 'monthly', linkedId: itemId },
    ]);
  });

  it('moves the reminder and keeps its chosen repeat', async () => {
    await editFirstReminder({
      type: 'updateReminder',
      fields: { repeat: 'days', repeatDays: 28 },
      baseFields: { repeat: 'monthly', repeatDays: null },
    });

    await updateMedication({ refillDue: '2027-04-02' });

    expect(await fetchReminders(owner, recordId)).toMatchObject([
      { dueOn: '2027-04-02', repeatDays: 28 },
    ]);
  });

  it('moves from its anchor with each completion', async () => {
    const dates = [];

    for (let count = 0; count < 3; count += 1) {
      await editFirstReminder({ type: 'completeReminder' });
      dates.push(await fetchRefillDue());
    }

    expect(dates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
  });

  it('moves when a released successor completes it on a lapsed plan', async () => {
    const successor = await createReleasedSuccessorFixture(server, recordId);
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    await editFirstReminder({ type: 'completeReminder' }, successor);

    expect(await fetchRefillDue()).toBe('2027-02-28');
  });

  it('moves back when the completion is undone', async () => {
    await editFirstReminder({ type: 'completeReminder' });

    await editFirstReminder({ type: 'reopenReminder', dueOn: '2027-01-31' });

    expect(await fetchRefillDue()).toBe('2027-01-31');
  });

  it.each([{ refillDue: null }, { isStopped: true }])(
    'has no reminder after %o',
    async (fields) => {
      await updateMedication(fields);

      expect(await fetchReminders(owner, recordId)).toEqual([]);
    }
  );

  it('has no reminder after the medication is deleted', async () => {
    await deleteItemFixture(owner, recordId, 'medications', itemId);

    expect(await fetchReminders(owner, recordId)).toEqual([]);
  });

  it('ends a hand-made refill reminder when the medication is stopped', async () => {
    await addReminderFixture(owner, recordId, {
      repeat: 'monthly',
      scope: 'medications',
      linkedId: itemId,
    });

    await updateMedication({ isStopped: true });

    expect(await fetchReminders(owner, recordId)).toMatchObject([{ done: true }]);
  });

  it('refuses to delete the derived reminder', async () => {
    const response = await editFirstReminder({ type: 'deleteReminder' });

    expect(response.json().code).toBe('reminder_is_derived');
  });

  it('runs no query when only the dose changes', async () => {
    const fields = { ...MEDICATION, dose: '750 mg' };
    const change = { recordId, scope: 'medications', itemId, previousFields: MEDICATION, fields };

    await expect(syncItemReminders({ database: null }, change)).resolves.toBeUndefined();
  });
});

describe('dates in the rows of a section', () => {
  beforeEach(() =>
    updateFormFixture(owner, recordId, 'trust', {
      trusts: [
        { id: randomUUID(), legalName: 'Alvarez Trust', taxFilingDueOn: '2027-04-15' },
        { id: randomUUID(), taxFilingDueOn: '2027-09-30' },
      ],
    })
  );

  it('creates one reminder per row', async () => {
    expect(await fetchReminders(owner, recordId)).toMatchObject([
      { title: 'Alvarez Trust: Tax return due' },
      { title: 'Special Needs Trust: Tax return due' },
    ]);
  });

  it('moves only the completed row’s date', async () => {
    await editFirstReminder({ type: 'completeReminder' });

    const { trusts } = (await fetchRecord(owner, recordId)).forms.trust.fields;
    expect(trusts.map((row) => row.taxFilingDueOn)).toEqual(['2028-04-15', '2027-09-30']);
  });

  it('keeps no reminder while the section does not apply', async () => {
    await updateFormFixture(owner, recordId, 'trust', { isNotApplicable: true });

    expect(await fetchReminders(owner, recordId)).toEqual([]);
  });

  it('keeps the date and time of day when the record’s time zone changes', async () => {
    await updateFormFixture(owner, recordId, 'identity', { timeZone: 'Europe/Berlin' });

    expect((await fetchReminders(owner, recordId))[0].dueAt).toBe('2027-04-15T07:00:00.000Z');
  });
});

describe('a document’s expiry', () => {
  let documentId;

  beforeEach(async () => {
    documentId = await uploadDocumentFixture(owner, recordId, {
      title: 'State ID',
      category: 'id',
      sectionKey: 'identity',
      expiresOn: '2027-06-01',
    });
  });

  it('creates one reminder linked to the document', async () => {
    expect(await fetchReminders(owner, recordId)).toMatchObject([
      { title: 'State ID expires', dueOn: '2027-06-01', linkedId: documentId },
    ]);
  });

  it('moves to the date given at completion', async () => {
    await editFirstReminder({ type: 'completeReminder', nextDueOn: '2032-06-01' });

    expect((await fetchRecord(owner, recordId)).documents[0].expiresOn).toBe('2032-06-01');
  });

  it.each([
    [false, 0],
    [true, 1],
  ])(
    'with canReadSensitive %s shows a viewer %i reminders',
    async (canReadSensitive, expectedCount) => {
      const viewer = await createMemberFixture(server, recordId, {
        grants: ['identity:read'],
        canReadSensitive,
      });

      expect(await fetchReminders(viewer, recordId)).toHaveLength(expectedCount);
    }
  );

  it('has no reminder after the expiry is cleared', async () => {
    await owner.patch(`/documents/${documentId}`, {
      fields: { expiresOn: null },
      baseFields: { expiresOn: '2027-06-01' },
    });

    expect(await fetchReminders(owner, recordId)).toEqual([]);
  });

  it('has no reminder after the document is deleted', async () => {
    await owner.delete(`/documents/${documentId}`);

    expect(await fetchReminders(owner, recordId)).toEqual([]);
  });
});
