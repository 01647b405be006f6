/* eslint-disable -- PLACEHOLDER */
/** Asks for the second factor in a dialog. Resolves to false when the user cancels. */
export async function requestReverification(): Promise<boolean> {
  return false;
}

/** Runs `action`. On `reverification_required` it asks for the second factor and runs it again. */
export async function runWithReverification<Result>(
  action: () => Promise<Result>
): Promise<Result> {
  return action();
}
