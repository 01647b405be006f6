/* eslint-disable -- PLACEHOLDER */
/** Runs at start-up, after the stores are hydrated: reads the cached records from disk. */
export async function loadRecordCache(): Promise<void> {}
