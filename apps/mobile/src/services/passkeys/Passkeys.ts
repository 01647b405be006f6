/* eslint-disable -- PLACEHOLDER */
export interface Passkeys {}
