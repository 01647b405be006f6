/* eslint-disable -- PLACEHOLDER */
export class FakeDocumentPicker {}
