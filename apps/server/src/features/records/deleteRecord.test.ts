import { MINUTE_MS } from '@kinrelay/shared/common/dates';
import { expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createMemberFixture, createOwnerFixture } from '../../../test/fixtures';

const server = await createTestServer();

it('deletes a record whose circle is empty', async () => {
  const { owner, recordId } = await createOwnerFixture(server);

  await owner.delete(`/records/${recordId}`);

  expect((await owner.get('/records')).json().records).toEqual([]);
});

it('returns 409 while the record has a successor', async () => {
  const { owner, recordId } = await createOwnerFixture(server);
  await createMemberFixture(server, recordId, { role: 'successor' });

  const response = await owner.delete(`/records/${recordId}`);

  expect(response.json().code).toBe('record_has_members');
});

it('returns 403 for a contributor', async () => {
  const { recordId } = await createOwnerFixture(server);
  const contributor = await createMemberFixture(server, recordId, { role: 'contributor' });

  const response = await contributor.delete(`/records/${recordId}`);

  expect(response.json().code).toBe('access_denied');
});

it('requires a second factor within 5 minutes', async () => {
  const { owner, recordId } = await createOwnerFixture(server);
  await server.advanceClock(6 * MINUTE_MS);

  const response = await owner.delete(`/records/${recordId}`);

  expect(response.json().code).toBe('reverification_required');
});
