import type { Readable } from 'node:stream';

/** Stores opaque bytes. Callers encrypt before writing. */
export interface FileStorage {
  /** Resolves once the object is durable. A failed write leaves no partial object. */
  writeFile(fileKey: string, source: Readable): Promise<void>;
  readFile(fileKey: string): Promise<Readable>;
  /** Succeeds when the object does not exist. */
  deleteFile(fileKey: string): Promise<void>;
}
