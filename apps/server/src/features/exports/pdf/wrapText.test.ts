import PDFDocument from 'pdfkit';
import { expect, it } from 'vitest';
import { TEXT_STYLES } from './styles';
import { wrapText } from './wrapText';

/** Returns each line's runs from left to right. fontkit reverses the letters inside a run. */
function getVisualLines(...texts) {
  const spans = texts.map((text) => ({ text, style: TEXT_STYLES.body }));
  return wrapText(new PDFDocument(), spans, 400).map((line) =>
    line.map((run) => run.text).join('')
  );
}

it.each([
  ['תן 25 ביום', 'ביום 25 תן'],
  ['أعط ١٥ ملغ', 'ملغ ١٥ أعط'],
  ['תן (Keppra 500) ביום', 'ביום (Keppra 500) תן'],
])('reverses the words of %s but not its digits', (text, expectedLine) => {
  expect(getVisualLines(text)).toEqual([expectedLine]);
});

it('keeps a label to the left of right-to-left text', () => {
  expect(getVisualLines('Dose: ', 'תן 25')).toEqual(['Dose: 25 תן']);
});

it('keeps blank lines and accepts CRLF line endings', () => {
  expect(getVisualLines('one\r\n\r\ntwo\tthree')).toEqual(['one', '', 'two three']);
});
