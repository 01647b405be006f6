import { expect, it } from 'vitest';
import { DEV_CONTENT_KEYS } from '../../../dev/createDevDependencies';
import { seedDemoFamily } from '../../../dev/demo/seedDemoFamily';
import { createTestServer } from '../../../test/createTestServer';
import { auditEvents } from '../../features/audit/tables';
import { KeyRing } from './KeyRing';
import { reencryptContent } from './reencryptContent';

const NEW_KEY = `2:${Buffer.alloc(32, 2).toString('base64')}`;

const server = await createTestServer();
const { owner, recordId } = await seedDemoFamily(server.app, server.dependencies);
await server.runJobs();

await reencryptContent({
  ...server.dependencies,
  keyRing: new KeyRing(`${DEV_CONTENT_KEYS},${NEW_KEY}`),
});
server.dependencies.keyRing = new KeyRing(NEW_KEY);
const client = server.createClient(owner.token);

it('serves the record without the old key', async () => {
  const response = await client.get(`/records/${recordId}`);

  expect(response.json().name).toBe('Daniel Alvarez');
});

it('serves a file without the old key', async () => {
  const { documents } = (await client.get(`/records/${recordId}`)).json();
  const pdfDocument = documents.find(({ mime }) => mime === 'application/pdf');

  const response = await client.get(`/documents/${pdfDocument.id}/file`);

  expect(response.body).toMatch(/^%PDF/);
});

it('decrypts an audit event without the old key', async () => {
  const [event] = await server.database.select().from(auditEvents).orderBy(auditEvents.sequence);

  expect(new KeyRing(NEW_KEY).decrypt(event).actorName).toBe('Maria Alvarez');
});

it('keeps the audit log append-only', async () => {
  await expect(server.database.update(auditEvents).set({ target: 'other' })).rejects.toThrow();
});
