import { formatPhrasePrefix } from '@kinrelay/shared/exports/blockBuilders';
import type { CareDocument } from '@kinrelay/shared/exports/documentModel';
import { buildLineSpans } from './blockRows';
import type { Cell, MeasuredRow, PdfWriter } from './PdfWriter';
import { CELL_INSET, CONTENT_WIDTH, PAGE, TEXT_STYLES } from './styles';

const PHOTO_SIZE = 66;
const PHOTO_GAP = 12;
const BRAND_WIDTH = 110;
const FOOTER_RIGHT_WIDTH = 180;
const FOOTER_BOTTOM = PAGE.height - 20;
const FOOTER_GAP = 4;

function drawPhoto(
  { pdf }: PdfWriter,
  parent: PDFKit.PDFStructureElement,
  personName: string,
  photo: Buffer
): void {
  const figure = pdf.struct('Figure', { alt: `Photo of ${personName}` }, () => {
    pdf.save().roundedRect(PAGE.margin, PAGE.margin, PHOTO_SIZE, PHOTO_SIZE, 8).clip();
    pdf.image(photo, PAGE.margin, PAGE.margin, { cover: [PHOTO_SIZE, PHOTO_SIZE] }).restore();
  });
  parent.add(figure);
}

export function drawHeader(
  writer: PdfWriter,
  parent: PDFKit.PDFStructureElement,
  document: CareDocument,
  photo: Buffer | null
): void {
  const { title, personName, birthDate, identityPhrases, dateText } = document;
  const left = photo ? PHOTO_SIZE + PHOTO_GAP : CELL_INSET;
  const width = CONTENT_WIDTH - left;
  const titleCell: Cell = {
    tag: 'H1',
    spans: [
      { text: `${title}\n`, style: TEXT_STYLES.heading },
      { text: personName, style: TEXT_STYLES.personName },
    ],
    left,
    width: width - BRAND_WIDTH,
  };
  const brandCell: Cell = {
    tag: 'P',
    spans: [
      { text: 'Kinrelay\n', style: TEXT_STYLES.heading },
      { text: dateText, style: TEXT_STYLES.label },
    ],
    left: CONTENT_WIDTH - BRAND_WIDTH,
    width: BRAND_WIDTH,
    isRightAligned: true,
  };
  const identityCell: Cell = {
    tag: 'P',
    spans: buildLineSpans([birthDate, ...identityPhrases]),
    left,
    width,
  };

  if (photo) {
    drawPhoto(writer, parent, personName, photo);
  }
  writer.drawRow(writer.measureRow({ cells: [titleCell, brandCell], verticalPadding: 3 }), parent);
  writer.drawRow(writer.measureRow({ cells: [identityCell] }), parent);
  writer.moveDown(Math.max(0, PAGE.margin + PHOTO_SIZE - writer.cursor.top));
}

function measureFooter(writer: PdfWriter, document: CareDocument, pageText: string): MeasuredRow {
  const { personName, birthDate, dateText, reviewText, disclaimer } = document;
  const { footer, strongFooter } = TEXT_STYLES;
  const leftWidth = CONTENT_WIDTH - FOOTER_RIGHT_WIDTH;
  const identitySpans = [
    // Line breaks in a name could make the footer taller than the page.
    { text: personName.replace(/[\s\u0085]+/g, ' '), style: strongFooter },
    { text: ` · ${formatPhrasePrefix(birthDate)}${birthDate.text}\n`, style: strongFooter },
    { text: `Printed from Kinrelay on ${dateText} · ${reviewText}`, style: footer },
  ];
  const pageSpans = [
    { text: `${pageText}\n`, style: strongFooter },
    { text: disclaimer, style: footer },
  ];
  return writer.measureRow({
    cells: [
      { tag: 'P', spans: identitySpans, left: 0, width: leftWidth },
      {
        tag: 'P',
        spans: pageSpans,
        left: leftWidth,
        width: FOOTER_RIGHT_WIDTH,
        isRightAligned: true,
      },
    ],
    verticalPadding: FOOTER_GAP,
    hasTopRule: true,
  });
}

export function reserveFooterSpace(writer: PdfWriter, document: CareDocument): void {
  writer.contentBottom =
    FOOTER_BOTTOM - measureFooter(writer, document, 'Page').height - FOOTER_GAP;
}

/** Runs last, when the page count is known. */
export function drawFooters(writer: PdfWriter, document: CareDocument): void {
  const pageCount = writer.pdf.bufferedPageRange().count;
  writer.contentBottom = PAGE.height;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const footer = measureFooter(writer, document, `Page ${pageIndex + 1} of ${pageCount}`);
    writer.moveCursor({ pageIndex, top: FOOTER_BOTTOM - footer.height });
    writer.drawRow(footer);
  }
}
