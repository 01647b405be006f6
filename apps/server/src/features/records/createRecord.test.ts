import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@kinrelay/shared/common/dates';
import { expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createOwnerFixture, createUserFixture } from '../../../test/fixtures';

const server = await createTestServer();

function postRecord(user, overrides = {}) {
  return user.post('/records', { id: randomUUID(), name: 'Daniel', timeZone: 'UTC', ...overrides });
}

it('returns the new record to its owner', async () => {
  const { owner, recordId } = await createOwnerFixture(server);

  const response = await owner.get(`/records/${recordId}`);

  expect(response.json()).toMatchObject({ name: 'Daniel Alvarez', badge: false });
});

it('returns 400 with the field name when the name is blank', async () => {
  const user = await createUserFixture(server);

  const response = await postRecord(user, { name: '  ' });

  expect(response.statusCode).toBe(400);
  expect(response.json().details).toEqual({ field: 'name', reason: 'Enter their name.' });
});

it('creates 5 of 8 concurrent records on the Family plan', async () => {
  const user = await createUserFixture(server);

  const responses = await Promise.all(Array.from({ length: 8 }, () => postRecord(user)));

  const statusCodes = responses.map((response) => response.statusCode).sort();
  expect(statusCodes).toEqual([201, 201, 201, 201, 201, 402, 402, 402]);
});

it('accepts a repeated request with the same id', async () => {
  const { owner, recordId } = await createOwnerFixture(server);

  const response = await postRecord(owner, { id: recordId });

  expect(response.statusCode).toBe(201);
});

it('returns 402 once the 30-day trial has ended', async () => {
  const { owner } = await createOwnerFixture(server);
  await server.advanceClock(30 * DAY_MS);

  const response = await postRecord(owner);

  expect(response.json().code).toBe('plan_lapsed');
});
