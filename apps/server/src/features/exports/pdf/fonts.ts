import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont, type Font } from 'fontkit';

const GOOGLE_FONTS = '@expo-google-fonts';

/** In fallback order. A file is read when a character first needs it, so large ones come last. */
const FONT_FAMILIES: { regular: string; bold?: string }[] = [
  {
    regular: `${GOOGLE_FONTS}/atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf`,
    bold: `${GOOGLE_FONTS}/atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf`,
  },
  {
    regular: `${GOOGLE_FONTS}/noto-sans/400Regular/NotoSans_400Regular.ttf`,
    bold: `${GOOGLE_FONTS}/noto-sans/700Bold/NotoSans_700Bold.ttf`,
  },
  {
    regular: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
    bold: 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
  },
  { regular: `${GOOGLE_FONTS}/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf` },
  { regular: `${GOOGLE_FONTS}/noto-sans-bengali/400Regular/NotoSansBengali_400Regular.ttf` },
  { regular: `${GOOGLE_FONTS}/noto-sans-gujarati/400Regular/NotoSansGujarati_400Regular.ttf` },
  { regular: `${GOOGLE_FONTS}/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf` },
  { regular: `${GOOGLE_FONTS}/noto-sans-ethiopic/400Regular/NotoSansEthiopic_400Regular.ttf` },
  { regular: `${GOOGLE_FONTS}/noto-emoji/400Regular/NotoEmoji_400Regular.ttf` },
  { regular: `${GOOGLE_FONTS}/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf` },
  { regular: `${GOOGLE_FONTS}/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf` },
];

/** Joiners, direction marks and variation selectors need no glyph. */
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

/** Parsed fonts are shared by every PDF: parsing one costs more than laying out a page. */
const fontByPath = new Map<string, Font>();

const resolvePath = createRequire(import.meta.url).resolve;

function loadFont(path: string): Font {
  const font = fontByPath.get(path) ?? (parseFont(readFileSync(resolvePath(path))) as Font);
  fontByPath.set(path, font);
  return font;
}

function getCodePoint(character: string): number {
  return character.codePointAt(0) ?? 0;
}

/** Returns the first font that has every character of `text`. */
export function findFont(text: string, isBold = false): Font | undefined {
  const codePoints = Array.from(text.replace(INVISIBLE_PATTERN, ''), getCodePoint);
  for (const { regular, bold = regular } of FONT_FAMILIES) {
    const font = loadFont(isBold ? bold : regular);
    if (codePoints.every((codePoint) => font.hasGlyphForCodePoint(codePoint))) {
      return font;
    }
  }
  return undefined;
}

function formatCodePoint(character: string): string {
  const hexadecimal = getCodePoint(character).toString(16).toUpperCase();
  return `[U+${hexadecimal.padStart(4, '0')}]`;
}

/** Normalizes white space, and replaces each character that no font has with its code point. */
export function toPrintableText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replaceAll('\t', ' ')
    .replace(/[^\n -~]/gu, (character) =>
      findFont(character) ? character : formatCodePoint(character)
    );
}
