/* eslint-disable -- PLACEHOLDER */
export class FakePdfViewer {}
