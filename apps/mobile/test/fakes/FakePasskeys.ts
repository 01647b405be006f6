/* eslint-disable -- PLACEHOLDER */
export class FakePasskeys {}
