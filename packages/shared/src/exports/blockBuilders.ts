import { NOT_ANSWERED_TEXT } from '../records/formatFields';
import type { DocumentBlock, DocumentSection, Phrase } from './documentModel';

type OptionalText = string | null | undefined;
type PhraseOptions = Omit<Phrase, 'text'>;

/** Returns `null` for blank `text`. */
export function buildPhrase(text: OptionalText, options: PhraseOptions = {}): Phrase | null {
  return text?.trim() ? { ...options, text: text.trim() } : null;
}

/** For a value whose absence the reader must notice. */
export function buildUnansweredPhrase(label: string): Phrase {
  return { label, text: NOT_ANSWERED_TEXT, emphasis: 'missing' };
}

/** Leaves out `null` phrases and the lines that have no other. */
export function buildEntry(title: string, lines: (Phrase | null)[][]): DocumentBlock {
  return {
    type: 'entry',
    title,
    lines: lines
      .map((line) => line.filter((phrase) => phrase !== null))
      .filter((line) => line.length > 0),
  };
}

/** Returns no blocks when there are no `entries`. */
export function addSubheading(text: string, entries: DocumentBlock[]): DocumentBlock[] {
  return entries.length > 0 ? [{ type: 'subheading', text }, ...entries] : [];
}

export function buildMissingBlock(text: string): DocumentBlock {
  return { type: 'paragraph', text, emphasis: 'missing' };
}

export function fillEmptyBlocks(
  blocks: DocumentBlock[],
  emptyText: string = NOT_ANSWERED_TEXT
): DocumentBlock[] {
  return blocks.length > 0 ? blocks : [buildMissingBlock(emptyText)];
}

/** Returns the label as it precedes the text on one line, such as "Dose: ". */
export function formatPhrasePrefix({ label }: Phrase): string {
  if (!label) {
    return '';
  }
  return label.endsWith('?') ? `${label} ` : `${label}: `;
}

export function appendBlocks(section: DocumentSection, blocks: DocumentBlock[]): DocumentSection {
  return { ...section, blocks: [...section.blocks, ...blocks] };
}

/** Returns no blocks for blank `text`. */
export function buildParagraphs(text: OptionalText): DocumentBlock[] {
  return text?.trim() ? [{ type: 'paragraph', text: text.trim() }] : [];
}
