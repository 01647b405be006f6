import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { ScanVerdict, VirusScanner } from '../src/services/virusScanner/VirusScanner';

/** The harmless EICAR test file, in two parts so that a desktop scanner ignores this source file. */
export const EICAR_TEST_STRING = [
  'X5O!P%@AP[4\\PZX54(P^)7CC)7}$EICAR',
  'STANDARD-ANTIVIRUS-TEST-FILE!$H+H*',
].join('-');

/** Recognizes the uncompressed EICAR string and a PDF's encryption dictionary. */
export class FakeVirusScanner implements VirusScanner {
  async scanStream(source: Readable): Promise<ScanVerdict> {
    const content = await buffer(source);
    if (content.includes(EICAR_TEST_STRING)) {
      return 'infected';
    }
    return content.includes('/Encrypt ') ? 'encrypted' : 'clean';
  }
}
