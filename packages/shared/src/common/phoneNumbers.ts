// A phone's keypad has no letters. Its pause and wait keys type "," and ";" before an extension.
const NUMBER_PATTERN =
  /(\+?\(?\d[\d\s().\-‐-―]*)(?:(?:,?\s*(?:extension|ext\.?|x|#)\s*|[,;]+(?=\d{1,6}$))(\d+))?/i;

/** Returns a `tel:` URL for the first number in `phone`. A comma pauses before the extension. */
export function getDialUrl(phone: string): string | null {
  const [, number, extension] = NUMBER_PATTERN.exec(phone.normalize('NFKC')) ?? [];
  if (!number) {
    return null;
  }
  // "+44 (0)20 …" shows a trunk prefix that is not dialed after the country code.
  const digits = number.replace('(0)', '').replace(/[^\d+]/g, '');
  return extension ? `tel:${digits},${extension}` : `tel:${digits}`;
}
