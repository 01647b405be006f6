import { setImmediate } from 'node:timers/promises';
import type { DocumentSection } from '@kinrelay/shared/exports/documentModel';
import { buildBlockRows, buildFullWidthCell } from './blockRows';
import type { Cell, MeasuredRow, PdfWriter, Row } from './PdfWriter';
import { COLORS, TEXT_STYLES } from './styles';

/** Rows that are taller than this together are split across pages. */
const MAX_UNBROKEN_HEIGHT = 220;

function buildHeadingRow(text: string, isUrgent = false): Row {
  const style = isUrgent ? TEXT_STYLES.urgentHeading : TEXT_STYLES.heading;
  return {
    cells: [buildFullWidthCell('H2', [{ text, style }])],
    fillColor: isUrgent ? COLORS.urgent : COLORS.primaryContainer,
    marginTop: 6,
    verticalPadding: 1.5,
    keepsWithNext: true,
  };
}

/** Returns the height of `rows[startIndex]` and of the rows that must share its page. */
function getUnbrokenHeight(rows: MeasuredRow[], startIndex: number): number {
  let height = 0;
  for (let index = startIndex; height < MAX_UNBROKEN_HEIGHT; index += 1) {
    const row = rows[index];
    height += (row?.marginTop ?? 0) + (row?.height ?? 0);
    if (!row?.keepsWithNext) {
      break;
    }
  }
  return Math.min(height, MAX_UNBROKEN_HEIGHT);
}

function buildSectionRows({ blocks }: DocumentSection): Row[] {
  return blocks.flatMap((block, blockIndex) => {
    const previousType = blocks[blockIndex - 1]?.type ?? 'subheading';
    const isSeparated = block.type !== 'subheading' && previousType !== 'subheading';
    return buildBlockRows(block).map((row, rowIndex) => ({
      ...row,
      hasTopRule: isSeparated && rowIndex === 0,
    }));
  });
}

function hasTag(row: Row, tag: Cell['tag']): boolean {
  return row.cells.some((cell) => cell.tag === tag);
}

/**
 * Returns the index of the page on which `section` starts. It yields to the event loop between
 * rows, so that a very long record does not delay other requests.
 */
export async function drawSection(
  writer: PdfWriter,
  parent: PDFKit.PDFStructureElement,
  section: DocumentSection,
  restyleRow: (row: Row) => Row = (row) => row
): Promise<number> {
  const { key, title, isUrgent } = section;
  const measureRow = (row: Row): MeasuredRow => writer.measureRow(restyleRow(row));
  const heading = measureRow(buildHeadingRow(title, isUrgent));
  const rows: MeasuredRow[] = [];
  for (const row of buildSectionRows(section)) {
    rows.push(measureRow(row));
    await setImmediate();
  }

  if (!writer.hasSpace(getUnbrokenHeight([heading, ...rows], 0))) {
    writer.startNextPage();
  }
  const { pageIndex } = writer.cursor;
  const sectionElement = writer.addElement(parent, 'Sect');
  writer.pdf.outline.addItem(title);
  writer.pdf.addNamedDestination(key);
  writer.drawRow(heading, sectionElement);

  let listElement: PDFKit.PDFStructureElement | undefined;
  let subheading: MeasuredRow | undefined;
  for (const [index, row] of rows.entries()) {
    subheading = hasTag(row, 'H3') ? row : subheading;
    const followsKeptRow = (rows[index - 1] ?? heading).keepsWithNext;
    if (!followsKeptRow && !writer.hasSpace(getUnbrokenHeight(rows, index))) {
      writer.startNextPage();
      writer.drawRow(measureRow(buildHeadingRow(`${title} (continued)`, isUrgent)));
      // Without its subheading, a stopped or rescue medication would read as a daily one.
      if (subheading && subheading !== row) {
        writer.drawRow(subheading);
      }
      row.hasTopRule = false;
    }
    listElement = hasTag(row, 'LBody')
      ? (listElement ?? writer.addElement(sectionElement, 'L'))
      : undefined;
    writer.drawRow(row, listElement ? writer.addElement(listElement, 'LI') : sectionElement);
    await setImmediate();
  }
  return pageIndex;
}
