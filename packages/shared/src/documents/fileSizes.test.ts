import { expect, it } from 'vitest';
import { formatFileSize } from './fileSizes';

it.each([
  [0, '0 bytes'],
  [1536, '1.5 KB'],
  [420_000, '410 KB'],
  [52_428_800, '50 MB'],
  [10_737_418_239, '9.9 GB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
