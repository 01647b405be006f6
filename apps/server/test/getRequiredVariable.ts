/** A service test fails, and never skips, when its service is not configured. */
export function getRequiredVariable(name) {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is not set. Run: .ci/with-services npm run test:services`);
  }
  return value;
}
