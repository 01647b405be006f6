import type { MultipartFile } from '@fastify/multipart';
import {
  uploadMetadataSchema,
  type UploadMetadata,
} from '@kinrelay/shared/documents/documentSchemas';
import { MAX_FILE_SIZE_BYTES } from '@kinrelay/shared/documents/fileSizes';
import type { FastifyRequest } from 'fastify';
import { BadRequestError, PayloadTooLargeError, ValidationError } from '../../http/errors';

const MAX_METADATA_BYTES = 8 * 1024;
const MAX_REQUEST_BYTES = MAX_FILE_SIZE_BYTES + 2 * MAX_METADATA_BYTES;
const SAMPLE_BYTES = 16 * 1024;

export interface Upload {
  metadata: UploadMetadata;
  /** The first bytes of `content`. */
  sample: Buffer;
  content: AsyncIterable<Buffer>;
}

function createFileTooLargeError(): PayloadTooLargeError {
  return new PayloadTooLargeError(
    'file_too_large',
    `sizeBytes exceeds MAX_FILE_SIZE_BYTES ${MAX_FILE_SIZE_BYTES}`
  );
}

function parseMetadataJson({ fields: { metadata } }: MultipartFile): unknown {
  const field = metadata && 'valueTruncated' in metadata ? metadata : undefined;
  if (field?.valueTruncated) {
    throw new PayloadTooLargeError(
      'request_too_large',
      `The part "metadata" exceeds MAX_METADATA_BYTES ${MAX_METADATA_BYTES}`
    );
  }
  const value = field?.value ?? '';
  try {
    // The plugin has already parsed a part of type `application/json`.
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    throw new BadRequestError('request_malformed', 'A JSON part "metadata" must precede "file"');
  }
}

function parseMetadata(part: MultipartFile): UploadMetadata {
  const result = uploadMetadataSchema.safeParse(parseMetadataJson(part));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new ValidationError(issue?.path.join('.') || 'metadata', String(issue?.message));
  }
  return result.data;
}

async function* readFileChunks({ file }: MultipartFile): AsyncGenerator<Buffer> {
  try {
    yield* file;
  } catch {
    throw new BadRequestError('upload_incomplete', 'The body ended inside the part "file"');
  }
  // The parser ends an oversized file without an error.
  if (file.truncated) {
    throw createFileTooLargeError();
  }
}

async function readSample(chunks: AsyncGenerator<Buffer>): Promise<Omit<Upload, 'metadata'>> {
  let head = Buffer.alloc(0);
  while (head.length < SAMPLE_BYTES) {
    const { done, value } = await chunks.next();
    if (done) {
      break;
    }
    head = Buffer.concat([head, value]);
  }
  async function* readContent(): AsyncGenerator<Buffer> {
    yield head;
    yield* chunks;
  }
  return { sample: head.subarray(0, SAMPLE_BYTES), content: readContent() };
}

/** Reads the metadata and the start of the file. The rest is read as `content` is consumed. */
export async function readUploadRequest(request: FastifyRequest): Promise<Upload> {
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) {
    throw createFileTooLargeError();
  }
  const limits = { fileSize: MAX_FILE_SIZE_BYTES, fieldSize: MAX_METADATA_BYTES, parts: 2 };
  const part = await request.file({ limits }).catch(() => undefined);
  if (!part) {
    throw new BadRequestError('request_malformed', 'The body has no multipart part "file"');
  }
  return { metadata: parseMetadata(part), ...(await readSample(readFileChunks(part))) };
}
