import { expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createUserFixture, setSubscriptionFixture } from '../../../test/fixtures';

const SUPPORT_EMAIL = 'support@kinrelay.example';

const server = await createTestServer();

it.each([
  ['family', 'Support request from Maria Alvarez'],
  ['guardian', '[Priority] Support request from Maria Alvarez'],
])('e-mails a request on the %s plan as "%s"', async (plan, expectedSubject) => {
  const user = await createUserFixture(server);
  await setSubscriptionFixture(server, user, { plan });

  await user.post('/support-requests', { message: 'How do I print?' });

  expect(server.mailbox.getMessages(SUPPORT_EMAIL).at(-1)).toMatchObject({
    subject: expectedSubject,
    replyTo: user.email,
  });
});

it('escapes the message in the HTML part', async () => {
  const user = await createUserFixture(server);

  await user.post('/support-requests', { message: '<b>Help</b>' });

  expect(server.mailbox.getMessages(SUPPORT_EMAIL).at(-1).html).toContain('&lt;b&gt;Help');
});

it('returns 503 when the mail server defers the message', async () => {
  const user = await createUserFixture(server);
  server.mailbox.refusalCodes.set(SUPPORT_EMAIL, 451);

  const response = await user.post('/support-requests', { message: 'Hello' });

  expect(response.statusCode).toBe(503);
});
