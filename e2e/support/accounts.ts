import { expect } from '@playwright/test';
import { generateEmail } from '../../apps/server/test/authFixtures';

export { createAccountFixture as createAccount } from '../../apps/server/test/authFixtures';

/** Presses `buttonName`, which e-mails a code to `address`, and submits that code. */
export async function submitEmailedCode(phone, server, buttonName, address) {
  const listCodeMessages = async () =>
    (await server.listMessages(address)).filter((message) => message.code);
  const previousIds = (await listCodeMessages()).map((message) => message.id);
  const findNewMessage = async () =>
    (await listCodeMessages()).find((message) => !previousIds.includes(message.id));

  await phone.getByRole('button', { name: buttonName }).click();
  await expect.poll(findNewMessage).toBeDefined();
  await phone.getByRole('textbox', { name: '6-digit code' }).fill((await findNewMessage()).code);
}

/** Starts on the Welcome screen. */
export async function submitFirstCode(phone, server, email) {
  await phone.pressButton('Get started');
  await phone.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await submitEmailedCode(phone, server, 'Send code', email);
}

/** Reads the recovery key from the screen, confirms it and returns it. */
export async function confirmRecoveryKey(phone) {
  const recoveryKey = await phone.getByText(/^(\w{4}[-\s]){7}\w{4}$/).innerText();
  await phone.pressButton('I have saved it');
  await phone.getByRole('textbox', { name: 'Last 4 characters' }).fill(recoveryKey.slice(-4));
  await phone.pressButton('Finish');
  return recoveryKey;
}

/** Signs up from the Welcome screen with a second mailbox. The result works with `signIn`. */
export async function signUp(phone, server, overrides = {}) {
  const account = {
    email: 'maria@example.org',
    secondEmail: generateEmail(),
    displayName: 'Maria Alvarez',
    ...overrides,
  };
  await submitFirstCode(phone, server, account.email);
  await phone.getByRole('textbox', { name: 'Your name' }).fill(account.displayName);
  await phone.pressButton('Continue');
  await phone.pressButton('Use a second e-mail address');
  await phone.getByRole('textbox', { name: 'Second e-mail address' }).fill(account.secondEmail);
  await submitEmailedCode(phone, server, 'Send code', account.secondEmail);
  const recoveryKey = await confirmRecoveryKey(phone);
  await expect(phone.getByRole('textbox', { name: 'Last 4 characters' })).toBeHidden();
  return { ...account, recoveryKey };
}

/** Signs in from the Welcome screen with the recovery key, which also restores the private key. */
export async function signIn(phone, server, { email, recoveryKey }) {
  await submitFirstCode(phone, server, email);
  await phone.getByRole('button', { name: 'Use my recovery key' }).click();
  await phone.getByRole('textbox', { name: 'Recovery key' }).fill(recoveryKey);
  await phone.pressButton('Continue');
  await expect(phone.getByRole('textbox', { name: 'Recovery key' })).toBeHidden();
}
