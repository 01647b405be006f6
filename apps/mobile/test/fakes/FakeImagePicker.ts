/* eslint-disable -- PLACEHOLDER */
export class FakeImagePicker {}
