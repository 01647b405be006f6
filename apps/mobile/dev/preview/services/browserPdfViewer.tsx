import type { PdfViewer } from '@/services/pdfViewer/PdfViewer';

export const browserPdfViewer: PdfViewer = {
  View: ({ uri, label }) => (
    <iframe src={`${uri}#toolbar=0&view=FitH`} title={label} style={{ flex: 1, border: 0 }} />
  ),
};
