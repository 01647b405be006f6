import type { Font } from 'fontkit';

declare global {
  namespace PDFKit.Mixins {
    /** pdfkit 0.22 accepts a parsed font, which @types/pdfkit 0.17 does not declare. */
    interface PDFFont {
      font(src: Font): this;
    }
  }
}
