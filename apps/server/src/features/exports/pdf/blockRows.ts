import { formatPhrasePrefix } from '@kinrelay/shared/exports/blockBuilders';
import type { DocumentBlock, Phrase } from '@kinrelay/shared/exports/documentModel';
import type { Cell, Row } from './PdfWriter';
import { CELL_INSET, CONTENT_WIDTH, TEXT_STYLES } from './styles';
import type { TextSpan } from './wrapText';

const VALUE_LEFT = 172;
const STEP_NUMBER_WIDTH = 18;
const ROW_PADDING = 1.5;

export function buildFullWidthCell(tag: Cell['tag'], spans: TextSpan[]): Cell {
  return { tag, spans, left: CELL_INSET, width: CONTENT_WIDTH - 2 * CELL_INSET };
}

function buildLabelCell(span: TextSpan): Cell {
  return { tag: 'Lbl', spans: [span], left: CELL_INSET, width: VALUE_LEFT - 2 * CELL_INSET };
}

function buildValueCell(spans: TextSpan[], left = VALUE_LEFT): Cell {
  return { tag: 'LBody', spans, left, width: CONTENT_WIDTH - left };
}

export function buildLineSpans(phrases: Phrase[]): TextSpan[] {
  return phrases.flatMap((phrase, index) => [
    { text: (index > 0 ? '  ·  ' : '') + formatPhrasePrefix(phrase), style: TEXT_STYLES.label },
    { text: phrase.text, style: TEXT_STYLES[phrase.emphasis ?? 'body'] },
  ]);
}

function buildStepRows(label: string, steps: string[]): Row[] {
  return steps.map((text, index) => {
    const number = { text: `${index + 1}.`, style: TEXT_STYLES.strong };
    const labelCells =
      index === 0 ? [buildLabelCell({ text: label, style: TEXT_STYLES.label })] : [];
    return {
      cells: [
        ...labelCells,
        { tag: 'Lbl', spans: [number], left: VALUE_LEFT, width: STEP_NUMBER_WIDTH },
        buildValueCell([{ text, style: TEXT_STYLES.body }], VALUE_LEFT + STEP_NUMBER_WIDTH),
      ],
      verticalPadding: ROW_PADDING / 2,
      keepsWithNext: index < steps.length - 1,
    };
  });
}

export function buildBlockRows(block: DocumentBlock): Row[] {
  const verticalPadding = ROW_PADDING;
  switch (block.type) {
    case 'subheading': {
      const cell = buildFullWidthCell('H3', [{ text: block.text, style: TEXT_STYLES.subheading }]);
      return [{ cells: [cell], marginTop: 3, keepsWithNext: true }];
    }
    case 'paragraph':
      return [{ cells: [buildFullWidthCell('P', buildLineSpans([block]))], verticalPadding }];
    case 'fact': {
      const { label, ...phrase } = block;
      const labelCell = buildLabelCell({ text: label, style: TEXT_STYLES.label });
      return [{ cells: [labelCell, buildValueCell(buildLineSpans([phrase]))], verticalPadding }];
    }
    case 'steps':
      return buildStepRows(block.label, block.steps);
    case 'entry': {
      const lineBreak = { text: '\n', style: TEXT_STYLES.body };
      const spans = block.lines.flatMap((line) => [...buildLineSpans(line), lineBreak]);
      const titleCell = buildLabelCell({ text: block.title, style: TEXT_STYLES.strong });
      return [{ cells: [titleCell, buildValueCell(spans)], verticalPadding }];
    }
  }
}
