/* eslint-disable -- PLACEHOLDER */
import type { ScanVerdict, VirusScanner } from './VirusScanner';

export class ClamdVirusScanner implements VirusScanner {
  constructor(address: { host: string; port: number }) {}
  async scanStream(): Promise<ScanVerdict> {
    throw new Error('Not implemented');
  }
}
