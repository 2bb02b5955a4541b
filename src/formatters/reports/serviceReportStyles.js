import { lightColors as colors, lightTones as tones } from '@themes/colors';
import { markup } from './markup';

/** The sizes are those of the server's PDF. `footer` and the labels hold no user's text, so they need no CSS escapes. */
export function buildServiceReportStyles({ footer, labels }) {
  return markup`<style>
  @page {
    @bottom-left { content: '${footer}'; }
    @bottom-right { content: '${labels.page} ' counter(page) ' ${labels.pageOf} ' counter(pages); }
  }
  header { align-items: flex-start; }
  .logo { flex: none; max-width: 110pt; max-height: 48pt; margin-right: 12pt; }
  .desk { font-size: 13pt; line-height: 1.3; }
  .reference { flex: none; width: 177pt; text-align: right; }
  h1 { margin-bottom: 2pt; }
  h2 { margin-top: 16pt; font-size: 17pt; font-weight: 600; line-height: 1.25; }
  h3 { font: inherit; }
  .panel { padding: 8pt 10pt; background: ${colors.background}; }
  .parties { display: flex; margin-top: 10pt; }
  .heading { padding: 16pt 0 3pt; border-bottom: 0.75pt solid ${colors.brand}; }
  .title { display: flex; font-size: 11.5pt; font-weight: 600; color: ${colors.brand}; }
  .task { display: flex; padding-top: 5pt; }
  .task svg { flex: none; width: 10pt; height: 10pt; margin: 2pt 7pt 0 0; fill: ${tones.green.text}; }
  .byline { padding-top: 8pt; }
  section > .byline { margin-top: 11pt; border-top: 0.5pt solid ${colors.outlineVariant}; }
  .photos { display: flex; align-items: flex-start; padding-top: 8pt; }
  .photos > * { max-width: calc((100% - 16pt) / 3); max-height: 165pt; }
  .photos > * + * { margin-left: 8pt; }
  .placeholder { flex: 1; line-height: 122pt; text-align: center; background: ${colors.background}; }
  .row { display: flex; padding: 3.5pt 0; border-bottom: 0.5pt solid ${colors.outlineVariant}; }
  .figure { flex: none; margin-left: 10pt; text-align: right; font-variant-numeric: tabular-nums; }
  .row .figure { width: 100pt; }
  .time .row .figure:nth-child(2) { width: 150pt; }
  .costs .row .figure:nth-child(2) { width: 66pt; }
  .sign-off { display: flex; align-items: flex-start; padding-top: 10pt; }
  .sign-off > * { width: calc(50% - 12pt); }
  .sign-off img { display: block; max-width: 100%; max-height: 120pt; }
  .signer { margin-top: 2pt; padding-top: 4pt; border-top: 0.75pt solid ${colors.outline}; }
  .statement { margin-left: 24pt; }
  .statement > * + * { margin-top: 6pt; }
  .row, .task, .photos, .unbroken { page-break-inside: avoid; }
  .heading, .byline { page-break-after: avoid; }
</style>`;
}
