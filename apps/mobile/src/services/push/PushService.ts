/* eslint-disable -- PLACEHOLDER */
export interface PushService {}
