import { once } from 'node:events';
import { createServer } from 'node:net';
import { Readable } from 'node:stream';
import { expect, it, onTestFinished } from 'vitest';
import { ClamdVirusScanner } from './ClamdVirusScanner';

/** Starts a listener that sends `response` when it receives the end of a stream. */
async function createScanner(response) {
  const listener = createServer((socket) => {
    socket.on('data', (chunk) => chunk.toString().endsWith('\0\0\0\0') && socket.end(response));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => listener.close());
  return new ClamdVirusScanner({ host: '127.0.0.1', port: listener.address().port });
}

it.each([
  ['stream: OK\0', 'clean'],
  ['stream: Win.Test.EICAR_HDB-1 FOUND\0', 'infected'],
  ['stream: Heuristics.Encrypted.PDF FOUND\0', 'encrypted'],
  ['stream: Heuristics.Limits.Exceeded.MaxScanSize FOUND\0', 'too_complex'],
])('reads %j as %s', async (response, expectedVerdict) => {
  const scanner = await createScanner(response);

  const verdict = await scanner.scanStream(Readable.from(Buffer.from('text')));

  expect(verdict).toBe(expectedVerdict);
});

it.each(['', 'INSTREAM size limit exceeded. ERROR\0'])('throws on %j', async (response) => {
  const scanner = await createScanner(response);

  const scan = scanner.scanStream(Readable.from(Buffer.from('text')));

  await expect(scan).rejects.toThrow('clamd returned no verdict');
});

it('throws when the file cannot be read to its end', async () => {
  const scanner = await createScanner('stream: OK\0');
  async function* readCorruptFile() {
    yield Buffer.from('text');
    throw new Error('Authentication failed');
  }

  const scan = scanner.scanStream(Readable.from(readCorruptFile()));

  await expect(scan).rejects.toThrow();
});
