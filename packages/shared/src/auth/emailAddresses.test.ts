import { expect, it } from 'vitest';
import { isSameMailbox, maskEmail } from './emailAddresses';

it.each([
  ['maria@example.org', 'Maria+care@Example.org', true],
  ['maria.alvarez@gmail.com', 'mariaalvarez@googlemail.com', true],
  ['maria.alvarez@example.org', 'mariaalvarez@example.org', false],
  ['maria@example.org', 'maria@example.net', false],
])('isSameMailbox(%s, %s) is %s', (firstEmail, secondEmail, expected) => {
  expect(isSameMailbox(firstEmail, secondEmail)).toBe(expected);
});

it('masks all but the first character of the local part', () => {
  expect(maskEmail('maria@example.net')).toBe('m•••@example.net');
});
