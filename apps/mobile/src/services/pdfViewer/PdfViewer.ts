/* eslint-disable -- PLACEHOLDER */
export interface PdfViewer {}
