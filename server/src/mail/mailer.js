import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ SMTP_URL, MAIL_FROM }) {
  const transport = nodemailer.createTransport(
    {
      url: SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  const pendingDeliveries = new Set();

  return {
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
