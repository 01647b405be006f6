import { afterEach, beforeAll, describe, expect, it } from 'vitest';
import { generateEmail } from '../authFixtures';
import {
  buildUploadForm,
  listVisibleDocuments,
  PDF_CONTENT,
  uploadDocumentFixture,
} from '../documentFixtures';
import { createOwnerFixture } from '../fixtures';
import { createDeployment } from './createDeployment';
import { createDocumentFixture, waitForScans } from './scanFixtures';

const deployment = await createDeployment();
const { postgres, storage, smtp, clamd } = deployment.proxies;
let serverProcess, client, recordId, documentId;

beforeAll(async () => {
  serverProcess = await deployment.processGroup.startProcess('all');
  const fixture = await createDocumentFixture(deployment);
  ({ recordId, documentId } = fixture);
  client = deployment.createSingleAttemptClient(fixture.owner.token);
});

afterEach(() => serverProcess.assertNotCrashed());

function getFailure(response) {
  return [response.statusCode, response.json().code];
}

describe('a PostgreSQL outage', () => {
  it('returns 503 for a read', async () => {
    const response = await postgres.runDuringOutage(() => client.get(`/records/${recordId}`));

    expect(getFailure(response)).toEqual([503, 'service_unavailable']);
  });

  it('returns 503 for a request whose transaction is open', async () => {
    const insertTraffic = postgres.waitForTraffic(/insert into "documents"/);
    const pendingResponse = client.post('/documents', buildUploadForm(recordId));
    await insertTraffic;

    const response = await postgres.runDuringOutage(() => pendingResponse);

    expect(getFailure(response)).toEqual([503, 'service_unavailable']);
  });

  it.each([
    [200, '/health'],
    [503, '/ready'],
    [503, '/health/handoff'],
  ])('returns %i for %s', async (expectedStatusCode, url) => {
    const response = await postgres.runDuringOutage(() => client.get(url));

    expect(response.statusCode).toBe(expectedStatusCode);
  });

  it('ends without a restart', async () => {
    await postgres.runDuringOutage(() => client.get('/ready'));

    const response = await deployment.createClient().get('/ready');

    expect(response.statusCode).toBe(200);
  });
});

describe('a storage outage', () => {
  const downloadDocument = () => client.get(`/documents/${documentId}/file`);

  it('returns 503 for an upload', async () => {
    const form = buildUploadForm(recordId);

    const response = await storage.runDuringOutage(() => client.post('/documents', form));

    expect(getFailure(response)).toEqual([503, 'service_unavailable']);
  });

  it('returns 503 for a download', async () => {
    const response = await storage.runDuringOutage(downloadDocument);

    expect(getFailure(response)).toEqual([503, 'service_unavailable']);
  });

  it('leaves the record readable', async () => {
    const response = await storage.runDuringOutage(() => client.get(`/records/${recordId}`));

    expect(response.statusCode).toBe(200);
  });

  it('ends without a restart', async () => {
    await storage.runDuringOutage(downloadDocument);

    const response = await downloadDocument();

    expect(response.rawPayload).toEqual(PDF_CONTENT);
  });
});

describe('an SMTP outage', () => {
  const requestCode = () => client.post('/auth/start', { email: generateEmail() });

  it('returns 503 for a sign-in code', async () => {
    const response = await smtp.runDuringOutage(requestCode);

    expect(getFailure(response)).toEqual([503, 'mail_unavailable']);
  });

  it('ends without a restart', async () => {
    await smtp.runDuringOutage(requestCode);

    const response = await requestCode();

    expect(response.statusCode).toBe(200);
  });
});

describe('a clamd outage', () => {
  async function uploadUntilScanFails() {
    const fixture = await createOwnerFixture(deployment);
    const id = await uploadDocumentFixture(fixture.owner, fixture.recordId);
    await serverProcess.waitForLogText(`"documentId":"${id}","msg":"Scan failed"`);
    return fixture;
  }

  it('leaves an upload pending', async () => {
    const fixture = await clamd.runDuringOutage(uploadUntilScanFails);

    const [document] = await listVisibleDocuments(fixture.owner, fixture.recordId);

    expect(document.scanState).toBe('pending');
  });

  it('ends without a restart', async () => {
    const fixture = await clamd.runDuringOutage(uploadUntilScanFails);

    await waitForScans(deployment);

    const [document] = await listVisibleDocuments(fixture.owner, fixture.recordId);
    expect(document.scanState).toBe('clean');
  });
});
