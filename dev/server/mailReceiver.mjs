import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 30_000;
const SIGN_IN_CODE_PATTERN = /^\d[\d ]+(?= is your)/;

/**
 * Starts an SMTP server on a free loopback port that delivers nothing and reads the mails. It refuses addresses that end
 * in `.invalid`, as a provider refuses an unknown mailbox.
 */
export async function startMailReceiver() {
  const mailEvents = new EventEmitter();

  function announceMail(email, mail) {
    mailEvents.emit(`mail:${email}`, mail);
    const code = mail.subject.match(SIGN_IN_CODE_PATTERN)?.[0].replaceAll(' ', '');
    if (code) {
      mailEvents.emit(`code:${email}`, code);
      mailEvents.emit('signInCode', { email, code });
    } else {
      mailEvents.emit('otherMail', { email, mail });
    }
  }

  async function captureEvent(kind, email, action) {
    const eventName = `${kind}:${email.trim().toLowerCase()}`;
    const mailEvent = once(mailEvents, eventName, { signal: AbortSignal.timeout(MAIL_TIMEOUT_MS) }).catch((cause) => {
      throw new Error(`${email} received no ${kind} within ${MAIL_TIMEOUT_MS} ms`, { cause });
    });
    const [[value]] = await Promise.all([mailEvent, action()]);
    return value;
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, session, callback) {
      callback(address.endsWith('.invalid') && Object.assign(new Error('no such mailbox'), { responseCode: 550 }));
    },
    onData(stream, session, callback) {
      simpleParser(stream)
        .then((mail) => announceMail(session.envelope.rcptTo[0].address, mail))
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP receiver: ${error.message}`));
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,

    /** Calls `listener({ email, code })` for each code from now on. */
    onSignInCode(listener) {
      mailEvents.on('signInCode', listener);
    },

    /** Calls `listener({ email, mail })` for each mail from now on that is not a sign-in code. */
    onMail(listener) {
      mailEvents.on('otherMail', listener);
    },

    /** Runs `requestCode` and returns the code that it causes to be mailed to `email`. */
    captureSignInCode: (email, requestCode) => captureEvent('code', email, requestCode),

    /** Runs `action` and returns the next mail to `email`, as mailparser reads it. */
    captureMail: (email, action) => captureEvent('mail', email, action),

    stop() {
      return new Promise((resolve) => smtpServer.close(resolve));
    },
  };
}
