import { randomBytes, randomUUID } from 'node:crypto';
import { PassThrough, pipeline, Readable } from 'node:stream';
import { addMilliseconds, DAY_MS } from '@kinrelay/shared/common/dates';
import { and, eq, isNull, lte, or, type SQL } from 'drizzle-orm';
import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { NotFoundError, ServiceUnavailableError } from '../../http/errors';
import { decryptFile, encryptFile } from '../../services/encryption/fileEncryption';
import { storedFiles } from './tables';

const RESERVATION_DURATION_MS = DAY_MS;

export interface StoredFile {
  fileKey: string;
  sizeBytes: number;
}

/** The row stays locked until the object is gone, and stays in place when storage fails. */
async function deleteOrphanedFile(dependencies: Dependencies, fileKey: string): Promise<void> {
  try {
    await runInTransaction(dependencies, async ({ database }) => {
      const { rowCount } = await database
        .delete(storedFiles)
        .where(and(eq(storedFiles.id, fileKey), isNull(storedFiles.documentId)));
      if (rowCount === 1) {
        await dependencies.fileStorage.deleteFile(fileKey);
      }
    });
  } catch (error) {
    dependencies.logger.error({ err: error, fileKey }, 'Orphaned file was not deleted');
  }
}

function isUnreserved(now: Date): SQL | undefined {
  return or(isNull(storedFiles.reservedUntil), lte(storedFiles.reservedUntil, now));
}

export async function deleteOrphanedFiles(dependencies: Dependencies): Promise<void> {
  const orphanedFiles = await dependencies.database
    .select({ id: storedFiles.id })
    .from(storedFiles)
    .where(and(isNull(storedFiles.documentId), isUnreserved(dependencies.clock.now())));
  for (const { id } of orphanedFiles) {
    await deleteOrphanedFile(dependencies, id);
  }
}

/**
 * Stores `plaintext` under a new encryption key and runs `operation`. The file is then deleted,
 * unless `operation` has committed a call to `attachStoredFile`.
 */
export async function withStoredFile<Result>(
  dependencies: Dependencies,
  plaintext: AsyncIterable<Buffer> | Buffer[],
  operation: (file: StoredFile) => Promise<Result>
): Promise<Result> {
  const { database, keyRing, clock, fileStorage } = dependencies;
  const file = { fileKey: randomUUID(), sizeBytes: 0 };
  const encryptionKey = randomBytes(32);
  await database.insert(storedFiles).values({
    id: file.fileKey,
    content: keyRing.encrypt(file.fileKey, { encryptionKey: encryptionKey.toString('base64') }),
    reservedUntil: addMilliseconds(clock.now(), RESERVATION_DURATION_MS),
  });

  async function* countBytes(): AsyncGenerator<Buffer> {
    for await (const chunk of plaintext) {
      file.sizeBytes += chunk.length;
      yield chunk;
    }
  }
  const ciphertext = encryptFile(encryptionKey, countBytes());
  // A failed write keeps its reservation, because a store may complete it after the connection drops.
  await fileStorage.writeFile(file.fileKey, Readable.from(ciphertext, { objectMode: false }));
  try {
    return await operation(file);
  } finally {
    await deleteOrphanedFile(dependencies, file.fileKey);
  }
}

export async function attachStoredFile(
  { database }: TransactionContext,
  { fileKey, sizeBytes }: StoredFile,
  documentId: string
): Promise<void> {
  const { rowCount } = await database
    .update(storedFiles)
    .set({ documentId, sizeBytes, reservedUntil: null })
    .where(eq(storedFiles.id, fileKey));
  if (rowCount === 0) {
    throw new ServiceUnavailableError(
      'upload_incomplete',
      `The reservation of fileKey ${fileKey} has expired`
    );
  }
}

/** The stream fails before its last byte when the object was modified or truncated. */
export async function openStoredFile(
  { database, keyRing, fileStorage }: Dependencies,
  fileKey: string
): Promise<{ stream: Readable; sizeBytes: number }> {
  const [file] = await database.select().from(storedFiles).where(eq(storedFiles.id, fileKey));
  if (!file) {
    throw new NotFoundError('document_not_found', `fileKey ${fileKey} was deleted`);
  }
  const encryptionKey = Buffer.from(keyRing.decrypt(file).encryptionKey, 'base64');
  const stream = pipeline(
    await fileStorage.readFile(fileKey),
    (ciphertext: AsyncIterable<Buffer>) => decryptFile(encryptionKey, ciphertext),
    new PassThrough(),
    // `pipeline` destroys the returned stream with the error, so its reader receives it.
    () => undefined
  );
  return { stream, sizeBytes: file.sizeBytes };
}
