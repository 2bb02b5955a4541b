import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 30_000;
const SIGN_IN_CODE_PATTERN = /^\d[\d ]+(?= is your)/;

/** Starts an SMTP server on a free loopback port that delivers nothing and reads the sign-in codes. */
export async function startMailReceiver() {
  const codeEvents = new EventEmitter();

  function recordSignInCode(email, mail) {
    const code = mail.subject.match(SIGN_IN_CODE_PATTERN)?.[0].replaceAll(' ', '');
    if (code) {
      codeEvents.emit(email, code);
      codeEvents.emit('signInCode', { email, code });
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream)
        .then((mail) => recordSignInCode(session.envelope.rcptTo[0].address, mail))
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP receiver: ${error.message}`));
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,

    /** Calls `listener({ email, code })` for each code from now on. */
    onSignInCode(listener) {
      codeEvents.on('signInCode', listener);
    },

    /** Runs `requestCode` and returns the code that it causes to be mailed to `email`. */
    async captureSignInCode(email, requestCode) {
      const mailEvent = once(codeEvents, email.trim().toLowerCase(), { signal: AbortSignal.timeout(MAIL_TIMEOUT_MS) });
      const [[code]] = await Promise.all([mailEvent, requestCode()]);
      return code;
    },

    stop() {
      return new Promise((resolve) => smtpServer.close(resolve));
    },
  };
}
