/* eslint-disable -- PLACEHOLDER */
import type { ScanVerdict, VirusScanner } from '../src/services/virusScanner/VirusScanner';

export class FakeVirusScanner implements VirusScanner {
  async scanStream(source: unknown): Promise<ScanVerdict> {
    throw new Error('Not implemented');
  }
}
