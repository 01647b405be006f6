import { expect } from '@playwright/test';

/** Starts on wizard step 6, or on the "Invite someone" screen with a role chosen. */
export async function sendInvitation(phone, email, { canOpenEmergencySheet = false } = {}) {
  const answerName = new RegExp(`^${canOpenEmergencySheet ? 'Yes' : 'No'}, May they open`);
  const emailInput = phone.getByRole('textbox', { name: 'Their e-mail address' });
  await emailInput.fill(email);
  await phone.getByRole('radio', { name: answerName }).click();
  await phone.pressButton('Send invitation');
  await expect(emailInput).toBeHidden();
}

/** Starts on the Circle screen. `roleLabel` and `scopeLabels` are the texts on the screen. */
export async function inviteMember(phone, email, { roleLabel, scopeLabels = [], ...options }) {
  await phone.pressButton('Invite someone');
  await phone.getByRole('radio', { name: `${roleLabel}, Role` }).click();
  await phone.getByRole('button', { name: 'Parts to share' }).click();
  for (const name of scopeLabels) {
    await phone.getByRole('checkbox', { name, exact: true }).click();
  }
  await phone.pressButton('Done');
  await sendInvitation(phone, email, options);
}

/** Starts on Home. */
export async function acceptInvitation(phone) {
  await phone.pressButton('Accept invitation');
  await expect(phone.getByRole('button', { name: 'Accept invitation' })).toBeHidden();
}

/** Waits until the owner's open phone has wrapped the record key for a member. */
export async function waitForKeyDelivery(owner, recordId) {
  const listMembers = async () => (await owner.get(`/records/${recordId}`)).json().members;
  await expect.poll(listMembers).toContainEqual(expect.objectContaining({ hasRecordKey: true }));
}
