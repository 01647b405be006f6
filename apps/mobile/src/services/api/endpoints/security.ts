import type { PasskeyCreationOptions } from '@kinrelay/shared/auth/passkeySchemas';
import type { KeyBackup } from '@kinrelay/shared/auth/privateKeyBackup';
import type {
  AddPasskeyRequest,
  AddressKind,
  PasskeyBackup,
  SecurityOverview,
} from '@kinrelay/shared/auth/securitySchemas';
import type { CodeSubmission } from '@kinrelay/shared/auth/signInSchemas';
import type { User } from '@kinrelay/shared/auth/userSchemas';
import { apiClient } from '../apiClient';

export async function fetchSecurityOverview(): Promise<SecurityOverview> {
  return (await apiClient.get('/me/security')).data;
}

export async function revokeSession(sessionId: string): Promise<void> {
  await apiClient.delete(`/me/sessions/${sessionId}`);
}

/** Returns the `codeToken`. */
export async function sendAddressCode(kind: AddressKind, email: string): Promise<string> {
  return (await apiClient.post(`/me/addresses/${kind}/code`, { email })).data.codeToken;
}

export async function putAddress(kind: AddressKind, submission: CodeSubmission): Promise<User> {
  return (await apiClient.put(`/me/addresses/${kind}`, submission)).data;
}

export async function deleteSecondAddress(): Promise<User> {
  return (await apiClient.delete('/me/addresses/second')).data;
}

export async function putRecoveryKey(backup: KeyBackup): Promise<User> {
  return (await apiClient.put('/me/recovery-key', backup)).data;
}

export async function putKeyPair(backup: KeyBackup): Promise<User> {
  return (await apiClient.put('/me/key-pair', backup)).data;
}

export async function fetchPasskeyCreationOptions(): Promise<PasskeyCreationOptions> {
  return (await apiClient.post('/me/passkeys/options')).data;
}

export async function postPasskey(request: AddPasskeyRequest): Promise<User> {
  return (await apiClient.post('/me/passkeys', request)).data;
}

export async function putPasskeyBackup(backup: PasskeyBackup): Promise<void> {
  await apiClient.put('/me/passkeys/private-key', backup);
}

export async function deletePasskey(passkeyId: string): Promise<User> {
  return (await apiClient.delete(`/me/passkeys/${passkeyId}`)).data;
}
