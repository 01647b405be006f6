import { expect } from '@playwright/test';
import { EICAR_TEST_STRING } from '../apps/server/dev/FakeVirusScanner';
import { storedFiles } from '../apps/server/src/features/documents/tables';
import {
  createTestImage,
  listVisibleDocuments,
  PDF_CONTENT,
  uploadDocumentFixture,
} from '../apps/server/test/documentFixtures';
import { createOwnerFixture, createReleasedSuccessorFixture } from '../apps/server/test/fixtures';
import { chooseFiles } from './support/chooseFiles';
import { test } from './support/test';

async function addMedicalDocument(phone, fileName, content) {
  await phone.pressButton('Add documents');
  await chooseFiles(phone, /^Files/, { [fileName]: content });
  await phone.getByRole('radio', { name: 'Medical' }).click();
  await phone.pressButton('Add to vault');
}

test('check 8: an infected file is rejected and removed, and the uploader sees a reason', async ({
  server,
  openPhone,
}) => {
  const { owner, recordId } = await createOwnerFixture(server);
  const phone = await openPhone(owner, `records/${recordId}/vault`);

  await addMedicalDocument(phone, 'eicar.txt', EICAR_TEST_STRING);

  await expect(phone.getVisibleText('The virus check found something harmful')).toBeVisible();
  await expect.poll(() => server.database.$count(storedFiles)).toBe(0);
});

test('an upload waits offline, survives a restart and arrives once', async ({
  server,
  openPhone,
}) => {
  const { owner, recordId } = await createOwnerFixture(server);
  const phone = await openPhone(owner, `records/${recordId}/vault`);
  await expect(phone.getVisibleText('No documents yet')).toBeVisible();
  await phone.setAirplaneMode(true);
  await addMedicalDocument(phone, 'Evaluación 계획.pdf', PDF_CONTENT);
  await expect(phone.getVisibleText('Waiting for a connection')).toBeVisible();

  await phone.openPath(`records/${recordId}/vault`);
  await expect(phone.getVisibleText('Waiting for a connection')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(phone.getByRole('button', { name: 'Evaluación 계획, PDF' })).toBeVisible();
  expect(await listVisibleDocuments(owner, recordId)).toHaveLength(1);
});

test('a released successor opens a kept document offline after a restart', async ({
  server,
  openPhone,
}) => {
  const { owner, recordId } = await createOwnerFixture(server);
  const content = await createTestImage().jpeg().toBuffer();
  await uploadDocumentFixture(owner, recordId, {
    content,
    title: 'Medicaid card',
    category: 'insurance',
  });
  const successor = await createReleasedSuccessorFixture(server, recordId);
  const phone = await openPhone(successor, `records/${recordId}/vault`);
  await phone.getByRole('checkbox', { name: 'Keep all on this phone' }).click();
  await expect(phone.getVisibleText('1 of 1 ready to open with no signal.')).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.openPath(`records/${recordId}/vault`);
  await phone.getByRole('button', { name: 'Medicaid card' }).click();

  await expect(phone.getByRole('img', { name: 'Medicaid card' }).first()).toBeVisible();
});
