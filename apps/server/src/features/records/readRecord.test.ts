import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@kinrelay/shared/common/dates';
import { recordSnapshotSchema } from '@kinrelay/shared/records/recordSchemas';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { seedDemoFamily } from '../../../dev/demo/seedDemoFamily';
import { createTestServer } from '../../../test/createTestServer';
import {
  createMemberFixture,
  createOwnerFixture,
  createRecordFixture,
  createUserFixture,
  listAuditActions,
  listNotificationKinds,
  setSubscriptionFixture,
} from '../../../test/fixtures';
import {
  addItemFixture,
  deleteItemFixture,
  updateFormFixture,
  updateItemFixture,
} from '../../../test/recordFixtures';
import { members } from '../members/tables';

const server = await createTestServer();

/** Creates a record with a viewer whose phone has downloaded it. */
async function createViewerFixture(grants = ['safety:read']) {
  const { owner, recordId } = await createOwnerFixture(server);
  const viewer = await createMemberFixture(server, recordId, { grants });
  const { headers } = await viewer.get(`/records/${recordId}`);
  const refreshCopy = () => viewer.get(`/records/${recordId}`, { 'if-none-match': headers.etag });
  return { owner, viewer, recordId, refreshCopy };
}

async function listReadActions(recordId) {
  const actions = await listAuditActions(server, recordId);
  return actions.filter((action) => /viewed|synced/.test(action));
}

describe('GET /records', () => {
  it('lists owned and shared records', async () => {
    const { viewer, recordId } = await createViewerFixture();
    const ownRecordId = await createRecordFixture(viewer);

    const response = await viewer.get('/records');

    expect(new Set(response.json().records)).toEqual(
      new Set([{ id: recordId }, { id: ownRecordId }])
    );
  });

  it.each([
    ['not accepted', { state: 'invited' }],
    ['revoked', { state: 'revoked' }],
    ['past its end date', { endsAt: new Date('2027-02-01') }],
  ])('omits a record whose membership is %s', async (_title, overrides) => {
    const { recordId } = await createOwnerFixture(server);
    const member = await createMemberFixture(server, recordId, overrides);

    const response = await member.get('/records');

    expect(response.json()).toEqual({ records: [] });
  });
});

describe('GET /records/:recordId', () => {
  it('returns exactly the fields that recordSnapshotSchema declares', async () => {
    const { recordId, owner, successor } = await seedDemoFamily(server.app, server.dependencies);
    const requestsUrl = `/records/${recordId}/emergency-requests`;
    await successor.sendRequest({ method: 'POST', url: requestsUrl, data: { reason: 'A fall' } });

    const response = await server.createClient(owner.token).get(`/records/${recordId}`);

    expect(response.json()).toEqual(recordSnapshotSchema.parse(response.json()));
  });

  it('returns 304 with no body for an unchanged record', async () => {
    const { refreshCopy } = await createViewerFixture();

    const response = await refreshCopy();

    expect(response).toMatchObject({ statusCode: 304, body: '' });
  });

  it('returns the new content after an edit', async () => {
    const { owner, recordId, refreshCopy } = await createViewerFixture();
    await updateFormFixture(owner, recordId, 'safety', { choking: true });

    const response = await refreshCopy();

    expect(response.json().forms.safety.fields).toEqual({ choking: true });
  });

  it('returns the new permissions after a lapse', async () => {
    const { owner, refreshCopy } = await createViewerFixture();
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    const response = await refreshCopy();

    expect(response.json().permissions.isPlanLapsed).toBe(true);
  });

  it('audits a download by a member and notifies the owner', async () => {
    const { owner, recordId } = await createViewerFixture();

    expect(await listReadActions(recordId)).toEqual(['record.viewed']);
    expect(await listNotificationKinds(server, owner)).toEqual(['record_read']);
  });

  it('audits neither the owner nor a member who sees only the name', async () => {
    const { owner, recordId } = await createViewerFixture([]);

    await owner.get(`/records/${recordId}`);

    expect(await listReadActions(recordId)).toEqual([]);
  });

  it('audits the refreshes of a copy once an hour', async () => {
    const { owner, recordId, refreshCopy } = await createViewerFixture();
    await updateFormFixture(owner, recordId, 'safety', { choking: true });

    await refreshCopy();
    await server.advanceClock(HOUR_MS);
    await refreshCopy();
    await refreshCopy();

    expect(await listReadActions(recordId)).toEqual(['record.viewed', 'record.synced']);
  });
});

describe('POST /record-views', () => {
  function buildReport(recordId) {
    return { views: [{ id: randomUUID(), recordId, viewedAt: server.clock.now().toISOString() }] };
  }

  it('audits a repeated report once', async () => {
    const { viewer, recordId } = await createViewerFixture();
    await server.advanceClock(HOUR_MS);
    const report = buildReport(recordId);

    await viewer.post('/record-views', report);
    await viewer.post('/record-views', report);

    expect(await listReadActions(recordId)).toEqual(['record.viewed', 'record.viewed']);
  });

  it('counts a download and the view that follows it as one', async () => {
    const { viewer, recordId } = await createViewerFixture();

    await viewer.post('/record-views', buildReport(recordId));

    expect(await listReadActions(recordId)).toEqual(['record.viewed']);
  });

  it('accepts one last report from a revoked member', async () => {
    const { viewer, recordId } = await createViewerFixture();
    await server.advanceClock(HOUR_MS);
    const offlineReport = buildReport(recordId);
    await server.database
      .update(members)
      .set({ state: 'revoked' })
      .where(eq(members.id, viewer.memberId));
    await server.advanceClock(HOUR_MS);

    await viewer.post('/record-views', offlineReport);
    await viewer.post('/record-views', buildReport(recordId));

    expect(await listReadActions(recordId)).toEqual(['record.viewed', 'record.viewed_offline']);
  });

  it('ignores a record that the caller was never sent', async () => {
    const { recordId } = await createOwnerFixture(server);
    const otherUser = await createUserFixture(server);

    const response = await otherUser.post('/record-views', buildReport(recordId));

    expect(response.statusCode).toBe(204);
    expect(await listReadActions(recordId)).toEqual([]);
  });
});

describe('GET /records/:recordId/history', () => {
  it('lists who changed what in one item, newest first', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const contributor = await createMemberFixture(server, recordId, {
      role: 'contributor',
      grants: ['allergies:write'],
    });
    const itemId = await addItemFixture(owner, recordId, 'allergies', {
      substance: 'Peanuts',
      severity: 'mild',
    });
    await addItemFixture(owner, recordId, 'allergies', { substance: 'Latex' });
    await updateItemFixture(contributor, recordId, 'allergies', itemId, { severity: 'severe' });
    await deleteItemFixture(owner, recordId, 'allergies', itemId);

    const response = await owner.get(
      `/records/${recordId}/history?scope=allergies&itemId=${itemId}`
    );

    expect(response.json().versions).toMatchObject([
      {
        action: 'deleted',
        authorName: 'Maria Alvarez',
        baseFields: { substance: 'Peanuts', severity: 'severe' },
      },
      {
        action: 'updated',
        authorName: 'Sofia Alvarez',
        baseFields: { severity: 'mild' },
        fields: { severity: 'severe' },
      },
      { action: 'created', authorName: 'Maria Alvarez', itemTitle: 'Peanuts' },
    ]);
  });

  it('continues after 50 versions at the cursor', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    for (let index = 0; index <= 50; index += 1) {
      await addItemFixture(owner, recordId, 'allergies', { substance: `Substance ${index}` });
    }
    const url = `/records/${recordId}/history?scope=allergies`;
    const { nextCursor } = (await owner.get(url)).json();

    const response = await owner.get(`${url}&cursor=${nextCursor}`);

    expect(response.json()).toMatchObject({
      versions: [{ itemTitle: 'Substance 0' }],
      nextCursor: null,
    });
  });

  it('returns 403 to a member who has only the emergency sheet', async () => {
    const { viewer, recordId } = await createViewerFixture(['emergencySheet']);

    const response = await viewer.get(`/records/${recordId}/history?scope=medications`);

    expect(response.statusCode).toBe(403);
  });

  it('audits a read by a member', async () => {
    const { viewer, recordId } = await createViewerFixture();

    await viewer.get(`/records/${recordId}/history?scope=safety`);

    expect(await listReadActions(recordId)).toEqual(['record.viewed', 'history.viewed']);
  });
});
