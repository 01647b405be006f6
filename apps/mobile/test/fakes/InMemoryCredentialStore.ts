export class InMemoryCredentialStore {
  credentials = new Map();

  async getCredential(name) {
    return this.credentials.get(name) ?? null;
  }

  async setCredential(name, value) {
    this.credentials.set(name, value);
  }

  async removeCredential(name) {
    this.credentials.delete(name);
  }
}
