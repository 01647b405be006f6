/** 55 code points of up to 4 bytes leave room for suffixes within a 255-byte path segment. */
const MAX_BASE_NAME_CODE_POINTS = 55;

export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const [, baseName = fileName, extension = ''] = /^(.+)(\.[a-z]{2,4})$/i.exec(fileName) ?? [];
  return { baseName, extension };
}

/**
 * Returns a name that is one valid path segment on iOS, Android, Windows and in a zip archive.
 * "%" is replaced too, because the iOS PDF viewer decodes a path twice.
 */
export function sanitizeFileName(fileName: string): string {
  const { baseName, extension } = splitFileName(fileName.replace(/^\.|[/\\:*?"<>|%\p{Cc}]/gu, '_'));
  return [...baseName].slice(0, MAX_BASE_NAME_CODE_POINTS).join('') + extension;
}
