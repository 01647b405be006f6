import { expect } from '@playwright/test';
import { createTestImage } from '../../apps/server/test/documentFixtures';

export const MEDICAID_NUMBER = '104 882 731';

/** Opens the date field whose accessible name starts with `name`, and picks `date`. */
export async function pickDate(phone, name, date) {
  await phone.pressButton(`${name}, Choose a date`);
  await phone.getByLabel(/ picker$/).fill(date);
  await phone.pressButton('Use this date');
  await expect(phone.getByLabel(/ picker$/)).toBeHidden();
}

async function fillFields(phone, stepNumber, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await phone
      .getByRole('textbox', { name: `${label}, step ${stepNumber} of 6`, exact: true })
      .fill(text);
  }
}

function chooseOption(phone, name) {
  return phone.getByRole('radio', { name }).click();
}

export async function fillIdentityStep(phone) {
  const fileChooser = phone.waitForEvent('filechooser');
  await phone.pressButton('Choose a photo, step 1 of 6');
  const buffer = await createTestImage().jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: 'Daniel.jpg', mimeType: 'image/jpeg', buffer });
  await pickDate(phone, 'Date of birth, step 1 of 6', '2003-03-01');
  await fillFields(phone, 1, {
    Diagnosis: 'Autism and epilepsy',
    'Short summary': 'Dresses himself. Needs help with medication.',
  });
}

export async function fillHealthStep(phone) {
  await phone.pressButton('Add allergy');
  await fillFields(phone, 2, { 'Allergic to': 'Penicillin', 'What happens': 'Hives' });
  await chooseOption(phone, 'Severe, How serious it is');
  await phone.pressButton('Done');

  await phone.pressButton('Add medication');
  await chooseOption(phone, 'On a schedule, When it is taken');
  await fillFields(phone, 2, {
    'Medication name': 'Levetiracetam',
    Dose: '750 mg',
    Schedule: '8 AM and 8 PM',
  });
  await phone.pressButton('Done');

  await phone.getByRole('checkbox', { name: 'None known, Seizure and rescue plans' }).click();
}

async function fillSafetyStep(phone) {
  await chooseOption(phone, 'Yes, Might they wander or run off?');
  await chooseOption(phone, 'No, Are they at risk of choking?');
  await chooseOption(phone, 'Always in sight, Supervision they need');
}

async function fillContactsStep(phone) {
  const contactByButtonName = {
    'Add emergency contact': { Name: 'Ruth Kowalski', Phone: '(555) 010-4477' },
    'Add primary care provider': { Name: 'Dr. Anita Rao', Phone: '(555) 010-2200' },
    'Add pharmacy': { Name: 'Kedzie Corner Pharmacy', Phone: '(555) 010-3300' },
  };
  for (const [buttonName, contact] of Object.entries(contactByButtonName)) {
    await phone.getByRole('button', { name: buttonName }).click();
    await fillFields(phone, 4, contact);
    await phone.pressButton('Done');
  }
}

async function fillCoverageStep(phone) {
  await phone.pressButton('Add coverage');
  await chooseOption(phone, 'Medicaid, Kind of coverage');
  await fillFields(phone, 5, { 'Member number': MEDICAID_NUMBER });
  await phone.pressButton('Done');
}

/** Starts on step 1 and ends on step 6. The photo counts once the server's jobs have scanned it. */
export async function fillWizardEssentials(phone) {
  for (const fillStep of [
    fillIdentityStep,
    fillHealthStep,
    fillSafetyStep,
    fillContactsStep,
    fillCoverageStep,
  ]) {
    await fillStep(phone);
    await phone.pressButton('Continue');
  }
  await expect(phone.getByRole('heading', { name: 'Step 6 of 6', exact: true })).toBeVisible();
}
