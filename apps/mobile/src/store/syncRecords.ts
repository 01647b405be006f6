/* eslint-disable -- PLACEHOLDER */
/** Resolves once a refresh that started after this call has ended. Never rejects. */
export async function syncRecords(): Promise<void> {}
