export const MAX_FILE_SIZE_BYTES = 50 * 1024 ** 2;

const UNITS = [
  { symbol: 'GB', unitBytes: 1024 ** 3 },
  { symbol: 'MB', unitBytes: 1024 ** 2 },
  { symbol: 'KB', unitBytes: 1024 },
];

/** Rounds down, so that remaining space is never overstated. */
export function formatFileSize(sizeBytes: number): string {
  const unit = UNITS.find(({ unitBytes }) => sizeBytes >= unitBytes);
  if (!unit) {
    return sizeBytes === 1 ? '1 byte' : `${sizeBytes} bytes`;
  }
  const unitCount = sizeBytes / unit.unitBytes;
  return `${unitCount < 100 ? Math.floor(unitCount * 10) / 10 : Math.floor(unitCount)} ${unit.symbol}`;
}
