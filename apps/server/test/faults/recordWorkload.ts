import { createHash, randomUUID } from 'node:crypto';
import { EICAR_TEST_STRING } from '../../dev/FakeVirusScanner';
import { uploadDocumentFixture } from '../documentFixtures';
import { addItemFixture, updateItemFixture } from '../recordFixtures';

/** Text that the workload stores, and that no log may hold. */
export const RECORD_TEXT = {
  familyName: 'Alvarez',
  medicationName: 'Lamotrigine',
  doseUnit: 'milligrams',
  documentTitle: 'Neurology report',
  documentContent: 'Focal seizures',
  emergencyReason: 'Mom is in the hospital',
};

export function hashContent(content) {
  return createHash('sha256').update(content).digest('hex');
}

/** Adds a medication and saves each of `doseAmounts` in turn. Returns what was acknowledged. */
export async function editMedication({ owner, recordId }, doseAmounts) {
  const doses = doseAmounts.map((amount) => `${amount} ${RECORD_TEXT.doseUnit}`);
  const fields = { name: RECORD_TEXT.medicationName, kind: 'scheduled', dose: doses[0] };
  const id = await addItemFixture(owner, recordId, 'medications', fields);
  for (const dose of doses.slice(1)) {
    await updateItemFixture(owner, recordId, 'medications', id, { dose });
  }
  return { owner, recordId, id, doses };
}

/** Uploads one file after another. Returns what was acknowledged. */
export async function uploadFiles({ owner, recordId }, files) {
  const uploads = [];
  for (const { sizeBytes, isInfected } of files) {
    const id = randomUUID();
    const content = Buffer.alloc(sizeBytes, `${RECORD_TEXT.documentContent} ${id}\n`);
    if (isInfected) {
      content.write(EICAR_TEST_STRING);
    }
    const title = RECORD_TEXT.documentTitle;
    await uploadDocumentFixture(owner, recordId, { id, content, title, fileName: `${title}.txt` });
    uploads.push({ owner, recordId, id, isInfected, contentHash: hashContent(content) });
  }
  return uploads;
}
