import { buildSummaryContent } from '@waydesk/domain';
import { cleanHeaderText } from '../mail/mailer.js';
import { createReportFormatters } from '../reports/reportFormatters.js';
import { renderReportHtml, renderReportText } from './reportMailLayout.js';
import { REPORT_MAIL_TEXTS } from './reportMailTexts.js';

/**
 * Builds the mail without its recipient. Of the desk's records it reads only the signed summary and the settings.
 * @param {{ signature: object, deskSettings: object, pdf: { bytes: Buffer, fileName: string }, senderAddress: string }}
 *   report
 */
export function buildReportMail({ signature, deskSettings, pdf, senderAddress }) {
  const { name: deskName, email: deskEmail, language } = deskSettings;
  const texts = REPORT_MAIL_TEXTS[language];
  const formatters = createReportFormatters(deskSettings);
  const summary = buildSummaryContent(signature.workSummary, { language, formatters });
  const { labels } = summary;
  const content = {
    language,
    deskName,
    subject: `${labels.report} · ${summary.ticketReference}: ${summary.ticketTitle}`,
    heading: texts.heading,
    introduction: texts.formatIntroduction(deskName),
    ticketReference: summary.ticketReference,
    ticketTitle: summary.ticketTitle,
    facts: [
      { label: labels.customer, values: [summary.customerName] },
      { label: labels.site, values: summary.sites },
      { label: labels.technician, values: [summary.technicianName] },
      { label: texts.signedBy, values: [signature.signerName, formatters.formatDateTime(signature.signedAt)] },
      { label: labels.time, values: [summary.time.total] },
      { label: labels.costs, values: [summary.costs.total] },
    ].filter(({ values }) => values.some(Boolean)),
    notice: summary.costs.notice,
    closing: deskEmail ? texts.reply : texts.formatNoReply(deskName),
    contactLines: summary.letterhead.contactLines,
  };

  const name = cleanHeaderText(deskName);
  return {
    from: { name, address: senderAddress },
    replyTo: deskEmail ? { name, address: deskEmail } : undefined,
    subject: content.subject,
    text: renderReportText(content),
    html: renderReportHtml(content),
    attachments: [{ filename: pdf.fileName, content: pdf.bytes, contentType: 'application/pdf' }],
  };
}
