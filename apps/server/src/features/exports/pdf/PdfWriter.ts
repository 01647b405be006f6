import { COLORS, CONTENT_WIDTH, PAGE } from './styles';
import {
  drawTextLine,
  getLineHeight,
  getLineWidth,
  wrapText,
  type TextLine,
  type TextSpan,
} from './wrapText';

export interface Cell {
  /** The PDF structure type. */
  tag: 'H1' | 'H2' | 'H3' | 'P' | 'Lbl' | 'LBody';
  spans: TextSpan[];
  /** Measured from the left margin. */
  left: number;
  width: number;
  isRightAligned?: boolean;
}

export interface Row {
  cells: Cell[];
  marginTop?: number;
  verticalPadding?: number;
  fillColor?: string;
  hasTopRule?: boolean;
  keepsWithNext?: boolean;
}

interface MeasuredCell extends Cell {
  lines: TextLine[];
}

export interface MeasuredRow extends Row {
  cells: MeasuredCell[];
  /** Includes the padding and excludes `marginTop`. */
  height: number;
}

export interface Cursor {
  pageIndex: number;
  top: number;
}

const BASELINE_RATIO = 0.77;

/** Draws rows of cells down the pages. A cell that is taller than a page continues on the next. */
export class PdfWriter {
  cursor: Cursor = { pageIndex: 0, top: PAGE.margin };
  /** No row is drawn below this. */
  contentBottom = PAGE.height - PAGE.margin;

  constructor(readonly pdf: PDFKit.PDFDocument) {}

  moveCursor(cursor: Cursor): void {
    if (cursor.pageIndex === this.pdf.bufferedPageRange().count) {
      this.pdf.addPage();
    }
    this.pdf.switchToPage(cursor.pageIndex);
    this.cursor = cursor;
  }

  moveDown(distance: number): void {
    this.cursor = { ...this.cursor, top: this.cursor.top + distance };
  }

  startNextPage(): void {
    this.moveCursor({ pageIndex: this.cursor.pageIndex + 1, top: PAGE.margin });
  }

  hasSpace(height: number): boolean {
    return this.cursor.top + height <= this.contentBottom;
  }

  measureRow(row: Row): MeasuredRow {
    const cells = row.cells.map((cell) => ({
      ...cell,
      lines: wrapText(this.pdf, cell.spans, cell.width),
    }));
    const textHeight = Math.max(
      ...cells.map((cell) => cell.lines.reduce((height, line) => height + getLineHeight(line), 0))
    );
    return { ...row, cells, height: textHeight + 2 * (row.verticalPadding ?? 0) };
  }

  /** Tags each cell under `parent`. With no `parent` the row is an artifact, which readers skip. */
  drawRow(row: MeasuredRow, parent?: PDFKit.PDFStructureElement): void {
    const { marginTop = 0, verticalPadding = 0 } = row;
    this.moveDown(this.cursor.top === PAGE.margin ? 0 : marginTop);
    this.drawDecoration(row);
    this.moveDown(verticalPadding);

    const start = this.cursor;
    let end = start;
    for (const cell of row.cells.filter(({ lines }) => lines.length > 0)) {
      this.moveCursor(start);
      this.drawCell(cell, parent && this.addElement(parent, cell.tag));
      const { pageIndex, top } = this.cursor;
      if (pageIndex > end.pageIndex || (pageIndex === end.pageIndex && top > end.top)) {
        end = this.cursor;
      }
    }
    this.moveCursor(end);
    this.moveDown(verticalPadding);
  }

  addElement(parent: PDFKit.PDFStructureElement, tag: string): PDFKit.PDFStructureElement {
    const element = this.pdf.struct(tag);
    parent.add(element);
    return element;
  }

  private drawDecoration({ fillColor, hasTopRule, height }: MeasuredRow): void {
    const { pdf, cursor } = this;
    if (fillColor) {
      pdf.markContent('Artifact', { type: 'Layout' });
      pdf.roundedRect(PAGE.margin, cursor.top, CONTENT_WIDTH, height, 3).fill(fillColor);
      pdf.endMarkedContent();
    }
    if (hasTopRule) {
      pdf.markContent('Artifact', { type: 'Layout' });
      pdf.moveTo(PAGE.margin, cursor.top).lineTo(PAGE.margin + CONTENT_WIDTH, cursor.top);
      pdf.lineWidth(0.4).stroke(COLORS.rule).endMarkedContent();
    }
  }

  private drawCell(cell: MeasuredCell, element?: PDFKit.PDFStructureElement): void {
    for (const line of cell.lines) {
      const lineHeight = getLineHeight(line);
      if (!this.hasSpace(lineHeight)) {
        this.startNextPage();
      }
      if (element) {
        element.add(this.pdf.markStructureContent(cell.tag));
      } else {
        this.pdf.markContent('Artifact', { type: 'Pagination' });
      }
      const indent = cell.isRightAligned ? cell.width - getLineWidth(line) : 0;
      const baseline = this.cursor.top + BASELINE_RATIO * lineHeight;
      drawTextLine(this.pdf, line, PAGE.margin + cell.left + indent, baseline);
      this.pdf.endMarkedContent();
      this.moveDown(lineHeight);
    }
  }
}
