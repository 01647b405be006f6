import { connect } from 'node:net';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { ScanVerdict, VirusScanner } from './VirusScanner';

/** Longer than `MaxScanTime` in deploy/clamd.conf. */
const SOCKET_IDLE_TIMEOUT_MS = 180_000;

/** Each chunk follows its length, and a length of 0 ends the stream. */
async function* encodeInstreamCommand(source: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  yield Buffer.from('zINSTREAM\0');
  for await (const chunk of source) {
    if (chunk.length > 0) {
      const lengthPrefix = Buffer.alloc(4);
      lengthPrefix.writeUInt32BE(chunk.length);
      yield lengthPrefix;
      yield chunk;
    }
  }
  yield Buffer.alloc(4);
}

function parseVerdict(response: string): ScanVerdict {
  if (response === 'stream: OK\0') {
    return 'clean';
  }
  const [, signatureName] = /^stream: (.+) FOUND\0/.exec(response) ?? [];
  if (!signatureName) {
    throw new Error(`clamd returned no verdict: ${JSON.stringify(response)}`);
  }
  if (signatureName.startsWith('Heuristics.Encrypted.')) {
    return 'encrypted';
  }
  return signatureName.startsWith('Heuristics.Limits.') ? 'too_complex' : 'infected';
}

export class ClamdVirusScanner implements VirusScanner {
  constructor(private readonly address: { host: string; port: number }) {}

  async scanStream(source: Readable): Promise<ScanVerdict> {
    const socket = connect(this.address);
    socket.setTimeout(SOCKET_IDLE_TIMEOUT_MS, () =>
      socket.destroy(new Error(`clamd was idle for ${SOCKET_IDLE_TIMEOUT_MS} ms`))
    );
    try {
      const [response] = await Promise.all([
        text(socket),
        // clamd treats a half-closed connection as a client that has disconnected.
        pipeline(source, encodeInstreamCommand, socket, { end: false }),
      ]);
      return parseVerdict(response);
    } finally {
      socket.destroy();
    }
  }
}
