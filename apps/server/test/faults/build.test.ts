import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import { createMedicationRecordFixture, fetchPdfText } from '../exportFixtures';
import { createDeployment } from './createDeployment';
import { BUILD_DIRECTORY, ServerProcess } from './ServerProcess';

const deployment = await createDeployment();

beforeAll(async () => {
  await deployment.processGroup.startProcess('api');
});

async function listBundledSourcePaths() {
  const fileNames = (await readdir(BUILD_DIRECTORY)).filter((name) => name.endsWith('.map'));
  const sourceMaps = await Promise.all(
    fileNames.map((fileName) => readFile(join(BUILD_DIRECTORY, fileName), 'utf8'))
  );
  return sourceMaps
    .flatMap((sourceMap) => JSON.parse(sourceMap).sources)
    .filter((path) => !path.includes('node_modules'));
}

it('bundles no dev module, fake, test login or demo data', async () => {
  const paths = await listBundledSourcePaths();

  expect(paths).toContain('../src/main.ts');
  expect(paths.filter((path) => /\b(dev|test)\b|fake|demo/i.test(path))).toEqual([]);
});

it('has no dev route', async () => {
  const response = await deployment.createClient().get('/dev/state');

  expect(response.statusCode).toBe(404);
});

it('finds the fonts of a PDF', async () => {
  const { owner, recordId } = await createMedicationRecordFixture(deployment);

  const text = await fetchPdfText(owner, `/records/${recordId}/emergency-sheet/pdf`);

  expect(text).toContain('Levetiracetam');
});

it('exits with the name of a missing variable', async () => {
  const serverProcess = new ServerProcess({ ...deployment.environment, SMTP_URL: undefined });

  await expect(serverProcess.waitUntilStarted()).rejects.toThrow(/code 1:.*SMTP_URL/s);
});
