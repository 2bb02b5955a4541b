import { lightColors as colors } from '@themes/colors';
import { markup } from './markup';

const FONT_FAMILIES = markup`-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif`;

// iOS ignores @page, breaks pages inside table rows and may omit backgrounds, so rows are blocks and rules are borders.
const PRINT_STYLES = markup`<style>
  @page {
    margin: 40pt 45pt 50pt;
    font: 8.5pt ${FONT_FAMILIES};
    color: ${colors.inkSubtle};
    @bottom-right { content: counter(page) ' / ' counter(pages); }
  }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; }
  html { color-scheme: only light; background: ${colors.paper}; -webkit-text-size-adjust: 100%; }
  body {
    margin: 0;
    font: 10pt/1.4 ${FONT_FAMILIES};
    color: ${colors.ink};
    overflow-wrap: anywhere;
    font-variant-ligatures: no-contextual;
  }
  h1, h2, h3, p { margin: 0; }
  h1 { font-size: 16pt; font-weight: 600; line-height: 1.2; color: ${colors.brand}; }
  header { display: flex; padding-bottom: 12pt; border-bottom: 2pt solid ${colors.accent}; }
  .detail { font-size: 8.5pt; color: ${colors.inkSubtle}; }
  .strong { font-weight: 600; }
  .main { flex: 1; min-width: 0; }
  .text { white-space: pre-wrap; tab-size: 4; }
</style>`;

/**
 * Returns the HTML of a PDF. It loads nothing from a network.
 * @param {{ title: string, locale?: string, styles?: object, body: object }} document `styles` and `body` are `markup`
 */
export function buildPrintDocument({ title, locale = '', styles = false, body }) {
  return markup`<!DOCTYPE html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
${PRINT_STYLES}
${styles}
</head>
<body>${body}</body>
</html>`.source;
}
