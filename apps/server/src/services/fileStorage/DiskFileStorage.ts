import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { FileStorage } from './FileStorage';

export class DiskFileStorage implements FileStorage {
  constructor(private readonly directory: string) {}

  async writeFile(fileKey: string, source: Readable): Promise<void> {
    await mkdir(this.directory, { recursive: true, mode: 0o700 });
    const path = join(this.directory, fileKey);
    const fileHandle = await open(path, 'w', 0o600);
    try {
      await pipeline(source, createWriteStream(path, { fd: fileHandle, flush: true }));
    } catch (error) {
      await this.deleteFile(fileKey);
      throw error;
    }
  }

  async readFile(fileKey: string): Promise<Readable> {
    const fileHandle = await open(join(this.directory, fileKey));
    return fileHandle.createReadStream();
  }

  deleteFile(fileKey: string): Promise<void> {
    return rm(join(this.directory, fileKey), { force: true });
  }
}
