export interface TextStyle {
  /** In points, like every length of the PDF. */
  size: number;
  color: string;
  isBold?: boolean;
}

export const COLORS = {
  text: '#0F172A',
  mutedText: '#475569',
  rule: '#CBD5E1',
  primary: '#115E59',
  primaryContainer: '#DDF4F0',
  urgent: '#B91C1C',
  onUrgent: '#FFFFFF',
};

/** US Letter. */
export const PAGE = { width: 612, height: 792, margin: 36 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const CELL_INSET = 6;
export const LINE_HEIGHT_RATIO = 1.24;

const BODY_SIZE = 9.5;

export const TEXT_STYLES = {
  personName: { size: 22, color: COLORS.text, isBold: true },
  letterHeading: { size: 14, color: COLORS.primary, isBold: true },
  heading: { size: 11, color: COLORS.primary, isBold: true },
  urgentHeading: { size: 11, color: COLORS.onUrgent, isBold: true },
  subheading: { size: BODY_SIZE, color: COLORS.primary, isBold: true },
  prose: { size: 11, color: COLORS.text },
  body: { size: BODY_SIZE, color: COLORS.text },
  label: { size: BODY_SIZE, color: COLORS.mutedText },
  missing: { size: BODY_SIZE, color: COLORS.mutedText },
  strong: { size: BODY_SIZE, color: COLORS.text, isBold: true },
  urgent: { size: BODY_SIZE, color: COLORS.urgent, isBold: true },
  footer: { size: 8, color: COLORS.mutedText },
  strongFooter: { size: 8, color: COLORS.text, isBold: true },
} satisfies Record<string, TextStyle>;
