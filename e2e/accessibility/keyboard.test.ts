import { expect } from '@playwright/test';
import { createRecordFixture } from '../../apps/server/test/fixtures';
import { createAccount } from '../support/accounts';
import { test } from '../support/test';

async function pressTabUntilFocused(phone, control) {
  await control.waitFor();
  await expect
    .poll(
      async () => {
        await phone.keyboard.press('Tab');
        return control.evaluate((element) => element === document.activeElement);
      },
      { intervals: [0] }
    )
    .toBe(true);
}

async function activateControl(phone, role, name) {
  await pressTabUntilFocused(phone, phone.getByRole(role, { name }));
  await phone.keyboard.press('Space');
}

test('a dialog keeps the keyboard focus and returns it, visibly, to its opener', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await createAccount(server));
  await phone.getByRole('heading', { name: 'Create your first care record' }).waitFor();
  await activateControl(phone, 'button', 'New record');
  await expect(phone.getByRole('dialog').getByRole('textbox')).toBeFocused();

  for (const expectedName of ['Create record', 'Close', 'Their full name', 'Create record']) {
    await phone.keyboard.press('Tab');
    await expect(phone.locator(':focus')).toHaveAccessibleName(expectedName);
  }
  await phone.keyboard.press('Escape');

  await expect(phone.getByRole('button', { name: 'New record' })).toBeFocused();
  await expect(phone.locator(':focus')).toHaveCSS('outline-style', 'auto');
});

test('the wizard works with a keyboard alone', async ({ server, openPhone }) => {
  const owner = await createAccount(server);
  await createRecordFixture(owner);
  const phone = await openPhone(owner);

  await activateControl(phone, 'button', /^Daniel Alvarez/);
  await activateControl(phone, 'button', 'Continue setup');
  await pressTabUntilFocused(phone, phone.getByRole('textbox', { name: 'Diagnosis' }));
  await phone.keyboard.type('Autism');
  await activateControl(phone, 'button', 'Continue');
  await activateControl(phone, 'checkbox', 'None known, Allergies');
  await activateControl(phone, 'button', 'Continue');
  await activateControl(phone, 'radio', 'Yes, Might they wander');
  await activateControl(phone, 'button', 'Save and exit');

  for (const name of ['About them, Started', 'Allergies, Complete', 'Safety, Started']) {
    await expect(phone.getByRole('button', { name })).toBeVisible();
  }
});

test('a page with no controls in its scroll view scrolls with the keyboard', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.setViewportSize({ width: 320, height: 480 });
  const lastRow = phone.getByText('Private to your circle');
  await lastRow.waitFor();
  await expect(lastRow).not.toBeInViewport();

  await phone.keyboard.press('Tab');
  await phone.keyboard.press('End');

  await expect(lastRow).toBeInViewport();
});
