import { lightColors as colors } from '@themes/colors';
import { markup } from './markup';
import { buildPrintDocument } from './printDocument';

// An item can be longer than a page, so only its images are kept whole.
const ITEM_STYLES = markup`<style>
  .note { padding: 4pt 0; border-bottom: 0.5pt solid ${colors.outlineVariant}; }
  .item { padding: 8pt 0; }
  .item img { max-width: 48%; max-height: 300pt; margin: 8pt 6pt 0 0; vertical-align: top; page-break-inside: avoid; }
</style>`;

/**
 * Builds the printable copy of a user's unsent work.
 * @param {object} report
 * @param {Function} report.t translates the `auth` namespace
 * @param {import('../display/unsentWorkItems').UnsentWorkItem[]} report.items
 * @param {Map<string, string>} report.imageUris data URIs by file key
 * @returns {{ html: string, fileName: string }}
 */
export function buildUnsentWorkReport({ t, user, desk, items, imageUris }) {
  const title = t('unsentWork.report.title');

  function renderImage({ key }) {
    if (!imageUris.has(key)) return markup`<p class="detail">${t('unsentWork.report.missingImage')}</p>`;
    return markup`<img alt="" src="${imageUris.get(key)}">`;
  }

  function renderItem(item) {
    return markup`<section class="note item">
      <p class="strong">${item.title}</p>
      <p class="detail">${item.context}</p>
      <p class="text">${item.content}</p>
      ${item.files.map(renderImage)}
    </section>`;
  }

  const body = markup`
  <header><div class="main"><p class="strong">${desk.name}</p><h1>${title}</h1></div></header>
  <p class="note detail">${t('unsentWork.report.intro', { name: user.displayName, email: user.email })}</p>
  ${items.map(renderItem)}
`;
  return {
    html: buildPrintDocument({ title, styles: ITEM_STYLES, body }),
    fileName: `${title} ${desk.identifier}.pdf`,
  };
}
