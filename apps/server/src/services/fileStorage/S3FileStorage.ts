import { open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { FileStorage } from './FileStorage';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
/**
 * A keep-alive socket is sometimes not freed after a PUT, and then delays a shutdown until it times
 * out. Node sends `Connection: close` only when `maxSockets` is unlimited.
 */
const AGENT_OPTIONS = { keepAlive: false, maxSockets: Infinity };

interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export class S3FileStorage implements FileStorage {
  private readonly client: S3Client;
  private readonly bucket: string;

  constructor({ endpoint, region, bucket, ...credentials }: S3Options) {
    this.bucket = bucket;
    this.client = new S3Client({
      endpoint,
      region,
      credentials,
      forcePathStyle: true,
      // Not every S3-compatible server has the optional checksums, and AES-GCM detects corruption.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: {
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        socketTimeout: SOCKET_IDLE_TIMEOUT_MS,
        httpAgent: AGENT_OPTIONS,
        httpsAgent: AGENT_OPTIONS,
      },
    });
  }

  /**
   * Spools `source` to disk to learn its length. A multipart upload would hold about 20 MB of
   * memory per request, and a crash would leave its parts in the bucket.
   */
  async writeFile(fileKey: string, source: Readable): Promise<void> {
    const spoolPath = join(tmpdir(), `kinrelay-${fileKey}`);
    const spoolFile = await open(spoolPath, 'wx+', 0o600);
    try {
      // An unlinked file is freed when its handle closes, even by a crash.
      await rm(spoolPath);
      await writeFile(spoolFile, source);
      const { size } = await spoolFile.stat();
      await this.client.send(
        new PutObjectCommand({
          Bucket: this.bucket,
          Key: fileKey,
          Body: spoolFile.createReadStream({ start: 0 }),
          ContentLength: size,
        })
      );
    } finally {
      await spoolFile.close();
    }
  }

  async readFile(fileKey: string): Promise<Readable> {
    const { Body } = await this.client.send(
      new GetObjectCommand({ Bucket: this.bucket, Key: fileKey })
    );
    if (!(Body instanceof Readable)) {
      throw new Error(`GetObject returned no body for fileKey ${fileKey}`);
    }
    return Body;
  }

  async deleteFile(fileKey: string): Promise<void> {
    await this.client.send(new DeleteObjectCommand({ Bucket: this.bucket, Key: fileKey }));
  }
}
