import { formatDate } from '@kinrelay/shared/common/dates';
import { USER_FILES_DIRECTORY } from '@/services/fileCache/cachePaths';
import { getServices } from '@/services/Services';

const FILE_NAME = 'Kinrelay recovery key.txt';
const FILE_PATH = `${USER_FILES_DIRECTORY}/${FILE_NAME}`;

export async function shareRecoveryKeyFile(email: string, recoveryKey: string): Promise<void> {
  const { clock, fileCache, shareSheet } = getServices();
  const paragraphs = [
    `Kinrelay recovery key\nFor ${email}\nMade on ${formatDate(clock.now())}`,
    recoveryKey,
    'On a new phone, open Kinrelay, enter your e-mail address and the code we send you, then choose "Use my recovery key".',
    'Keep this with your important papers, not in your e-mail. Kinrelay has no copy and will never ask you for it.',
  ];
  await fileCache.writeText(FILE_PATH, `${paragraphs.join('\n\n')}\n`);
  const uri = await fileCache.getFileUri(FILE_PATH);
  if (!uri) {
    throw new Error(`"${FILE_PATH}" does not exist after writeText`);
  }
  await shareSheet.shareFile({ uri, fileName: FILE_NAME, mime: 'text/plain' });
}

/** Separate from sharing, because on Android the receiving app reads the file after the sheet closes. */
export function removeRecoveryKeyFile(): Promise<void> {
  return getServices().fileCache.removePath(FILE_PATH);
}
