import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { expect, it, onTestFinished } from 'vitest';
import { S3FileStorage } from './S3FileStorage';

it('asks the store to close the connection after a write', async () => {
  const connectionHeaders = [];
  const server = createServer((request, response) => {
    connectionHeaders.push(request.headers.connection);
    request.resume().on('end', () => response.end());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const fileStorage = new S3FileStorage({
    endpoint: `http://127.0.0.1:${server.address().port}`,
    region: 'us-east-1',
    bucket: 'kinrelay',
    accessKeyId: 'kinrelay-test',
    secretAccessKey: 'kinrelay-test-secret',
  });

  await fileStorage.writeFile('file-key', Readable.from([Buffer.from('ciphertext')]));

  expect(connectionHeaders).toEqual(['close']);
});
