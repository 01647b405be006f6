import { splitFileName } from '@kinrelay/shared/documents/fileNames';
import { BadRequestError } from '../../http/errors';

const ZIP_MIME = 'application/zip';
const COMPOUND_FILE_MIME = 'application/x-cfb';
const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];
/** Text may hold a stray control byte. Compressed data has about 10%. */
const MAX_CONTROL_BYTE_RATIO = 0.05;

interface AcceptedType {
  mime: string;
  extensions: [string, ...string[]];
  /** Generic containers that are taken as this type when the extension matches. */
  containerMimes?: string[];
}

const TEXT_TYPE: AcceptedType = { mime: 'text/plain', extensions: ['.txt', '.csv', '.md'] };

const BINARY_TYPES: AcceptedType[] = [
  { mime: 'application/pdf', extensions: ['.pdf'] },
  { mime: 'image/jpeg', extensions: ['.jpg', '.jpeg'] },
  { mime: 'image/png', extensions: ['.png'] },
  { mime: 'image/heic', extensions: ['.heic', '.heif'] },
  { mime: 'image/heif', extensions: ['.heic', '.heif'] },
  { mime: 'image/webp', extensions: ['.webp'] },
  { mime: 'image/tiff', extensions: ['.tif', '.tiff'] },
  { mime: 'application/msword', extensions: ['.doc'], containerMimes: [COMPOUND_FILE_MIME] },
  { mime: 'application/vnd.ms-excel', extensions: ['.xls'], containerMimes: [COMPOUND_FILE_MIME] },
  {
    mime: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    extensions: ['.docx'],
    containerMimes: [ZIP_MIME, COMPOUND_FILE_MIME],
  },
  {
    mime: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    extensions: ['.xlsx'],
    containerMimes: [ZIP_MIME, COMPOUND_FILE_MIME],
  },
];

function isText(sample: Buffer): boolean {
  // Bytes 9 to 13 are tabs and line breaks.
  const controlBytes = sample.filter((byte) => byte < 9 || (byte > 13 && byte < 32));
  return (
    controlBytes.length < sample.length * MAX_CONTROL_BYTE_RATIO ||
    UTF16_BYTE_ORDER_MARKS.includes(sample.toString('hex', 0, 2))
  );
}

async function findAcceptedType(sample: Buffer, extension: string): Promise<AcceptedType | null> {
  const { fileTypeFromBuffer } = await import('file-type');
  const signature = await fileTypeFromBuffer(sample);
  const binaryType =
    signature &&
    BINARY_TYPES.find(
      ({ mime, extensions, containerMimes }) =>
        mime === signature.mime ||
        (containerMimes?.includes(signature.mime) && extensions.includes(extension))
    );
  // Text can start like a signature: "BMI" reads as a bitmap.
  const mayBeText = !signature || TEXT_TYPE.extensions.includes(extension);
  return binaryType ?? (mayBeText && isText(sample) ? TEXT_TYPE : null);
}

/**
 * Detects the type from `sample`, the first bytes of a file. Other apps open a file by its
 * extension, so one that matches the content is appended to `fileName` when it has none.
 */
export async function detectFileType(
  sample: Buffer,
  fileName: string
): Promise<{ mime: string; fileName: string }> {
  if (sample.length === 0) {
    throw new BadRequestError('file_empty', 'sizeBytes is 0');
  }
  const extension = splitFileName(fileName).extension.toLowerCase();
  const acceptedType = await findAcceptedType(sample, extension);
  if (!acceptedType) {
    throw new BadRequestError('file_type_unsupported', 'The content matches no accepted type');
  }
  const { mime, extensions } = acceptedType;
  return { mime, fileName: extensions.includes(extension) ? fileName : fileName + extensions[0] };
}
