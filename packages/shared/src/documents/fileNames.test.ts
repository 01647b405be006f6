import { expect, it } from 'vitest';
import { sanitizeFileName } from './fileNames';

it.each([
  ['Evaluación 계획.pdf', 'Evaluación 계획.pdf'],
  ['IEP 3/1/27: 100%.pdf', 'IEP 3_1_27_ 100_.pdf'],
  ['../state/session', '_._state_session'],
  [`${'계'.repeat(200)}.pdf`, `${'계'.repeat(55)}.pdf`],
])('sanitizes %s', (fileName, expectedFileName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedFileName);
});
