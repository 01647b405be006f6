/* eslint-disable -- PLACEHOLDER */
import type { Readable } from 'node:stream';
import type { FileStorage } from './FileStorage';

export class S3FileStorage implements FileStorage {
  constructor(options: {
    endpoint: string;
    region: string;
    bucket: string;
    accessKeyId: string;
    secretAccessKey: string;
  }) {}
  async writeFile(): Promise<void> {
    throw new Error('Not implemented');
  }
  async readFile(): Promise<Readable> {
    throw new Error('Not implemented');
  }
  async deleteFile(): Promise<void> {
    throw new Error('Not implemented');
  }
}
