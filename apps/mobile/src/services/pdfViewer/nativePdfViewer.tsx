/* eslint-disable -- PLACEHOLDER */
import type { PdfViewer } from './PdfViewer';

export const nativePdfViewer = {} as PdfViewer;
