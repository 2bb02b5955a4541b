import { readFileSync } from 'node:fs';
import { createInstance } from 'i18next';
import { DESK_LANGUAGES, LONG_SIGN_IN_CODE, SHORT_SIGN_IN_CODE } from '@waydesk/domain';
import { renderMail } from './layout.js';

const TEXTS = JSON.parse(readFileSync(new URL('texts.json', import.meta.url), 'utf8'));

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(DESK_LANGUAGES.map((language) => [language, { translation: TEXTS[language] }])),
  lng: 'en',
  // The layout escapes what it prints as HTML.
  interpolation: { escapeValue: false },
});

export function getMailTranslator(language) {
  return i18n.getFixedT(language);
}

export function buildShortCodeMail({ user, code, language }) {
  return buildMail(user, language, (t) => ({
    subject: t('code.subject', { code }),
    leadingParagraphs: [{ text: t('code.shortIntro') }],
    value: code,
    paragraphs: [{ text: t('code.lifetime', SHORT_SIGN_IN_CODE) }],
    footer: t('code.footer'),
  }));
}

export function buildLongCodeMail({ user, code, language }) {
  const groupedCode = code.match(new RegExp(`.{${LONG_SIGN_IN_CODE.groupLength}}`, 'g')).join(' ');
  return buildMail(user, language, (t) => ({
    subject: t('code.subject', { code: groupedCode }),
    leadingParagraphs: [{ text: t('code.longIntro') }],
    value: groupedCode,
    paragraphs: [{ text: t('code.lifetime', LONG_SIGN_IN_CODE) }, { text: t('code.longReason') }],
    footer: t('code.footer'),
  }));
}

/** @param {{ member: object, desk: object, settings: object, dashboardUrl?: string }} invitation */
export function buildInvitationMail({ member, desk, settings: { language, installUrl }, dashboardUrl }) {
  return buildMail(member, language, (t) => {
    const dashboardText = t(dashboardUrl ? 'invitation.dashboard' : 'invitation.dashboardWithoutUrl');
    const steps = [
      ...(installUrl ? [{ text: t('invitation.install'), url: installUrl }] : []),
      { text: t('invitation.signIn', { email: member.email }) },
      { text: t('invitation.connect') },
    ];
    return {
      subject: t('invitation.subject', { desk: desk.name }),
      leadingParagraphs: [
        { text: t(`invitation.${member.role}`, { desk: desk.name }) },
        ...(member.role === 'manager' ? [{ text: dashboardText, url: dashboardUrl }] : []),
        { text: t('invitation.identifier') },
      ],
      value: desk.identifier,
      paragraphs: steps.map((step, index) => ({ ...step, text: `${index + 1}. ${step.text}` })),
      footer: t(installUrl ? 'invitation.footer' : 'invitation.footerWithoutInstallUrl'),
    };
  });
}

/** `language` is undefined for an account without a desk. */
function buildMail(user, language = 'en', buildContent) {
  const t = getMailTranslator(language);
  return renderMail({ user, language, greeting: t('greeting', { name: user.displayName }), ...buildContent(t) });
}
