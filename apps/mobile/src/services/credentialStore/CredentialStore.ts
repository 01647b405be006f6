export type CredentialName = 'sessionToken' | 'privateKey' | 'storageKey';

/** Secrets in the platform keychain. They never leave this device, not even in a backup. */
export interface CredentialStore {
  getCredential(name: CredentialName): Promise<string | null>;
  setCredential(name: CredentialName, value: string): Promise<void>;
  removeCredential(name: CredentialName): Promise<void>;
}
