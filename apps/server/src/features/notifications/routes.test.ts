import { once } from 'node:events';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createMemberFixture, createOwnerFixture, createUserFixture } from '../../../test/fixtures';
import { createNotificationFixture } from '../../../test/notificationFixtures';
import { sessions } from '../auth/tables';
import { members } from '../members/tables';
import { pendingEmails } from './tables';

const server = await createTestServer();
const POLL_OPTIONS = { timeout: 10_000 };

async function openSocket(firstMessage) {
  const socket = await server.app.injectWS('/push', { socket: { remoteAddress: '127.0.0.1' } });
  onTestFinished(() => socket.terminate());
  socket.messages = [];
  socket.on('message', (data) => socket.messages.push(JSON.parse(data)));
  socket.closeCode = once(socket, 'close').then(([code]) => code);
  socket.send(firstMessage);
  return socket;
}

function waitForMessage(socket, message) {
  return expect
    .poll(() => socket.messages, POLL_OPTIONS)
    .toContainEqual(expect.objectContaining(message));
}

/** Waits until everything published so far has been routed, then empties the received messages. */
async function drainMessages(socket, user) {
  const notificationId = await createNotificationFixture(server, user);
  await waitForMessage(socket, { notificationId });
  return socket.messages
    .splice(0)
    .filter((message) => message.notificationId !== notificationId && message.type !== 'heartbeat');
}

async function connectUser(user) {
  const socket = await openSocket(JSON.stringify({ type: 'register', token: user.token }));
  await waitForMessage(socket, { type: 'connected' });
  await drainMessages(socket, user);
  return socket;
}

const publishChange = (recordId) =>
  server.pushService.publish({ type: 'record_changed', recordId });

describe('push socket', () => {
  it.each([
    ['an unknown token', '{"type":"register","token":"unknown"}', 4401],
    ['text that is not JSON', 'hello', 1008],
    ['an unknown message type', '{"type":"subscribe"}', 1008],
  ])('closes after %s', async (_description, message, expectedCode) => {
    const socket = await openSocket(message);

    expect(await socket.closeCode).toBe(expectedCode);
  });

  it('refuses a user with no second factor', async () => {
    const { token } = await createUserFixture(server, { mfaEnrolled: false });

    const socket = await openSocket(JSON.stringify({ type: 'register', token }));

    expect(await socket.closeCode).toBe(4401);
  });

  it('closes a revoked session instead of delivering to it', async () => {
    const user = await createUserFixture(server);
    const socket = await connectUser(user);
    await server.database
      .update(sessions)
      .set({ revokedAt: server.clock.now() })
      .where(eq(sessions.userId, user.id));

    await createNotificationFixture(server, user);

    expect(await socket.closeCode).toBe(4401);
    expect(socket.messages).toEqual([]);
  });

  it('sends a member one message for a burst of changes', async () => {
    const { recordId } = await createOwnerFixture(server);
    const member = await createMemberFixture(server, recordId);
    const socket = await connectUser(member);

    [recordId, recordId, recordId].forEach(publishChange);

    expect(await drainMessages(socket, member)).toEqual([{ type: 'record_changed', recordId }]);
  });

  it('sends a stranger neither a change nor the owner’s notification', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const stranger = await createUserFixture(server);
    const socket = await connectUser(stranger);

    publishChange(recordId);
    await createNotificationFixture(server, owner);

    expect(await drainMessages(socket, stranger)).toEqual([]);
  });

  it('sends a removed member the removal and no later change', async () => {
    const { recordId } = await createOwnerFixture(server);
    const member = await createMemberFixture(server, recordId);
    const socket = await connectUser(member);
    await server.database.delete(members).where(eq(members.id, member.memberId));
    publishChange(recordId);
    const messagesAtRemoval = await drainMessages(socket, member);

    publishChange(recordId);

    expect(messagesAtRemoval).toEqual([{ type: 'record_changed', recordId }]);
    expect(await drainMessages(socket, member)).toEqual([]);
  });

  it('delivers a batch larger than one NOTIFY payload', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const socket = await connectUser(owner);

    [...Array.from({ length: 500 }, () => crypto.randomUUID()), recordId].forEach(publishChange);

    await waitForMessage(socket, { type: 'record_changed', recordId });
  });

  it('cancels the fallback e-mail on acknowledgement', async () => {
    const user = await createUserFixture(server);
    const socket = await connectUser(user);
    const notificationId = await createNotificationFixture(server, user);

    socket.send(JSON.stringify({ type: 'acknowledge', notificationId }));

    const isItsEmail = eq(pendingEmails.notificationId, notificationId);
    await expect
      .poll(() => server.database.$count(pendingEmails, isItsEmail), POLL_OPTIONS)
      .toBe(0);
  });

  it('tells phones to refresh after the LISTEN connection is restored', async () => {
    const socket = await connectUser(await createUserFixture(server));

    await server.database.execute(sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND query = 'LISTEN kinrelay_push'`);

    await waitForMessage(socket, { type: 'connected' });
  });
});

describe('inbox', () => {
  it('lists only the caller’s notifications, newest first', async () => {
    const user = await createUserFixture(server);
    await createNotificationFixture(server, user, { title: 'Older' });
    await createNotificationFixture(server, user, { title: 'Newer' });
    await createNotificationFixture(server, await createUserFixture(server));

    const page = (await user.get('/notifications')).json();

    expect(page.notifications.map(({ title }) => title)).toEqual(['Newer', 'Older']);
  });

  it('continues after 50 notifications from nextCursor', async () => {
    const user = await createUserFixture(server);
    await createNotificationFixture(server, user, { title: 'Oldest' });
    await Promise.all(Array.from({ length: 50 }, () => createNotificationFixture(server, user)));
    const { nextCursor } = (await user.get('/notifications')).json();

    const page = (await user.get(`/notifications?cursor=${nextCursor}`)).json();

    expect(page).toMatchObject({ notifications: [{ title: 'Oldest' }], nextCursor: null });
  });

  it('returns 400 for a cursor that is not a number', async () => {
    const user = await createUserFixture(server);

    const response = await user.get('/notifications?cursor=abc');

    expect(response.statusCode).toBe(400);
  });

  it('leaves a notification that arrived after the loaded page unread', async () => {
    const user = await createUserFixture(server);
    await createNotificationFixture(server, user);
    const [{ sequence }] = (await user.get('/notifications')).json().notifications;
    await createNotificationFixture(server, user);

    await user.post('/notifications/read', { throughSequence: sequence });

    expect((await user.get('/notifications/unread-count')).json()).toEqual({ unreadCount: 1 });
  });
});

describe('link page', () => {
  it('answers the HEAD request of a mail scanner', async () => {
    const response = await server.createClient().sendRequest('HEAD', '/open/check-in');

    expect(response.statusCode).toBe(200);
  });

  it.each([
    ['check-in', 'kinrelay://check-in'],
    ['records/7/parts/dayProgram', 'kinrelay://records/7/parts/dayProgram'],
    ['%22%3Cb%3E', 'kinrelay://home'],
  ])('links /open/%s to %s', async (path, expectedUrl) => {
    const response = await server.createClient().get(`/open/${path}`);

    expect(response.body).toContain(`href="${expectedUrl}"`);
  });
});
