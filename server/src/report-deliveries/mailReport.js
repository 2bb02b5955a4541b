import { getDeskSettings } from '../desk-settings/sql.js';
import { findRefusalReason } from '../mail/smtpErrors.js';
import { addTicketNumber, renderReportPdf } from '../reports/renderReportPdf.js';
import { SIGNATURES } from '../signatures/sql.js';
import { runDeskWrite } from '../sync/deskWrite.js';
import { buildReportMail } from './reportMail.js';
import { finishDelivery } from './rules.js';
import { listQueuedDeliveries, storeSentAt } from './sql.js';

// About 10 hours after the first. The job itself has more attempts, for storing the failure.
const LAST_MAIL_ATTEMPT = 11;

/** Mails one signature's report to those of `deliveryIds` that are still queued, each in a mail of its own. */
export async function mailReport(context, { deskId, deliveryIds }, { job, abortSignal }) {
  const deliveries = await listQueuedDeliveries(context.pool, deskId, deliveryIds);
  const isLastAttempt = job.attempts >= LAST_MAIL_ATTEMPT;
  let mailPromise;
  const getMail = () => (mailPromise ??= prepareMail(context, deliveries[0]));

  let temporaryError;
  for (const delivery of deliveries) {
    const failure = delivery.sentAt ? null : await sendDelivery(context, delivery, { getMail, abortSignal });
    if (failure?.isTemporary && !isLastAttempt) {
      temporaryError = failure.error;
      continue;
    }
    if (failure) logFailure(context, delivery, failure);
    await runDeskWrite(context, { deskId }, (write) => finishDelivery(write, delivery.id, failure?.reason));
  }
  if (temporaryError) throw temporaryError;
}

async function prepareMail(context, { deskId, signatureId }) {
  const { pool, mailer } = context;
  const { rows } = await pool.query(SIGNATURES.selectRow([signatureId, deskId]));
  const signature = await addTicketNumber(pool, rows[0].record);
  return buildReportMail({
    signature,
    deskSettings: await getDeskSettings(pool, deskId),
    pdf: await renderReportPdf(context, signature),
    senderAddress: mailer.senderAddress,
  });
}

/** @returns {Promise<?{ reason: string, isTemporary: boolean, error: Error }>} null once the mail is accepted */
async function sendDelivery({ pool, mailer, clock }, delivery, { getMail, abortSignal }) {
  let mail;
  try {
    mail = await getMail();
  } catch (error) {
    return { reason: 'report_failed', isTemporary: error.code !== 'report_too_large', error };
  }

  abortSignal.throwIfAborted();
  try {
    await mailer.sendMail({ ...mail, to: { name: '', address: delivery.recipient }, messageKey: delivery.id });
  } catch (error) {
    const refusalReason = findRefusalReason(error);
    return { reason: refusalReason ?? 'mail_unavailable', isTemporary: !refusalReason, error };
  }
  // The desk's write that follows can time out at its lock, and the retry must then not send again.
  await storeSentAt(pool, delivery, new Date(clock.now()));
  return null;
}

function logFailure({ logger }, { id, deskId }, { reason, error }) {
  const details = { deskId, deliveryId: id, reason, errorCode: error.code, smtpStatus: error.responseCode };
  logger.warn(details, 'report mail failed');
}
