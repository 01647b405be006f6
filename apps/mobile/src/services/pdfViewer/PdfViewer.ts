import type { ComponentType } from 'react';

export interface PdfViewProps {
  /** A local file, from `FileCache.getFileUri`. */
  uri: string;
  label: string;
  onError: () => void;
}

export interface PdfViewer {
  /** Fills its parent. */
  View: ComponentType<PdfViewProps>;
}
