export function buildRecordKeyState(overrides = {}) {
  return { keyVersion: 0, wrappedKey: null, ...overrides };
}
