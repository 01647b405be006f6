import { base64urlnopad } from '@scure/base';
import { describe, expect, it } from 'vitest';
import { generateUserKeyPair } from '../keys/userKeyPair';
import { createKeyBackup, decryptPrivateKey, keyBackupSchema } from './privateKeyBackup';
import {
  deriveRecoverySecret,
  generateRecoveryKey,
  matchesRecoveryKeySuffix,
  parseRecoveryKey,
} from './recoveryKey';

const RECOVERY_KEY = '0123-4567-89AB-CDEF-GHJK-MNPQ-RSTV-WXYZ';

describe('recovery key', () => {
  it('is eight groups of four characters', () => {
    expect(generateRecoveryKey()).toMatch(/^([0-9A-Z]{4}-){7}[0-9A-Z]{4}$/);
  });

  it.each([
    ['lower case', '0123-4567-89ab-cdef-ghjk-mnpq-rstv-wxyz'],
    ['spaces and line breaks', ' 0123 4567 89AB CDEF\nGHJK MNPQ RSTV WXYZ\n'],
    ['O for 0 and l for 1', 'Ol23-4567-89AB-CDEF-GHJK-MNPQ-RSTV-WXYZ'],
  ])('parses the same with %s', (_variant, text) => {
    expect(parseRecoveryKey(text)).toEqual(parseRecoveryKey(RECOVERY_KEY));
  });

  it('throws recovery_key_malformed when a character is missing', () => {
    expect(() => parseRecoveryKey(RECOVERY_KEY.slice(1))).toThrow(
      expect.objectContaining({ code: 'recovery_key_malformed' })
    );
  });

  it('derives the secret that printed keys depend on', () => {
    expect(deriveRecoverySecret(parseRecoveryKey(RECOVERY_KEY))).toBe(
      'pfswfbT4MmBq_CYD6btWuWX4-p17kNGckZ_yGDVggSg'
    );
  });

  it.each([
    ['wxyz', true],
    [RECOVERY_KEY, true],
    ['XYZ', false],
    ['RSTV', false],
    ['', false],
  ])('matches the suffix "%s": %s', (text, isMatch) => {
    expect(matchesRecoveryKeySuffix(RECOVERY_KEY, text)).toBe(isMatch);
  });
});

describe('key backup', async () => {
  const keyPair = await generateUserKeyPair();
  const backup = createKeyBackup(keyPair.privateKey, RECOVERY_KEY);

  it('satisfies keyBackupSchema', () => {
    expect(keyBackupSchema.safeParse(backup).success).toBe(true);
  });

  it('holds the public key of the pair', () => {
    expect(backup.publicKey).toBe(keyPair.publicKey);
  });

  it('decrypts with the recovery key', () => {
    expect(decryptPrivateKey(backup.encryptedPrivateKey, parseRecoveryKey(RECOVERY_KEY))).toBe(
      keyPair.privateKey
    );
  });

  it('does not decrypt with the secret that the server receives', () => {
    expect(
      decryptPrivateKey(backup.encryptedPrivateKey, base64urlnopad.decode(backup.recoverySecret))
    ).toBeNull();
  });
});
