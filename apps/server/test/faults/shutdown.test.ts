import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { beforeAll, describe, expect, it } from 'vitest';
import { listVisibleDocuments, uploadDocumentFixture } from '../documentFixtures';
import { createOwnerFixture, createUserFixture } from '../fixtures';
import { createDeployment } from './createDeployment';

const KEEP_ALIVE_TIMEOUT_MS = 72_000;

const deployment = await createDeployment();
const { processGroup, proxies } = deployment;

/** Sends SIGTERM between the headers and the body of a request on a keep-alive connection. */
async function terminateDuringRequest() {
  const api = await processGroup.startProcess('api');
  const { token } = await createUserFixture(deployment);
  const openRequest = request(`${api.origin}/records`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(openRequest, 'continue');

  const pendingExitCode = api.stop('SIGTERM');
  await api.waitForLogText('"msg":"Stopping"');
  openRequest.end(
    JSON.stringify({ id: randomUUID(), name: 'Daniel', timeZone: 'America/Chicago' })
  );
  const [response] = await once(openRequest, 'response');
  response.resume();
  const respondedAtMs = performance.now();
  const exitCode = await pendingExitCode;
  return {
    statusCode: response.statusCode,
    exitCode,
    exitDelayMs: performance.now() - respondedAtMs,
  };
}

/** Sends SIGTERM to a worker that has started to send an upload to clamd. */
async function terminateDuringScan() {
  const [worker] = await Promise.all([
    processGroup.startProcess('worker'),
    processGroup.startProcess('api'),
  ]);
  const { owner, recordId } = await createOwnerFixture(deployment);
  const [exitCode] = await Promise.all([
    proxies.clamd.waitForTraffic(/INSTREAM/).then(() => worker.stop('SIGTERM')),
    uploadDocumentFixture(owner, recordId),
  ]);
  const [{ scanState }] = await listVisibleDocuments(owner, recordId);
  return { scanState, exitCode };
}

describe('SIGTERM during a request', () => {
  let result;
  beforeAll(async () => {
    result = await terminateDuringRequest();
  });

  it('finishes the request', () => {
    expect(result.statusCode).toBe(201);
  });

  it('exits with code 0', () => {
    expect(result.exitCode).toBe(0);
  });

  it('exits without waiting for the keep-alive timeout', () => {
    expect(result.exitDelayMs).toBeLessThan(KEEP_ALIVE_TIMEOUT_MS / 2);
  });
});

describe('SIGTERM during a scan', () => {
  let result;
  beforeAll(async () => {
    result = await terminateDuringScan();
  });

  it('finishes the scan', () => {
    expect(result.scanState).toBe('clean');
  });

  it('exits with code 0', () => {
    expect(result.exitCode).toBe(0);
  });
});
