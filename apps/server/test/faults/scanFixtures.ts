import { uploadDocumentFixture } from '../documentFixtures';
import { createOwnerFixture } from '../fixtures';
import { waitUntil } from './waitUntil';

/** Waits until no document is pending, and skips the delay before a failed scan is retried. */
export async function waitForScans({ queryRows }) {
  await queryRows(`UPDATE documents SET next_scan_at = created_at WHERE scan_state = 'pending'`);
  await waitUntil(
    async () => (await queryRows(`SELECT FROM documents WHERE scan_state = 'pending'`)).length === 0
  );
}

/** Creates an owner whose record has one clean document. */
export async function createDocumentFixture(deployment) {
  const { owner, recordId } = await createOwnerFixture(deployment);
  const documentId = await uploadDocumentFixture(owner, recordId);
  await waitForScans(deployment);
  return { owner, recordId, documentId };
}
