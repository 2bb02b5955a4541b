import { getLocalDay, getLocalMinute } from '../dayRange.js';
import { planReportPhotos } from './reportPhotos.js';
import { REPORT_TEXTS } from './reportTexts.js';
import { buildSummaryContent } from './summaryContent.js';

const PHOTOS_PER_ROW = 3;

/** @typedef {ReturnType<typeof buildReport>} Report */

/**
 * Builds what both renderers print from the signature alone, so later edits to the ticket or the desk cannot change it.
 * @param {{ signerName: string, signedAt: string, imageKey: string, workSummary: object }} signature
 * @param {import('./summaryContent.js').ReportOptions & { timeZone?: string, images: Map<string, unknown> }} options
 *   `timeZone` is that of `formatters`, unless it is the runtime's own. `images` has, by media key, each image that the
 *   renderer could load, in the form that it embeds.
 */
export function buildReport(signature, { language, formatters, timeZone, images }) {
  const { signerName, signedAt, imageKey, workSummary } = signature;
  const texts = REPORT_TEXTS[language];
  const content = buildSummaryContent(workSummary, { language, formatters });
  const photoPlan = planReportPhotos(workSummary);
  const documentTitle = `${texts.labels.report} ${formatFileReference(signature, timeZone)}`;

  return {
    ...content,
    language,
    documentTitle,
    fileName: `${documentTitle}.pdf`,
    date: formatters.formatDate(signedAt),
    footer: `${texts.labels.report} · ${content.ticketReference}`,
    logo: images.get(content.letterhead.logoKey) ?? null,
    notes: addPhotoRows(content.notes, photoPlan, images),
    photoNotice: buildPhotoNotice(photoPlan, images, { texts, deskName: workSummary.deskName }),
    parties: listParties(content),
    timeTable: buildTimeTable(content),
    costTable: buildCostTable(content),
    signOff: {
      image: images.get(imageKey) ?? null,
      imageLabel: texts.formatSignatureLabel(signerName),
      signerName,
      details: [
        texts.formatSignedAt(formatters.formatDateTime(signedAt)),
        ...(timeZone ? [texts.formatTimeZone(timeZone.replaceAll('_', ' '))] : []),
      ],
      // The signature can be alone on the last page, so its block repeats what was signed.
      subject: `${content.ticketReference} · ${content.ticketTitle}`,
    },
  };
}

function listParties({ labels, customerName, sites, technicianName }) {
  return [
    { label: labels.customer, values: [customerName] },
    { label: labels.site, values: sites },
    { label: labels.technician, values: [technicianName] },
  ].filter(({ values }) => values.length > 0);
}

function buildTimeTable({ labels, time }) {
  return {
    title: labels.time,
    total: time.total,
    columnLabels: [labels.person, labels.start, labels.duration],
    rows: time.rows.map(({ person, start, duration }) => [person, start, duration]),
  };
}

function buildCostTable({ labels, costs }) {
  return {
    title: labels.costs,
    total: costs.total,
    notice: costs.rows.length > 0 ? costs.notice : '',
    columnLabels: [labels.description, labels.quantity, labels.unitPrice, labels.amount],
    rows: costs.rows.map(({ description, quantity, unitPrice, amount }) => [description, quantity, unitPrice, amount]),
  };
}

// The time tells apart the reports of tickets that have no number yet. A file name cannot hold a colon.
function formatFileReference({ workSummary: { ticketNumber }, signedAt }, timeZone) {
  if (ticketNumber) return `${ticketNumber} ${getLocalDay(signedAt, timeZone)}`;
  return getLocalMinute(signedAt, timeZone).replace(':', '.');
}

/** In `photoRows`, null stands for a photo that could not be loaded. */
function addPhotoRows(notes, { keys }, images) {
  let remainingCount = keys.length;
  return notes.map(({ byline, body, photoKeys }) => {
    const photos = photoKeys.slice(0, remainingCount).map((key) => images.get(key) ?? null);
    remainingCount -= photos.length;
    const photoRows = Array.from({ length: Math.ceil(photos.length / PHOTOS_PER_ROW) }, (_, rowIndex) =>
      photos.slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW),
    );
    return { byline, body, photoRows };
  });
}

function buildPhotoNotice({ keys, omittedCount }, images, { texts, deskName }) {
  const missingCount = keys.filter((key) => !images.has(key)).length;
  return [
    missingCount > 0 && texts.formatMissingPhotos(missingCount, deskName),
    omittedCount > 0 && texts.formatOmittedPhotos(omittedCount, deskName),
  ]
    .filter(Boolean)
    .join(' ');
}
