import { generateRecordKey, wrapRecordKey } from '@kinrelay/shared/keys/recordKey';
import { generateUserKeyPair } from '@kinrelay/shared/keys/userKeyPair';
import { getServices } from '@/services/Services';
import { setSignedInUser } from './sessionFixtures';

/** Signs in a user whose keychain holds a real private key, and returns the key pair. */
export async function setSignedInUserWithKeyPair() {
  const keyPair = await generateUserKeyPair();
  await getServices().credentialStore.setCredential('privateKey', keyPair.privateKey);
  setSignedInUser({ publicKey: keyPair.publicKey });
  return keyPair;
}

/** Returns a new record key, and `record` with a copy that is wrapped to `publicKey`. */
export async function addRecordKey(record, publicKey, keyVersion = 1) {
  const recordKey = generateRecordKey({ recordId: record.id, keyVersion });
  const wrappedKey = await wrapRecordKey(recordKey, publicKey);
  const keyState = { ...record.recordKey, keyVersion, wrappedKey, holderCount: 1 };
  return { record: { ...record, recordKey: keyState }, recordKey };
}
