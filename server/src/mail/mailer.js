import nodemailer from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';

const SMTP_TIMEOUT_MS = 10_000;
// A mail server can scan a large attachment before it answers, and a mail that timed out then arrives twice.
const SMTP_RESPONSE_TIMEOUT_MS = 30_000;

export function createMailer({ SMTP_URL, MAIL_FROM }) {
  const transport = nodemailer.createTransport(
    {
      url: SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_RESPONSE_TIMEOUT_MS,
    },
    { from: MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  const pendingDeliveries = new Set();

  return {
    /** The address of MAIL_FROM, for a mail that gives it another name. */
    senderAddress: parseAddresses(MAIL_FROM)[0]?.address,

    async sendMail(mail) {
      const delivery = transport.sendMail(mail);
      pendingDeliveries.add(delivery);
      try {
        await delivery;
      } finally {
        pendingDeliveries.delete(delivery);
      }
    },

    async close() {
      await Promise.allSettled(pendingDeliveries);
      transport.close();
    },
  };
}
