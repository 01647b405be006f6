import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base32crockford, base64urlnopad } from '@scure/base';
import { CodedError } from '../common/CodedError';

const RECOVERY_KEY_BYTES = 20;
const RECOVERY_KEY_PATTERN = /^[0-9A-HJKMNP-TV-Z]{32}$/;
const RECOVERY_SECRET_LABEL = 'kinrelay/recovery-secret/v1';

/** Returns 160 random bits as eight groups of four Crockford base32 characters. */
export function generateRecoveryKey(): string {
  return base32crockford.encode(randomBytes(RECOVERY_KEY_BYTES)).replace(/.{4}(?!$)/g, '$&-');
}

/** Ignores case and separators, and reads O as 0 and I or L as 1. */
function normalizeRecoveryKey(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Returns the key's bytes. Throws `recovery_key_malformed` for any other text. */
export function parseRecoveryKey(text: string): Uint8Array {
  const characters = normalizeRecoveryKey(text);
  if (!RECOVERY_KEY_PATTERN.test(characters)) {
    throw new CodedError('recovery_key_malformed', 'text is not 32 Crockford base32 characters');
  }
  return base32crockford.decode(characters);
}

/** Accepts the last group of `recoveryKey`, or any longer suffix. */
export function matchesRecoveryKeySuffix(recoveryKey: string, text: string): boolean {
  const suffix = normalizeRecoveryKey(text);
  return suffix.length >= 4 && normalizeRecoveryKey(recoveryKey).endsWith(suffix);
}

/** Returns the value that proves the key to the server. It cannot decrypt the private key. */
export function deriveRecoverySecret(recoveryKeyBytes: Uint8Array): string {
  return base64urlnopad.encode(
    hkdf(sha256, recoveryKeyBytes, undefined, utf8ToBytes(RECOVERY_SECRET_LABEL), 32)
  );
}
