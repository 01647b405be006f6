import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@kinrelay/shared/common/dates';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { FakePushService } from '../../../test/FakePushService';
import { createUserFixture } from '../../../test/fixtures';
import { createNotificationFixture } from '../../../test/notificationFixtures';
import { createLogger } from '../../services/logging/createLogger';
import { sendDueEmails } from './sendDueEmails';
import { notifications } from './tables';

const server = await createTestServer({
  pushService: new FakePushService(),
  logger: createLogger('error'),
});
const { mailbox } = server;
let user;

beforeEach(async () => {
  await server.database.delete(notifications);
  mailbox.messages.length = 0;
  user = await createUserFixture(server);
});

const notifyUser = (overrides) => createNotificationFixture(server, user, overrides);
const listRecipients = () => mailbox.messages.map((message) => message.to);

async function sendEmailsAfter(durationMs) {
  server.clock.offsetMs += durationMs;
  await sendDueEmails(server.dependencies);
}

async function getEmailSettledAt(id) {
  const [row] = await server.database.select().from(notifications).where(eq(notifications.id, id));
  return row.emailSettledAt;
}

describe('routing', () => {
  it('pushes a notification when its transaction commits', async () => {
    const notificationId = await notifyUser();

    expect(server.pushService.events.at(-1)).toEqual({
      type: 'notification',
      userId: user.id,
      notificationId,
    });
  });

  it.each(['handoff', 'security'])(
    'e-mails a %s notice to both addresses at once',
    async (category) => {
      await notifyUser({ category });

      await sendEmailsAfter(0);

      expect(listRecipients().sort()).toEqual([user.email, user.secondEmail].sort());
    }
  );

  it('e-mails an address with no account at once', async () => {
    await notifyUser({ recipient: { email: 'sofia@example.org' } });

    await sendEmailsAfter(0);

    expect(listRecipients()).toEqual(['sofia@example.org']);
  });

  it('keeps no row for an address with no account after sending', async () => {
    await notifyUser({ recipient: { email: 'sofia@example.org' } });

    await sendEmailsAfter(0);

    expect(await server.database.$count(notifications)).toBe(0);
  });

  it.each([
    [29, 0],
    [30, 1],
  ])('after %i unacknowledged seconds has sent %i e-mails', async (seconds, expectedCount) => {
    await notifyUser();

    await sendEmailsAfter(seconds * SECOND_MS);

    expect(mailbox.messages).toHaveLength(expectedCount);
  });

  it.each([
    ['access', 0],
    ['circle', 1],
    ['handoff', 2],
  ])('sends a read %s notice as %i e-mails', async (category, expectedCount) => {
    await notifyUser({ category });
    await user.post('/notifications/read', { throughSequence: Number.MAX_SAFE_INTEGER });

    await sendEmailsAfter(MINUTE_MS);

    expect(mailbox.messages).toHaveLength(expectedCount);
  });

  it('writes the text and the link in both parts of the e-mail', async () => {
    await notifyUser({ category: 'circle', paragraphs: ['From <Maria>'], linkPath: 'check-in' });

    await sendEmailsAfter(0);

    expect(mailbox.messages[0]).toMatchObject({
      subject: 'Sofia viewed Daniel’s record',
      text: expect.stringContaining(
        'From <Maria>\n\nOpen Kinrelay: https://kinrelay.example/open/check-in'
      ),
      html: expect.stringContaining('From &lt;Maria&gt;'),
    });
  });
});

describe('failures', () => {
  it('retries a failed address without repeating the accepted one', async () => {
    await notifyUser({ category: 'handoff' });
    mailbox.refusalCodes.set(user.email, 451);
    await sendEmailsAfter(0);
    mailbox.refusalCodes.clear();

    await sendEmailsAfter(15 * SECOND_MS);

    expect(listRecipients()).toEqual([user.secondEmail, user.email]);
  });

  it('doubles the delay after a second failure', async () => {
    await notifyUser({ category: 'circle' });
    mailbox.refusalCodes.set(user.email, 451);
    await sendEmailsAfter(0);
    await sendEmailsAfter(15 * SECOND_MS);
    mailbox.refusalCodes.clear();

    await sendEmailsAfter(29 * SECOND_MS);

    expect(listRecipients()).toEqual([]);
  });

  it.each([
    [undefined, undefined, true],
    [undefined, 451, true],
    [550, 550, true],
    [550, 451, false],
    [451, 451, false],
  ])(
    'with SMTP refusals %s and %s, settles the notice: %s',
    async (firstCode, secondCode, isSettled) => {
      const id = await notifyUser({ category: 'handoff' });
      mailbox.refusalCodes.set(user.email, firstCode).set(user.secondEmail, secondCode);

      await sendEmailsAfter(MINUTE_MS);

      expect(await getEmailSettledAt(id)).toEqual(isSettled ? server.clock.now() : null);
    }
  );

  it('sends the other notices when one cannot be decrypted', async () => {
    await notifyUser({ category: 'circle' });
    await server.database.update(notifications).set({ content: Buffer.alloc(64) });
    await notifyUser({ recipient: { email: 'sofia@example.org' } });

    await sendEmailsAfter(0);

    expect(listRecipients()).toEqual(['sofia@example.org']);
  });
});

describe('backlog', () => {
  beforeEach(() =>
    Promise.all(Array.from({ length: 30 }, () => notifyUser({ category: 'circle' })))
  );

  it('sends each e-mail once when two workers run', async () => {
    await Promise.all([sendEmailsAfter(0), sendEmailsAfter(0)]);

    expect(mailbox.messages).toHaveLength(30);
  });

  it('sends a hand-off warning first', async () => {
    await notifyUser({ category: 'handoff', title: 'Please check in' });

    await sendEmailsAfter(0);

    expect(mailbox.messages[0].subject).toBe('Please check in');
  });
});

describe('digests', () => {
  const listSubjects = () => mailbox.messages.map((message) => message.subject);

  beforeEach(async () => {
    for (const title of ['First view', 'Second view', 'Third view']) {
      await notifyUser({ title, digestKey: 'sofia' });
    }
    await sendEmailsAfter(MINUTE_MS);
  });

  it('holds further notices until the hour ends', async () => {
    await sendEmailsAfter(58 * MINUTE_MS);

    expect(listSubjects()).toEqual(['First view']);
  });

  it('lists the further notices in one e-mail', async () => {
    await sendEmailsAfter(59 * MINUTE_MS);

    expect(listSubjects()).toEqual(['First view', 'Second view, and 1 more']);
    expect(mailbox.messages[1].text).toMatch(/Second view\nMarch 1, 2027.*\n\nThird view\n/);
  });

  it('sends no digest for notices that were read in the inbox', async () => {
    await user.post('/notifications/read', { throughSequence: Number.MAX_SAFE_INTEGER });

    await sendEmailsAfter(HOUR_MS);

    expect(listSubjects()).toEqual(['First view']);
  });

  it('does not hold a notice with another key', async () => {
    await notifyUser({ title: 'View by Luis', digestKey: 'luis' });

    await sendEmailsAfter(MINUTE_MS);

    expect(listSubjects()).toEqual(['First view', 'View by Luis']);
  });

  it('does not hold the first notice of the next hour', async () => {
    await sendEmailsAfter(HOUR_MS);
    await notifyUser({ title: 'Later view', digestKey: 'sofia' });

    await sendEmailsAfter(MINUTE_MS);

    expect(listSubjects().at(-1)).toBe('Later view');
  });
});
