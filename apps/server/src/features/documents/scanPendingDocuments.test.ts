import { expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { uploadPhotoFixture } from '../../../test/documentFixtures';
import { createOwnerFixture } from '../../../test/fixtures';

const server = await createTestServer();

it('serves the thumbnail of a photo after its scan', async () => {
  const { owner, recordId } = await createOwnerFixture(server);
  const photoId = await uploadPhotoFixture(owner, recordId);

  await server.runJobs();

  const response = await owner.get(`/documents/${photoId}/thumbnail`);
  expect(response.headers['content-type']).toBe('image/jpeg');
});
