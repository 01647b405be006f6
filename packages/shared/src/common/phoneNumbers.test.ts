import { expect, it } from 'vitest';
import { getDialUrl } from './phoneNumbers';

it.each([
  ['911', 'tel:911'],
  ['(555) 010-4477 ext. 12', 'tel:5550104477,12'],
  ['5550104477,12', 'tel:5550104477,12'],
  ['5550104477;12', 'tel:5550104477,12'],
  ['5550104477,5550109000', 'tel:5550104477'],
  ['+44 20 7946 0000', 'tel:+442079460000'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['555‑010–4477', 'tel:5550104477'],
  ['Cell 555.010.4477 or 555.010.9000', 'tel:5550104477'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(getDialUrl(phone)).toBe(expectedUrl);
});

it('returns null for text with no number', () => {
  expect(getDialUrl('ask at the desk')).toBeNull();
});
