export function buildRecordKeyState(overrides = {}) {
  return { keyVersion: 0, wrappedKey: null, holderCount: 0, pendingRecipients: [], ...overrides };
}
