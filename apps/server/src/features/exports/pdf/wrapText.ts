import { LineBreaker } from 'linebreak';
import { toPrintableText } from './fonts';
import { LINE_HEIGHT_RATIO, type TextStyle } from './styles';
import {
  ASCII_PATTERN,
  getEmbeddingLevels,
  reorderRuns,
  splitIntoRuns,
  type TextRun,
} from './textRuns';

/** Each span is a bidirectional isolate, so a label keeps its place before right-to-left text. */
export interface TextSpan {
  text: string;
  style: TextStyle;
}

interface MeasuredRun extends TextRun {
  width: number;
}

/** Runs from left to right. */
export type TextLine = MeasuredRun[];

/** Text between two line break opportunities. */
interface Word {
  runs: MeasuredRun[];
  endsLine: boolean;
}

const graphemeSegmenter = new Intl.Segmenter();

function selectFont(pdf: PDFKit.PDFDocument, { font, style }: TextRun): PDFKit.PDFDocument {
  return pdf.font(font).fontSize(style.size);
}

function measureRun(pdf: PDFKit.PDFDocument, run: TextRun): MeasuredRun {
  return { ...run, width: selectFont(pdf, run).widthOfString(run.text) };
}

export function getLineWidth(runs: MeasuredRun[]): number {
  return runs.reduce((width, run) => width + run.width, 0);
}

export function getLineHeight(line: TextLine): number {
  return LINE_HEIGHT_RATIO * Math.max(0, ...line.map((run) => run.style.size));
}

function splitIntoWords(pdf: PDFKit.PDFDocument, span: TextSpan): Word[] {
  const text = toPrintableText(span.text);
  const levels = getEmbeddingLevels(text);
  return [...new LineBreaker(text)].map(({ substring, position }) => {
    const wordLevels = levels.subarray(position - substring.length, position);
    const runs = splitIntoRuns(substring.replace('\n', ''), span.style, wordLevels);
    return { runs: runs.map((run) => measureRun(pdf, run)), endsLine: substring.endsWith('\n') };
  });
}

function splitIntoGraphemes(pdf: PDFKit.PDFDocument, { runs, endsLine }: Word): Word[] {
  const graphemes = runs.flatMap((run) =>
    Array.from(graphemeSegmenter.segment(run.text), ({ segment }) => ({
      runs: [measureRun(pdf, { ...run, text: segment })],
      endsLine: false,
    }))
  );
  return [...graphemes, { runs: [], endsLine }];
}

/** Joins adjacent ASCII words, so that a plain line costs one drawing call. */
function mergeRuns(runs: MeasuredRun[]): TextLine {
  const line: TextLine = [];
  for (const run of runs) {
    const previousRun = line.at(-1);
    if (
      previousRun?.font === run.font &&
      previousRun.style === run.style &&
      previousRun.text.endsWith(' ') &&
      ASCII_PATTERN.test(previousRun.text + run.text)
    ) {
      previousRun.text += run.text;
      previousRun.width += run.width;
    } else {
      line.push({ ...run });
    }
  }
  return line;
}

/** pdfkit's own wrapping has neither font fallback nor bidirectional ordering. */
export function wrapText(pdf: PDFKit.PDFDocument, spans: TextSpan[], maxWidth: number): TextLine[] {
  const words = spans
    .flatMap((span) => splitIntoWords(pdf, span))
    .flatMap((word) => (getLineWidth(word.runs) > maxWidth ? splitIntoGraphemes(pdf, word) : word));

  const lines: MeasuredRun[][] = [];
  let line: MeasuredRun[] = [];
  for (const { runs, endsLine } of words) {
    if (line.length > 0 && getLineWidth(line) + getLineWidth(runs) > maxWidth) {
      lines.push(line);
      line = [];
    }
    line.push(...runs);
    if (endsLine) {
      lines.push(line);
      line = [];
    }
  }
  if (line.length > 0) {
    lines.push(line);
  }
  return lines.map((runs) => mergeRuns(reorderRuns(runs)));
}

export function drawTextLine(
  pdf: PDFKit.PDFDocument,
  line: TextLine,
  left: number,
  baseline: number
): void {
  let runLeft = left;
  for (const run of line) {
    selectFont(pdf, run)
      .fillColor(run.style.color)
      .text(run.text, runLeft, baseline, { lineBreak: false, baseline: 'alphabetic' });
    runLeft += run.width;
  }
}
