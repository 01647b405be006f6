import { expect, it } from 'vitest';
import { KeyRing } from './KeyRing';

const FIRST_KEY = `1:${Buffer.alloc(32, 1).toString('base64')}`;
const SECOND_KEY = `2:${Buffer.alloc(32, 2).toString('base64')}`;

it('decrypts content written under an older key', () => {
  const content = new KeyRing(FIRST_KEY).encrypt('row-1', { dose: '½ tablet' });

  const value = new KeyRing(`${FIRST_KEY}, ${SECOND_KEY}`).decrypt({ id: 'row-1', content });

  expect(value).toEqual({ dose: '½ tablet' });
});

it('names the key id when the ring lacks it', () => {
  const content = new KeyRing(`${FIRST_KEY},${SECOND_KEY}`).encrypt('row-1', 'value');

  expect(() => new KeyRing(FIRST_KEY).decrypt({ id: 'row-1', content })).toThrow(
    'CONTENT_KEYS has no key with id 2'
  );
});

it('rejects content copied from another row', () => {
  const keyRing = new KeyRing(FIRST_KEY);
  const content = keyRing.encrypt('row-1', 'value');

  expect(() => keyRing.decrypt({ id: 'row-2', content })).toThrow('unable to authenticate');
});

it('rejects a key of the wrong length', () => {
  expect(() => new KeyRing('1:c2hvcnQ=')).toThrow('CONTENT_KEYS entry 0');
});
