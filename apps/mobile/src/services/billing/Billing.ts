/* eslint-disable -- PLACEHOLDER */
export interface Billing {}
