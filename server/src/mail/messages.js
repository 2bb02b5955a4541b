import { renderMail } from './layout.js';

export function buildSignInCodeMail({ user, code, lifetimeMinutes }) {
  return renderMail({
    user,
    subject: `${code} is your Waydesk sign-in code`,
    intro: 'Enter this code in the Waydesk app to sign in:',
    value: code,
    paragraphs: [`It works once and expires in ${lifetimeMinutes} minutes. Don't share it with anyone.`],
    footer: "If you didn't ask for a code, you can ignore this email. No one can sign in without it.",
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
