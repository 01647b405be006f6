/** Every file of the signed-in user lives here. Sign-out removes it. */
export const USER_FILES_DIRECTORY = 'files';

/** Every file of one record lives here. Losing access to the record removes it. */
export function getRecordFilesDirectory(recordId: string): string {
  return `${USER_FILES_DIRECTORY}/records/${recordId}`;
}
