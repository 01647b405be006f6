import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@kinrelay/shared/common/dates';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../src/database/runInTransaction';
import { auditEvents } from '../src/features/audit/tables';
import { createSession } from '../src/features/auth/createSession';
import { users } from '../src/features/auth/tables';
import { subscriptions } from '../src/features/billing/tables';
import { createSuccessorRules } from '../src/features/handoff/successorRules';
import { handoffRules } from '../src/features/handoff/tables';
import { members } from '../src/features/members/tables';
import { notifications } from '../src/features/notifications/tables';
import { markRecordChanged } from '../src/features/records/markRecordChanged';

/** Returns an API client for a new session of `user` that has just passed its second factor. */
export async function createSessionFixture(server, user) {
  const token = await runInTransaction(server.dependencies, (context) =>
    createSession(context, {
      userId: user.id,
      deviceName: 'iPhone',
      hasPassedSecondFactor: user.mfaEnrolled,
    })
  );
  return { ...user, token, ...server.createClient(token) };
}

/** Returns an enrolled user's row, merged with an API client. */
export async function createUserFixture(server, overrides = {}) {
  const localPart = randomUUID();
  const [user] = await server.database
    .insert(users)
    .values({
      email: `${localPart}@example.org`,
      secondEmail: `${localPart}@example.net`,
      displayName: 'Maria Alvarez',
      mfaEnrolled: true,
      createdAt: server.clock.now(),
      ...overrides,
    })
    .returning();
  return createSessionFixture(server, user);
}

export async function createRecordFixture(owner, name = 'Daniel Alvarez') {
  const id = randomUUID();
  await owner.post('/records', { id, name, timeZone: 'America/Chicago' });
  return id;
}

/** Creates an owner on the Family trial with one empty record. */
export async function createOwnerFixture(server) {
  const owner = await createUserFixture(server);
  return { owner, recordId: await createRecordFixture(owner) };
}

/** Creates a user who is an active member. `overrides` are columns of `members`. */
export async function createMemberFixture(server, recordId, overrides = {}) {
  const user = await createUserFixture(server, { displayName: 'Sofia Alvarez' });
  const memberId = randomUUID();
  await runInTransaction(server.dependencies, async (context) => {
    await markRecordChanged(context, recordId);
    await context.database.insert(members).values({
      id: memberId,
      recordId,
      userId: user.id,
      email: user.email,
      role: 'viewer',
      state: 'active',
      invitedAt: context.now,
      confirmedAt: context.now,
      ...overrides,
    });
    if (overrides.role === 'successor') {
      await createSuccessorRules(context, memberId);
    }
  });
  return { ...user, memberId };
}

export async function createReleasedSuccessorFixture(server, recordId) {
  const successor = await createMemberFixture(server, recordId, { role: 'successor' });
  await server.database
    .update(handoffRules)
    .set({ state: 'released' })
    .where(eq(handoffRules.memberId, successor.memberId));
  return successor;
}

/** Gives `owner` a ten-year Family plan, or what `overrides` says, such as `status: 'lapsed'`. */
export async function setSubscriptionFixture(server, owner, overrides = {}) {
  const values = {
    plan: 'family',
    status: 'active',
    trialEndsAt: new Date(0),
    expiresAt: addMilliseconds(server.clock.now(), 3650 * DAY_MS),
    ...overrides,
  };
  await server.database
    .insert(subscriptions)
    .values({ ownerId: owner.id, ...values })
    .onConflictDoUpdate({ target: subscriptions.ownerId, set: values });
}

export async function listAuditActions(server, recordId) {
  const events = await server.database
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.recordId, recordId))
    .orderBy(auditEvents.sequence);
  return events.map((event) => event.action);
}

export async function listNotificationKinds(server, user) {
  const rows = await server.database
    .select()
    .from(notifications)
    .where(eq(notifications.userId, user.id))
    .orderBy(notifications.createdAt, notifications.kind);
  return rows.map((row) => row.kind);
}
