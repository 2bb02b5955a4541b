export const COLORS = {
  ink: '#101828',
  inkSubtle: '#646E80',
  brand: '#0A3A6B',
  accent: '#F5B425',
  done: '#17663A',
  panel: '#F3F5F8',
  outline: '#8B95A5',
  outlineVariant: '#E2E6EC',
};

export const DEFAULT_STYLE = {
  font: 'Inter',
  fontSize: 10,
  lineHeight: 1.4,
  lineHeightMode: 'css',
  color: COLORS.ink,
  // Inter's contextual alternates would print a typed 2x3 as 2×3, and -> as an arrow.
  fontFeatures: { calt: false },
};

export const STYLES = {
  deskName: { fontSize: 13, bold: true, lineHeight: 1.3 },
  reportTitle: { fontSize: 16, bold: true, lineHeight: 1.2, color: COLORS.brand },
  ticketTitle: { fontSize: 17, bold: true, lineHeight: 1.25 },
  heading: { fontSize: 11.5, bold: true, color: COLORS.brand },
  detail: { fontSize: 8.5, color: COLORS.inkSubtle },
  strong: { bold: true },
  figure: { alignment: 'right', fontFeatures: { calt: false, tnum: true } },
};
