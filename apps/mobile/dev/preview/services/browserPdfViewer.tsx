/* eslint-disable -- PLACEHOLDER */
import type { PdfViewer } from '@/services/pdfViewer/PdfViewer';

export const browserPdfViewer = {} as PdfViewer;
