import type { KeyRecipient, RecordKeyState } from '@kinrelay/shared/keys/keySchemas';
import { canReadWholeRecord } from '@kinrelay/shared/members/permissions';
import type { RecordAccess } from '../records/resolveRecordAccess';
import type { EntitledUser } from './listEntitledUsers';

function listPendingRecipients(entitledUsers: EntitledUser[]): KeyRecipient[] {
  return entitledUsers.flatMap(
    ({ userId, displayName, publicKey, wrappedKey, needsConfirmation }) =>
      publicKey && !wrappedKey ? [{ userId, displayName, publicKey, needsConfirmation }] : []
  );
}

export function getRecordKeyState(
  { caller, permissions }: RecordAccess,
  entitledUsers: EntitledUser[]
): RecordKeyState {
  const wrappedKey = entitledUsers.find(({ userId }) => userId === caller.userId)?.wrappedKey;
  return {
    keyVersion: entitledUsers[0]?.keyVersion ?? 0,
    wrappedKey: permissions.canReadSensitive && wrappedKey ? wrappedKey : null,
    holderCount: entitledUsers.filter((user) => user.wrappedKey).length,
    pendingRecipients:
      canReadWholeRecord(permissions) && wrappedKey ? listPendingRecipients(entitledUsers) : [],
  };
}
