import nodemailer from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';

const SMTP_TIMEOUT_MS = 10_000;
// A mail server can scan a large attachment before it answers, and a mail that timed out then arrives twice.
const SMTP_RESPONSE_TIMEOUT_MS = 30_000;
const WORD_JOINER = '\u2060';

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
  const senderAddress = parseAddresses(MAIL_FROM)[0]?.address;
  const pendingDeliveries = new Set();

  return {
    /** The address of MAIL_FROM, for a mail that gives it another name. */
    senderAddress,

    /**
     * @param {object} mail nodemailer's message, with an optional `messageKey` from which its Message-ID is built. A job
     *   that is killed right after sending sends again, and most mailboxes drop a second mail with the same Message-ID.
     */
    async sendMail({ messageKey, subject, ...mail }) {
      const messageId = messageKey && `<${messageKey}@${senderAddress.split('@').at(-1)}>`;
      const delivery = transport.sendMail({ ...mail, subject: cleanHeaderText(subject), messageId });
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

/** A header has one line, and mail programs would decode typed text that starts like an RFC 2047 encoded word. */
export function cleanHeaderText(text) {
  return text.replace(/\s+/g, ' ').replaceAll('=?', `=${WORD_JOINER}?`);
}
