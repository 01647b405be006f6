import type { Readable } from 'node:stream';

/** `encrypted` and `too_complex` files could not be checked; they are not infections. */
export type ScanVerdict = 'clean' | 'infected' | 'encrypted' | 'too_complex';

export interface VirusScanner {
  /** Throws when the scanner gives no verdict. */
  scanStream(source: Readable): Promise<ScanVerdict>;
}
