import { lightColors as colors } from '@themes/colors';
import { markup } from './markup';

// iOS ignores @page, breaks pages inside table rows and may omit backgrounds, so rows are blocks and rules are borders.
const PRINT_STYLES = markup`<style>
  @page {
    margin: 14mm 16mm 16mm;
    @bottom-right { content: counter(page) ' / ' counter(pages); font: 8.5pt sans-serif; color: ${colors.inkSubtle}; }
  }
  * { box-sizing: border-box; }
  html { color-scheme: only light; background: ${colors.paper}; -webkit-text-size-adjust: 100%; }
  body {
    margin: 0;
    font: 10pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    color: ${colors.ink};
    overflow-wrap: anywhere;
  }
  h1, h2, h3, p { margin: 0; }
  h1 { font-size: 20pt; line-height: 1.2; color: ${colors.brand}; }
  h2 { margin-top: 14pt; font-size: 14pt; line-height: 1.3; }
  h3, .label { font-size: 8.5pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
  h3 { padding: 14pt 0 3pt; border-bottom: 1pt solid ${colors.brand}; color: ${colors.brand}; }
  header { display: flex; align-items: flex-end; padding-bottom: 10pt; border-bottom: 3pt solid ${colors.accent}; }
  .label, .detail { color: ${colors.inkSubtle}; }
  .detail { font-size: 9pt; }
  .strong { font-weight: 700; }
  .main { flex: 1; min-width: 0; }
  .aside { flex: none; margin-left: 18pt; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .amount { min-width: 64pt; }
  .columns { display: flex; margin-top: 10pt; }
  .columns > * + * { margin-left: 18pt; }
  .row { display: flex; align-items: baseline; }
  .row, .note { padding: 4pt 0; border-bottom: 0.5pt solid ${colors.outlineVariant}; }
  .total { border-bottom: 0; font-size: 11pt; font-weight: 700; page-break-before: avoid; }
  .check { flex: none; width: 16pt; color: ${colors.brand}; font-weight: 700; }
  .text { white-space: pre-wrap; }
  .byline { margin-bottom: -4pt; padding-top: 4pt; }
  .row, .unbroken { page-break-inside: avoid; }
  .byline, .unbroken { page-break-after: avoid; }
  .signature { align-items: flex-end; }
  .signature img { display: block; height: 76pt; margin-bottom: 3pt; max-width: 100%; object-fit: contain; }
  .signer { padding-top: 4pt; border-top: 0.75pt solid ${colors.outline}; }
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
