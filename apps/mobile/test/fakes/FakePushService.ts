/* eslint-disable -- PLACEHOLDER */
export class FakePushService {}
