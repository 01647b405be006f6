import { expect } from '@playwright/test';
import { createRecordFixture } from '../apps/server/test/fixtures';
import { createAccount } from './support/accounts';
import { test } from './support/test';
import { fillHealthStep, fillIdentityStep } from './support/wizard';

const ADD_BUTTONS_BY_STEP = {
  2: ['Add allergy', 'Add medication', 'Add plan'],
  4: ['Add emergency contact'],
  5: ['Add coverage'],
};

/** Reads the accessibility tree, where a date or time zone field is a button. */
async function listFieldNames(phone) {
  const moreDetailButton = phone.getByRole('button', { name: 'Add more detail' });
  if (await moreDetailButton.isVisible()) {
    await moreDetailButton.click();
  }
  const tree = await phone.locator('#root').ariaSnapshot();
  const fieldPattern =
    /- '?(?:textbox|radiogroup|radio|checkbox|button(?= "(?:.*Choose a |Time zone)))(?: "([^"]*)")?/g;
  return [...tree.matchAll(fieldPattern)].map(([, name]) => name ?? '');
}

test('check 2: the wizard resumes at the same step with entered values kept', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await createAccount(server));
  await phone.pressButton('New record');
  await phone.getByRole('textbox', { name: 'Their full name' }).fill('Daniel Alvarez');
  await phone.pressButton('Create record');
  await fillIdentityStep(phone);
  await phone.pressButton('Continue');
  await fillHealthStep(phone);
  await phone.pressButton('Continue');
  await phone.getByRole('radio', { name: 'Yes, Might they wander' }).click();

  await phone.pressButton('Save and exit');
  await expect(phone.getByRole('button', { name: 'Safety, Started' })).toBeVisible();
  await expect(phone.getVisibleText(/pending sync/i)).toBeHidden();
  await phone.openPath('home');
  await phone.getByRole('button', { name: /^Daniel Alvarez/ }).click();
  await phone.pressButton('Continue setup');

  await expect(phone.getByRole('heading', { name: 'Step 3 of 6', exact: true })).toBeVisible();
  await expect(phone.getByRole('radio', { name: 'Yes, Might they wander' })).toBeChecked();
  await phone.pressButton('Back');
  await expect(phone.getByRole('button', { name: 'Levetiracetam, 750 mg' })).toBeVisible();
  await phone.pressButton('Back');
  await expect(phone.getByRole('textbox', { name: 'Diagnosis' })).toHaveValue(
    'Autism and epilepsy'
  );
});

test('check 11: every wizard field announces its label and the step number', async ({
  server,
  openPhone,
}) => {
  const owner = await createAccount(server);
  const phone = await openPhone(owner, `records/${await createRecordFixture(owner)}/intake`);

  for (const stepNumber of [1, 2, 3, 4, 5, 6]) {
    const namePattern = new RegExp(`^\\w.*, step ${stepNumber} of 6`);
    await expect(phone.getByRole('heading', { name: namePattern })).toBeFocused();
    const fieldNames = await listFieldNames(phone);
    for (const buttonName of ADD_BUTTONS_BY_STEP[stepNumber] ?? []) {
      await phone.getByRole('button', { name: buttonName }).click();
      await expect(phone.getByRole('button', { name: 'Done', exact: true })).toBeVisible();
      fieldNames.push(...(await listFieldNames(phone)));
      await phone.pressButton('Back');
    }

    expect(fieldNames).not.toEqual([]);
    expect(fieldNames.filter((name) => !namePattern.test(name))).toEqual([]);
    if (stepNumber < 6) {
      await phone.pressButton('Continue');
    }
  }
});
