import { deriveRecoverySecret, parseRecoveryKey } from '@kinrelay/shared/auth/recoveryKey';
import type { SecondFactor } from '@kinrelay/shared/auth/signInSchemas';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { fetchPasskeyRequestOptions } from '@/services/api/endpoints/auth';
import { getServices } from '@/services/Services';

/** Changing this value makes every passkey's copy of the private key undecryptable. */
export const PRF_SALT = sha256(utf8ToBytes('kinrelay/passkey-prf/v1'));

export interface FactorProof {
  /** For the server. */
  factor: SecondFactor;
  /** Decrypts the factor's copy of the private key. It never leaves the phone. */
  decryptionSecret: Uint8Array | null;
}

/** Resolves to `null` when the user cancels. */
export async function createPasskeyProof(): Promise<FactorProof | null> {
  const options = await fetchPasskeyRequestOptions();
  const result = await getServices().passkeys.getAssertion(options, PRF_SALT);
  if (!result) {
    return null;
  }
  return {
    factor: { method: 'passkey', credential: result.credential },
    decryptionSecret: result.prfOutput,
  };
}

export function createRecoveryKeyProof(recoveryKey: string): FactorProof {
  const recoveryKeyBytes = parseRecoveryKey(recoveryKey);
  return {
    factor: { method: 'recovery_key', recoverySecret: deriveRecoverySecret(recoveryKeyBytes) },
    decryptionSecret: recoveryKeyBytes,
  };
}
