import { DAY_MS } from '@kinrelay/shared/common/dates';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { listVisibleDocuments, uploadPhotoFixture } from '../../../test/documentFixtures';
import { createMedicationRecordFixture, fetchPdfText } from '../../../test/exportFixtures';
import {
  createMemberFixture,
  createOwnerFixture,
  listAuditActions,
  listNotificationKinds,
  setSubscriptionFixture,
} from '../../../test/fixtures';
import { fetchRecord, updateItemFixture } from '../../../test/recordFixtures';
import { runInTransaction } from '../../database/runInTransaction';
import { enqueueLetterArchive } from './enqueueLetterArchive';
import { promptReprints } from './promptReprints';
import { promptReviews } from './promptReviews';
import { storeLetterArchives } from './storeLetterArchives';

const server = await createTestServer();

async function countNotifications(user, kind) {
  return (await listNotificationKinds(server, user)).filter((other) => other === kind).length;
}

function updateMedication({ owner, recordId, medicationId }, fields) {
  return updateItemFixture(owner, recordId, 'medications', medicationId, fields);
}

function runOnTwoWorkers(runJob) {
  return Promise.all([runJob(server.dependencies), runJob(server.dependencies)]);
}

describe.each([
  ['emergency-sheet', 'emergency_sheet.downloaded'],
  ['letter', 'letter.downloaded'],
])('GET /records/:recordId/%s/pdf', (documentPath, auditAction) => {
  it('returns a PDF on a lapsed plan', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    const response = await owner.get(`/records/${recordId}/${documentPath}/pdf`);

    expect(response.headers['content-type']).toBe('application/pdf');
  });

  it('returns 403 to a successor with no grant before release', async () => {
    const { recordId } = await createOwnerFixture(server);
    const successor = await createMemberFixture(server, recordId, { role: 'successor' });

    const response = await successor.get(`/records/${recordId}/${documentPath}/pdf`);

    expect(response.statusCode).toBe(403);
  });

  it('omits what the reader is not granted', async () => {
    const { recordId } = await createMedicationRecordFixture(server);
    const viewer = await createMemberFixture(server, recordId, { grants: ['allergies:read'] });

    const text = await fetchPdfText(viewer, `/records/${recordId}/${documentPath}/pdf`);

    expect(text).toContain('Not shared with you');
    expect(text).not.toContain('Levetiracetam');
  });

  it('audits the download of a member and notifies the owner', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const viewer = await createMemberFixture(server, recordId, { grants: ['allergies:read'] });

    await viewer.get(`/records/${recordId}/${documentPath}/pdf`);

    expect(await listAuditActions(server, recordId)).toEqual(['record.created', auditAction]);
    expect(await countNotifications(owner, 'record_read')).toBe(1);
  });
});

it('prints the photo for a successor with the emergencySheet grant', async () => {
  const { owner, recordId } = await createOwnerFixture(server);
  await uploadPhotoFixture(owner, recordId);
  await server.runJobs();
  const successor = await createMemberFixture(server, recordId, {
    role: 'successor',
    grants: ['emergencySheet'],
  });

  const response = await successor.get(`/records/${recordId}/emergency-sheet/pdf`);

  expect(response.body).toContain('/Subtype /Image');
});

describe('reprint prompt', () => {
  async function createPrintedRecord() {
    const fixture = await createMedicationRecordFixture(server);
    const sheetPath = `/records/${fixture.recordId}/emergency-sheet`;
    await fixture.owner.get(`${sheetPath}/pdf`);
    return { ...fixture, sheetPath };
  }

  it('notifies the owner once after several changes to a printed sheet', async () => {
    const fixture = await createPrintedRecord();

    for (const dose of ['750 mg', '1,000 mg']) {
      await updateMedication(fixture, { dose });
      await runOnTwoWorkers(promptReprints);
    }

    expect(await countNotifications(fixture.owner, 'emergency_sheet_outdated')).toBe(1);
  });

  it('ignores a change that the sheet does not show', async () => {
    const fixture = await createPrintedRecord();
    await updateMedication(fixture, { refillDue: '2027-04-01' });

    await promptReprints(server.dependencies);

    expect(await countNotifications(fixture.owner, 'emergency_sheet_outdated')).toBe(0);
  });

  it('does not notify an owner who has already printed the new sheet', async () => {
    const fixture = await createPrintedRecord();
    await updateMedication(fixture, { dose: '750 mg' });
    await fixture.owner.get(`${fixture.sheetPath}/pdf`);

    await promptReprints(server.dependencies);

    expect(await countNotifications(fixture.owner, 'emergency_sheet_outdated')).toBe(0);
  });

  it('still notifies the owner after a member prints the new sheet', async () => {
    const fixture = await createPrintedRecord();
    const viewer = await createMemberFixture(server, fixture.recordId, {
      grants: ['emergencySheet'],
    });
    await updateMedication(fixture, { dose: '750 mg' });
    await viewer.get(`${fixture.sheetPath}/pdf`);

    await promptReprints(server.dependencies);

    expect(await countNotifications(fixture.owner, 'emergency_sheet_outdated')).toBe(1);
  });

  it('returns the time of the last print', async () => {
    const { owner, sheetPath } = await createPrintedRecord();

    const response = await owner.get(`${sheetPath}/last-print`);

    expect(response.json().lastPrint.printedAt).toBe(server.clock.now().toISOString());
  });

  it('returns no last print after a dismissal', async () => {
    const { owner, sheetPath } = await createPrintedRecord();
    await owner.delete(`${sheetPath}/last-print`);

    const response = await owner.get(`${sheetPath}/last-print`);

    expect(response.json()).toEqual({ lastPrint: null });
  });
});

describe('letter archive', () => {
  async function createArchivedRecord() {
    const fixture = await createMedicationRecordFixture(server);
    await runInTransaction(server.dependencies, (context) =>
      enqueueLetterArchive(context, fixture.recordId)
    );
    return fixture;
  }

  it('stores the letter as it stood when it was enqueued', async () => {
    const fixture = await createArchivedRecord();
    await updateMedication(fixture, { dose: '750 mg' });

    await storeLetterArchives(server.dependencies);

    const [document] = await listVisibleDocuments(fixture.owner, fixture.recordId);
    const text = await fetchPdfText(fixture.owner, `/documents/${document.id}/file`);
    expect(text).toContain('Levetiracetam 500 mg');
  });

  it('stores one document when two workers run', async () => {
    const { owner, recordId } = await createArchivedRecord();

    await runOnTwoWorkers(storeLetterArchives);

    expect(await listVisibleDocuments(owner, recordId)).toHaveLength(1);
  });
});

describe('review', () => {
  it('sets reviewedAt', async () => {
    const { owner, recordId } = await createOwnerFixture(server);

    await owner.post(`/records/${recordId}/review`, {});

    expect((await fetchRecord(owner, recordId)).reviewedAt).toBe(server.clock.now().toISOString());
  });

  it('returns 403 to a contributor', async () => {
    const { recordId } = await createOwnerFixture(server);
    const contributor = await createMemberFixture(server, recordId, { role: 'contributor' });

    const response = await contributor.post(`/records/${recordId}/review`, {});

    expect(response.statusCode).toBe(403);
  });

  it('prompts the owner once every 180 days', async () => {
    const { owner } = await createOwnerFixture(server);
    const promptCounts = [];

    for (const dayCount of [179, 1, 179, 1]) {
      await server.advanceClock(dayCount * DAY_MS);
      await runOnTwoWorkers(promptReviews);
      promptCounts.push(await countNotifications(owner, 'review_due'));
    }

    expect(promptCounts).toEqual([0, 1, 1, 2]);
  });

  it('counts the 180 days from the last review', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    await server.advanceClock(10 * DAY_MS);
    await owner.post(`/records/${recordId}/review`, {});
    await server.advanceClock(179 * DAY_MS);

    await promptReviews(server.dependencies);

    expect(await countNotifications(owner, 'review_due')).toBe(0);
  });
});
