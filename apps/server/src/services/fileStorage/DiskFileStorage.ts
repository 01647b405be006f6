/* eslint-disable -- PLACEHOLDER */
import type { Readable } from 'node:stream';
import type { FileStorage } from './FileStorage';

export class DiskFileStorage implements FileStorage {
  constructor(directory: string) {}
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
