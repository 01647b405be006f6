import type { DocumentSection } from '@kinrelay/shared/exports/documentModel';
import { buildFullWidthCell } from './blockRows';
import { drawSection } from './drawSection';
import type { MeasuredRow, PdfWriter, Row } from './PdfWriter';
import { CELL_INSET, CONTENT_WIDTH, PAGE, TEXT_STYLES } from './styles';

const PAGE_NUMBER_WIDTH = 40;
const HEADING_MARGIN = 18;
const TEXT_SCALE = 1.1;
const SPACING_SCALE = 2.5;

/** A sheet is dense so that it fits two pages. A letter is read at length. */
function enlargeRow({ cells, marginTop = 0, verticalPadding = 0, ...row }: Row): Row {
  return {
    ...row,
    marginTop: marginTop * SPACING_SCALE,
    verticalPadding: verticalPadding * SPACING_SCALE,
    cells: cells.map((cell) => ({
      ...cell,
      spans: cell.spans.map(({ text, style }) => ({
        text,
        style: { ...style, size: style.size * TEXT_SCALE },
      })),
    })),
  };
}

function measureHeading(writer: PdfWriter, text: string): MeasuredRow {
  const cell = buildFullWidthCell('H2', [{ text, style: TEXT_STYLES.letterHeading }]);
  return writer.measureRow({ cells: [cell], marginTop: HEADING_MARGIN, verticalPadding: 4 });
}

function drawOpening(
  writer: PdfWriter,
  parent: PDFKit.PDFStructureElement,
  opening: DocumentSection
): void {
  const element = writer.addElement(parent, 'Sect');
  writer.drawRow(measureHeading(writer, opening.title), element);
  for (const { text } of opening.blocks.filter((block) => block.type === 'paragraph')) {
    const cell = buildFullWidthCell('P', [{ text, style: TEXT_STYLES.prose }]);
    writer.drawRow(writer.measureRow({ cells: [cell], verticalPadding: 4 }), element);
  }
}

function measureContentsRow(writer: PdfWriter, title: string, pageIndex: number): MeasuredRow {
  const style = TEXT_STYLES.prose;
  const numberLeft = CONTENT_WIDTH - CELL_INSET - PAGE_NUMBER_WIDTH;
  const numberSpans = [{ text: String(pageIndex + 1), style }];
  return writer.measureRow({
    cells: [
      {
        tag: 'P',
        spans: [{ text: title, style }],
        left: CELL_INSET,
        width: numberLeft - CELL_INSET,
      },
      {
        tag: 'P',
        spans: numberSpans,
        left: numberLeft,
        width: PAGE_NUMBER_WIDTH,
        isRightAligned: true,
      },
    ],
    verticalPadding: 2.5,
    hasTopRule: true,
  });
}

/** Draws the first of `sections` as prose, then a table of contents, then the others. */
export async function drawLetter(
  writer: PdfWriter,
  parent: PDFKit.PDFStructureElement,
  [opening, ...chapters]: DocumentSection[]
): Promise<void> {
  if (opening) {
    drawOpening(writer, parent, opening);
  }

  // The contents keep their place now and are drawn last, when the page numbers are known.
  const heading = measureHeading(writer, 'Contents');
  const contentsHeight = chapters.reduce(
    (height, { title }) => height + measureContentsRow(writer, title, 0).height,
    HEADING_MARGIN + heading.height
  );
  if (!writer.hasSpace(contentsHeight)) {
    writer.startNextPage();
  }
  writer.drawRow(heading, parent);
  const contentsElement = writer.addElement(parent, 'TOC');
  const contentsCursor = writer.cursor;

  writer.startNextPage();
  const entries = [];
  for (const chapter of chapters) {
    const pageIndex = await drawSection(writer, parent, chapter, enlargeRow);
    entries.push({ key: chapter.key, row: measureContentsRow(writer, chapter.title, pageIndex) });
  }

  writer.moveCursor(contentsCursor);
  for (const { key, row } of entries) {
    writer.pdf.goTo(PAGE.margin, writer.cursor.top, CONTENT_WIDTH, row.height, key);
    writer.drawRow(row, writer.addElement(contentsElement, 'TOCI'));
  }
}
