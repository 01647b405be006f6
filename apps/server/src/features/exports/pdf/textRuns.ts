import createBidi from 'bidi-js';
import type { Font } from 'fontkit';
import { findFont } from './fonts';
import type { TextStyle } from './styles';

/** Text that pdfkit can draw in one call: one font, one style and one direction. */
export interface TextRun {
  text: string;
  style: TextStyle;
  font: Font;
  /** The embedding level of the Unicode Bidirectional Algorithm. Odd levels run right to left. */
  level: number;
}

export const ASCII_PATTERN = /^[ -~]*$/;

/**
 * Matches right-to-left letters, other letters, or any one character. fontkit reverses every run
 * of a right-to-left script, digits included, so a digit or symbol must be a run of its own.
 */
const RUN_PATTERN =
  /(?:(?=[\p{L}\p{M}])[\p{scx=Arabic}\p{scx=Hebrew}\p{scx=Nko}])+|(?:(?![\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Nko}])[\p{L}\p{M}])+|./gsu;

const bidi = createBidi();

/** Returns the embedding level of each UTF-16 code unit of `text`. */
export function getEmbeddingLevels(text: string): Uint8Array {
  return ASCII_PATTERN.test(text)
    ? new Uint8Array(text.length)
    : bidi.getEmbeddingLevels(text).levels;
}

function assignFonts(text: string, style: TextStyle, level: number): TextRun[] {
  const font = findFont(text, style.isBold);
  if (font) {
    return [{ text, style, font, level }];
  }
  return [...text].map((character) => {
    const characterFont = findFont(character, style.isBold) ?? findFont(character);
    if (!characterFont) {
      throw new Error('text has a character with no font; pass it through toPrintableText');
    }
    return { text: character, style, font: characterFont, level };
  });
}

function mirrorCharacter(text: string): string {
  const mirroredText = bidi.getMirroredCharacter(text);
  return mirroredText && findFont(mirroredText) ? mirroredText : text;
}

/** Splits `word` into runs in logical order. `levels` holds the levels of its code units. */
export function splitIntoRuns(word: string, style: TextStyle, levels: Uint8Array): TextRun[] {
  if (ASCII_PATTERN.test(word) && levels.every((level) => level === 0)) {
    return assignFonts(word, style, 0);
  }
  return [...word.matchAll(RUN_PATTERN)].flatMap(({ 0: text, index }) => {
    const level = levels[index] ?? 0;
    return assignFonts(level % 2 === 1 ? mirrorCharacter(text) : text, style, level);
  });
}

/** Returns the runs of one line from left to right, by rule L2 of the Bidirectional Algorithm. */
export function reorderRuns<Run extends TextRun>(runs: Run[], level = 0): Run[] {
  const groups: Run[][] = [];
  let nestedRuns: Run[] = [];
  for (const [index, run] of runs.entries()) {
    if (run.level === level) {
      groups.push([run]);
      continue;
    }
    nestedRuns.push(run);
    if ((runs[index + 1]?.level ?? level) === level) {
      groups.push(reorderRuns(nestedRuns, level + 1));
      nestedRuns = [];
    }
  }
  return (level % 2 === 1 ? groups.reverse() : groups).flat();
}
