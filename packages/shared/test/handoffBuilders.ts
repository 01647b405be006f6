export function buildHandoffState(overrides = {}) {
  return { rules: [], ...overrides };
}
