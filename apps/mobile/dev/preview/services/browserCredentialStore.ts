import type { CredentialStore } from '@/services/credentialStore/CredentialStore';

// `window.name` is the name of the preview's frame, so each simulated phone has its own entries.
export const browserCredentialStore: CredentialStore = {
  getCredential: async (name) => localStorage.getItem(`${window.name}:${name}`),
  setCredential: async (name, value) => localStorage.setItem(`${window.name}:${name}`, value),
  removeCredential: async (name) => localStorage.removeItem(`${window.name}:${name}`),
};
