import { generateRecordKey, wrapRecordKey } from '@kinrelay/shared/keys/recordKey';
import { generateUserKeyPair } from '@kinrelay/shared/keys/userKeyPair';
import { eq } from 'drizzle-orm';
import { users } from '../src/features/auth/tables';

/** Gives `user` a new key pair, and returns `user` with `publicKey` and `privateKey`. */
export async function addKeyPairFixture(server, user) {
  const keyPair = await generateUserKeyPair();
  await server.database
    .update(users)
    .set({ publicKey: keyPair.publicKey })
    .where(eq(users.id, user.id));
  return { ...user, ...keyPair };
}

export async function buildWrappedKeyRequest(recordKey, { publicKey }) {
  const wrappedKey = await wrapRecordKey(recordKey, publicKey);
  return { keyVersion: recordKey.keyVersion, publicKey, wrappedKey };
}

/** Creates the record key as the owner's phone does, and returns it for `encryptField`. */
export async function createRecordKeyFixture(owner, recordId, keyVersion = 1) {
  const recordKey = generateRecordKey({ recordId, keyVersion });
  await owner.post(`/records/${recordId}/key`, await buildWrappedKeyRequest(recordKey, owner));
  return recordKey;
}

/** Wraps `recordKey` for `recipient` as a holder's phone does, and returns the response. */
export async function deliverRecordKeyFixture(holder, recordKey, recipient, isConfirmed = false) {
  return holder.put(`/records/${recordKey.recordId}/key/copies/${recipient.id}`, {
    ...(await buildWrappedKeyRequest(recordKey, recipient)),
    isConfirmed,
  });
}
