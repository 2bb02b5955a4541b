import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { vi } from 'vitest';

/**
 * A real SMTP receiver on the loopback interface. With `isPaused` it accepts no mail until `resume`.
 * `refusals` maps an address to the `{ command, status }` with which mail to it is refused, at 'RCPT' or 'DATA'.
 */
export async function startInbox({ isPaused = false } = {}) {
  const mails = [];
  const refusals = new Map();
  let resume;
  const resumed = new Promise((resolve) => {
    resume = resolve;
  });
  function findRefusal(address, command) {
    const refusal = refusals.get(address);
    return (
      refusal?.command === command && Object.assign(new Error(`${address} refused`), { responseCode: refusal.status })
    );
  }
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, session, callback) => callback(findRefusal(address, 'RCPT')),
    async onData(stream, session, callback) {
      if (isPaused) await resumed;
      const mail = { ...(await simpleParser(stream)), recipient: session.envelope.rcptTo[0].address };
      const refusal = findRefusal(mail.recipient, 'DATA');
      if (!refusal) mails.push(mail);
      callback(refusal);
    },
  });
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    mails,
    refusals,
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
