import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { vi } from 'vitest';

/** A real SMTP receiver on the loopback interface. With `isPaused` it accepts no mail until `resume`. */
export async function startInbox({ isPaused = false } = {}) {
  const mails = [];
  let resume;
  const resumed = new Promise((resolve) => {
    resume = resolve;
  });
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, callback) {
      if (isPaused) await resumed;
      mails.push({ ...(await simpleParser(stream)), recipient: session.envelope.rcptTo[0].address });
      callback();
    },
  });
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    mails,
    resume,
    /** Waits for the next mail to `email`, and removes it. */
    async takeMail(email) {
      const mail = await vi.waitUntil(() => mails.find(({ recipient }) => recipient === email), { timeout: 20_000 });
      mails.splice(mails.indexOf(mail), 1);
      return mail;
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
