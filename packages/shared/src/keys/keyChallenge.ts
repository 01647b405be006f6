import { bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import { decryptWithPrivateKey, encryptToPublicKey } from './userKeyPair';

// It differs from a record key's `info`, so a server cannot pass off a wrapped key as a challenge.
const CHALLENGE_INFO = 'kinrelay/key-challenge/v1';

/** Only the holder of the matching private key can return `secret`. */
export function encryptKeyChallenge(secret: string, publicKey: string): Promise<string> {
  return encryptToPublicKey(utf8ToBytes(secret), publicKey, CHALLENGE_INFO);
}

export async function decryptKeyChallenge(challenge: string, privateKey: string): Promise<string> {
  return bytesToUtf8(await decryptWithPrivateKey(challenge, privateKey, CHALLENGE_INFO));
}
