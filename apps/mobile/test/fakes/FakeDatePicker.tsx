/* eslint-disable -- PLACEHOLDER */
export class FakeDatePicker {}
