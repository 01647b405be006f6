import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import {
  createMemberFixture,
  createOwnerFixture,
  createReleasedSuccessorFixture,
  listAuditActions,
  setSubscriptionFixture,
} from '../../../test/fixtures';
import { runInTransaction } from '../../database/runInTransaction';
import { careRecords } from '../records/tables';
import { insertAuditEvent } from './insertAuditEvent';

const server = await createTestServer();

const READER = {
  userId: '00000000-0000-4000-8000-000000000001',
  displayName: 'Sofia Alvarez',
  ip: '203.0.113.7',
};

async function insertViews(
  recordId,
  { eventCount = 1, at = server.clock.now(), actor = READER } = {}
) {
  await runInTransaction(server.dependencies, async (context) => {
    for (let index = 0; index < eventCount; index += 1) {
      await insertAuditEvent(
        { ...context, now: new Date(at) },
        { recordId, actor, action: 'record.viewed', target: recordId }
      );
    }
  });
}

async function getPage(user, recordId, query = {}) {
  return (await user.get(`/records/${recordId}/audit/events?${new URLSearchParams(query)}`)).json();
}

async function createGuardianFixture(status = 'active') {
  const { owner, recordId } = await createOwnerFixture(server);
  await setSubscriptionFixture(server, owner, { plan: 'guardian', status });
  return { owner, recordId, exportUrl: `/records/${recordId}/audit/export` };
}

describe('reading the log', () => {
  it('lists sentences, newest first', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    await owner.post(`/records/${recordId}/members`, {
      email: 'sofia@example.org',
      role: 'viewer',
    });

    const { events } = await getPage(owner, recordId);

    expect(events.map((event) => event.sentence)).toEqual([
      'Maria Alvarez invited sofia@example.org as a viewer.',
      'Maria Alvarez created the record.',
    ]);
  });

  it('shows the caller’s IP address and no other', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    await insertViews(recordId);

    const { events } = await getPage(owner, recordId);

    expect(events.map((event) => event.ip)).toEqual([null, '127.0.0.1']);
  });

  it.each([{ actorId: READER.userId }, { kind: 'read' }])('filters by %o', async (query) => {
    const { owner, recordId } = await createOwnerFixture(server);
    await insertViews(recordId);

    const { events } = await getPage(owner, recordId, query);

    expect(events.map((event) => event.action)).toEqual(['record.viewed']);
  });

  it('filters by whole days in the given time zone', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    for (const time of ['10T05:59', '10T06:00', '11T05:59', '11T06:00']) {
      await insertViews(recordId, { at: `2027-02-${time}:00Z` });
    }

    const { events } = await getPage(owner, recordId, {
      fromDate: '2027-02-10',
      toDate: '2027-02-10',
      timeZone: 'America/Chicago',
    });

    expect(events.map((event) => event.at)).toEqual([
      '2027-02-11T05:59:00.000Z',
      '2027-02-10T06:00:00.000Z',
    ]);
  });

  it('pages without gaps or repeats while events with the same time arrive', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    await insertViews(recordId, { eventCount: 59 });

    const firstPage = await getPage(owner, recordId);
    await insertViews(recordId);
    const secondPage = await getPage(owner, recordId, { cursor: firstPage.nextCursor });

    const eventIds = [...firstPage.events, ...secondPage.events].map((event) => event.id);
    expect([eventIds.length, new Set(eventIds).size, secondPage.nextCursor]).toEqual([
      60,
      60,
      null,
    ]);
  });

  it.each([
    ['cursor', { cursor: READER.userId }],
    ['fromDate', { fromDate: '2027-02-30' }],
    ['toDate', { fromDate: '2027-02-02', toDate: '2027-02-01' }],
  ])('names an invalid %s', async (field, query) => {
    const { owner, recordId } = await createOwnerFixture(server);

    const body = await getPage(owner, recordId, query);

    expect(body).toMatchObject({ code: 'validation_failed', details: { field } });
  });

  it('lists each person once under their latest name', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    await insertViews(recordId);
    await insertViews(recordId, { actor: { ...READER, displayName: 'Sofia Reyes' } });
    await insertViews(recordId, { actor: null });

    const response = await owner.get(`/records/${recordId}/audit/actors`);

    expect(response.json().map((actor) => actor.name)).toEqual(['Maria Alvarez', 'Sofia Reyes']);
  });

  it('audits a released successor’s read of the log', async () => {
    const { recordId } = await createOwnerFixture(server);
    const successor = await createReleasedSuccessorFixture(server, recordId);

    await getPage(successor, recordId);

    expect(await listAuditActions(server, recordId)).toEqual([
      'record.created',
      'audit_log.viewed',
    ]);
  });

  it.each(['events', 'actors', 'export'])(
    'returns 403 for %s to an unreleased successor',
    async (path) => {
      const { recordId } = await createGuardianFixture();
      const successor = await createMemberFixture(server, recordId, { role: 'successor' });

      const response = await successor.get(`/records/${recordId}/audit/${path}`);

      expect(response.statusCode).toBe(403);
    }
  );
});

describe('exporting the log', () => {
  it('returns 402 on the Family plan', async () => {
    const { owner, recordId } = await createOwnerFixture(server);

    const response = await owner.get(`/records/${recordId}/audit/export`);

    expect([response.statusCode, response.json().code]).toEqual([402, 'guardian_plan_required']);
  });

  it('writes every event and the export itself on a lapsed Guardian plan', async () => {
    const { owner, recordId, exportUrl } = await createGuardianFixture('lapsed');
    await insertViews(recordId);

    const response = await owner.get(exportUrl);

    expect(response.body.split('\r\n')).toEqual([
      '\uFEFF"Time (UTC)","Person","Kind","What happened","Your IP address"',
      `"'2027-03-01T12:00:00.000Z","Maria Alvarez","Views","Maria Alvarez exported the activity log.","'127.0.0.1"`,
      `"'2027-03-01T12:00:00.000Z","Sofia Alvarez","Views","Sofia Alvarez viewed the record.",`,
      `"'2027-03-01T12:00:00.000Z","Maria Alvarez","Changes","Maria Alvarez created the record.","'127.0.0.1"`,
      '',
    ]);
  });

  it.each(['=SUM(A:A)', '@Sofia', '007', 'March 1', 'TRUE'])(
    'marks the name %s as text',
    async (displayName) => {
      const { owner, recordId, exportUrl } = await createGuardianFixture();
      await insertViews(recordId, { actor: { ...READER, displayName } });

      const response = await owner.get(exportUrl);

      expect(response.body).toContain(`,"'${displayName}",`);
    }
  );

  it('streams a log that is longer than one batch', async () => {
    const { owner, recordId, exportUrl } = await createGuardianFixture();
    await insertViews(recordId, { eventCount: 1001 });

    const response = await owner.get(exportUrl);

    expect(response.body.match(/viewed the record/g)).toHaveLength(1001);
  });
});

describe('the audit_events table', () => {
  it.each([
    ['UPDATE', sql`UPDATE audit_events SET target = 'changed'`],
    ['DELETE', sql`DELETE FROM audit_events`],
    ['TRUNCATE', sql`TRUNCATE audit_events`],
  ])('refuses %s', async (operation, statement) => {
    await createOwnerFixture(server);

    await expect(server.database.execute(statement)).rejects.toMatchObject({
      cause: { message: `audit_events is append-only: ${operation} refused` },
    });
  });

  it('deletes events together with their record', async () => {
    const { recordId } = await createOwnerFixture(server);

    await server.database.delete(careRecords).where(eq(careRecords.id, recordId));

    expect(await listAuditActions(server, recordId)).toEqual([]);
  });
});
