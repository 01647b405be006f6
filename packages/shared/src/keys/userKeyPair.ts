import { concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import {
  AEAD_ChaCha20Poly1305,
  KDF_HKDF_SHA256,
  KEM_DHKEM_X25519_HKDF_SHA256,
} from '@panva/hpke-noble';
import { base64urlnopad } from '@scure/base';
import { CipherSuite } from 'hpke';

// The algorithms that `hpke` itself exports need `crypto.subtle`, which Hermes lacks.
const suite = new CipherSuite(KEM_DHKEM_X25519_HKDF_SHA256, KDF_HKDF_SHA256, AEAD_ChaCha20Poly1305);

/** X25519 keys of 32 bytes, as unpadded base64url (43 characters). */
export interface UserKeyPair {
  publicKey: string;
  privateKey: string;
}

export async function generateUserKeyPair(): Promise<UserKeyPair> {
  const { publicKey, privateKey } = await suite.GenerateKeyPair(true);
  return {
    publicKey: base64urlnopad.encode(await suite.SerializePublicKey(publicKey)),
    privateKey: base64urlnopad.encode(await suite.SerializePrivateKey(privateKey)),
  };
}

/** Returns base64url of the HPKE encapsulated secret and ciphertext. `info` binds it to one use. */
export async function encryptToPublicKey(
  plaintext: Uint8Array,
  publicKey: string,
  info: string
): Promise<string> {
  const recipientKey = await suite.DeserializePublicKey(base64urlnopad.decode(publicKey));
  const { encapsulatedSecret, ciphertext } = await suite.Seal(recipientKey, plaintext, {
    info: utf8ToBytes(info),
  });
  return base64urlnopad.encode(concatBytes(encapsulatedSecret, ciphertext));
}

/** Rejects unless `privateKey` and `info` match those of `encryptToPublicKey`. */
export async function decryptWithPrivateKey(
  message: string,
  privateKey: string,
  info: string
): Promise<Uint8Array> {
  const recipientKey = await suite.DeserializePrivateKey(base64urlnopad.decode(privateKey), true);
  const bytes = base64urlnopad.decode(message);
  return suite.Open(recipientKey, bytes.slice(0, suite.KEM.Nenc), bytes.slice(suite.KEM.Nenc), {
    info: utf8ToBytes(info),
  });
}
