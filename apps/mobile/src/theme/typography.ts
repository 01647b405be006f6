// Each weight is its own family: the file name on Android and the PostScript name on iOS.
const REGULAR = 'AtkinsonHyperlegibleNext-Regular';
const MEDIUM = 'AtkinsonHyperlegibleNext-Medium';
const SEMIBOLD = 'AtkinsonHyperlegibleNext-SemiBold';
const BOLD = 'AtkinsonHyperlegibleNext-Bold';

const BODY_FONT_SIZE = 16;

export type TextVariant =
  | 'display'
  | 'pageTitle'
  | 'dialogTitle'
  | 'barTitle'
  | 'cardTitle'
  | 'body'
  | 'label'
  | 'secondary'
  | 'caption';

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export type Typography = Record<TextVariant, FontStyle>;

/** `textScale` is the app's own setting. The system's text size multiplies the result. */
export function createTypography(textScale: number): Typography {
  function createStyle(fontFamily: string, fontSize: number, lineHeight: number): FontStyle {
    // As on both platforms, a title grows by as many points as body text, so long words still fit.
    const scale = 1 + (textScale - 1) * Math.min(1, BODY_FONT_SIZE / fontSize);
    return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  }
  return {
    display: createStyle(BOLD, 32, 40),
    pageTitle: createStyle(BOLD, 24, 32),
    dialogTitle: createStyle(SEMIBOLD, 20, 28),
    barTitle: createStyle(SEMIBOLD, 18, 26),
    cardTitle: createStyle(SEMIBOLD, 16, 24),
    body: createStyle(REGULAR, BODY_FONT_SIZE, 24),
    label: createStyle(SEMIBOLD, 14, 20),
    secondary: createStyle(REGULAR, 14, 20),
    caption: createStyle(MEDIUM, 12, 16),
  };
}
