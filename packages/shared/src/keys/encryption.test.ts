import { describe, expect, it } from 'vitest';
import { decryptField, encryptField } from './fieldEncryption';
import { decryptKeyChallenge, encryptKeyChallenge } from './keyChallenge';
import { fieldCiphertextSchema } from './keySchemas';
import { generateRecordKey, unwrapRecordKey, wrapRecordKey } from './recordKey';
import { generateUserKeyPair } from './userKeyPair';

const keyId = { recordId: 'record-1', keyVersion: 1 };
const location = { scope: 'coverage', rowId: 'row-1', fieldKey: 'memberIdEnc' };
const recordKey = generateRecordKey(keyId);
const { publicKey, privateKey } = await generateUserKeyPair();
const wrappedKey = await wrapRecordKey(recordKey, publicKey);

describe('unwrapRecordKey', () => {
  it('returns the key that was wrapped', async () => {
    expect(await unwrapRecordKey({ ...keyId, wrappedKey }, privateKey)).toEqual(recordKey);
  });

  it('rejects the private key of another user', async () => {
    const otherKeyPair = await generateUserKeyPair();

    const result = unwrapRecordKey({ ...keyId, wrappedKey }, otherKeyPair.privateKey);

    await expect(result).rejects.toThrow();
  });

  it.each([{ recordId: 'record-2' }, { keyVersion: 2 }])(
    'rejects a copy moved to %o',
    async (change) => {
      const result = unwrapRecordKey({ ...keyId, wrappedKey, ...change }, privateKey);

      await expect(result).rejects.toThrow();
    }
  );
});

describe('field encryption', () => {
  it.each(['0047 1193', 'Nguyễn ½\n계획 🔑'])('decrypts %j as typed', (plaintext) => {
    const ciphertext = encryptField(plaintext, recordKey, location);

    expect(decryptField(ciphertext, recordKey, location)).toBe(plaintext);
  });

  it('gives equal values different ciphertexts', () => {
    const ciphertext = encryptField('1234', recordKey, location);

    expect(encryptField('1234', recordKey, location)).not.toBe(ciphertext);
  });

  it.each([{ scope: 'benefits' }, { rowId: 'row-2' }, { fieldKey: 'group' }])(
    'throws for ciphertext moved to %o',
    (change) => {
      const ciphertext = encryptField('1234', recordKey, location);

      expect(() => decryptField(ciphertext, recordKey, { ...location, ...change })).toThrow();
    }
  );

  it('keeps 3,000 three-byte characters within the ciphertext schema', () => {
    const ciphertext = encryptField('계'.repeat(3000), recordKey, location);

    expect(fieldCiphertextSchema.safeParse(ciphertext).success).toBe(true);
  });
});

describe('decryptKeyChallenge', () => {
  it('returns the secret', async () => {
    const challenge = await encryptKeyChallenge('secret', publicKey);

    expect(await decryptKeyChallenge(challenge, privateKey)).toBe('secret');
  });

  it('rejects a wrapped record key', async () => {
    await expect(decryptKeyChallenge(wrappedKey, privateKey)).rejects.toThrow();
  });
});
