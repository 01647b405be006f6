import { MINUTE_MS } from '@kinrelay/shared/common/dates';
import { expect, it } from 'vitest';
import { createTestServer } from '../../test/createTestServer';
import { createApp } from '../app';

const server = await createTestServer({ settings: { maxRequestsPerMinute: 20 } });
const client = server.createClient();

it('reports a hand-off job that has never run as 503', async () => {
  expect((await client.get('/health/handoff')).statusCode).toBe(503);
});

it('reports a hand-off job that has just run as 200', async () => {
  await server.runJobs();

  expect((await client.get('/health/handoff')).statusCode).toBe(200);
});

it('reports a hand-off job that has been silent for 6 minutes as 503', async () => {
  await server.runJobs();
  server.clock.offsetMs += 6 * MINUTE_MS;

  expect((await client.get('/health/handoff')).statusCode).toBe(503);
});

it('is ready while PostgreSQL answers', async () => {
  expect((await client.get('/ready')).statusCode).toBe(200);
});

it('forbids caching and content sniffing', async () => {
  const { headers } = await client.get('/health');

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

it('generates OpenAPI from the route schemas', async () => {
  const response = await client.get('/openapi.json');

  expect(Object.keys(response.json().paths)).toContain('/records/{recordId}');
});

it('returns 413 for a JSON body over 1 MiB', async () => {
  const response = await client.post('/billing/app-store-notifications', {
    signedPayload: 'a'.repeat(1024 * 1024),
  });

  expect(response.json().code).toBe('request_too_large');
});

it('returns 400 for malformed JSON', async () => {
  const response = await client.post('/billing/app-store-notifications', '{', {
    'content-type': 'application/json',
  });

  expect(response.json().code).toBe('request_malformed');
});

it('returns 429 past the request limit of one address', async () => {
  const headers = { 'x-forwarded-for': '127.0.0.2' };
  await Promise.all(Array.from({ length: 20 }, () => client.get('/health', headers)));

  const response = await client.get('/health', headers);

  expect(response.json().code).toBe('rate_limited');
});

it('refuses a route that declares no access policy', async () => {
  const app = await createApp(server.dependencies);

  expect(() => app.get('/unguarded', () => 'content')).toThrow('declares no config.access');
});
