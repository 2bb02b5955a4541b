import { LONG_SIGN_IN_CODE, SHORT_SIGN_IN_CODE } from '@waydesk/domain';
import { renderMail } from './layout.js';

const CODE_FOOTER = "If you didn't ask for a code, you can ignore this email. No one can sign in without it.";

export function buildShortCodeMail({ user, code }) {
  return renderMail({
    user,
    subject: `${code} is your Waydesk sign-in code`,
    intro: 'Enter this code in the Waydesk app to sign in:',
    value: code,
    paragraphs: [describeCodeUse(SHORT_SIGN_IN_CODE)],
    footer: CODE_FOOTER,
  });
}

export function buildLongCodeMail({ user, code }) {
  const groupedCode = code.match(new RegExp(`.{${LONG_SIGN_IN_CODE.groupLength}}`, 'g')).join(' ');
  return renderMail({
    user,
    subject: `${groupedCode} is your Waydesk sign-in code`,
    intro: 'Copy this code into the Waydesk app to sign in:',
    value: groupedCode,
    paragraphs: [
      describeCodeUse(LONG_SIGN_IN_CODE),
      "It's longer than usual because there have been many sign-in attempts for your address or from your network. It keeps working whatever anyone else tries.",
    ],
    footer: CODE_FOOTER,
  });
}

export function buildInvitationMail({ member, desk }) {
  return renderMail({
    user: member,
    subject: `You've been added to ${desk.name} on Waydesk`,
    intro: `You're now a ${member.role} at ${desk.name} on Waydesk, the app for your team's site visits, tickets and customers. Your desk identifier is:`,
    value: desk.identifier,
    paragraphs: [
      `1. Open the Waydesk app and sign in as ${member.email}. We'll email you a code, so there's no password to remember.`,
      '2. On the Connect desk screen, enter the identifier above.',
    ],
    footer: "Don't have the app yet, or weren't expecting this? Ask your desk's manager.",
  });
}

function describeCodeUse({ lifetimeMinutes }) {
  return `It works once and expires in ${lifetimeMinutes} minutes. Don't share it with anyone.`;
}
