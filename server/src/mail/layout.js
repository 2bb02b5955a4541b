import escapeHtml from 'escape-html';

/**
 * Renders one mail as text and as HTML.
 * `value` is what the reader types into the app. A paragraph is `{ text, url }`, with an optional link after its text.
 */
export function renderMail({ user, language, subject, greeting, leadingParagraphs, value, paragraphs, footer }) {
  const opening = [{ text: greeting }, ...leadingParagraphs];
  const bodyHtml = `${renderParagraphs(opening)}
      <p style="padding:16px;background:#F3F5F8;border-radius:8px;color:#0A3A6B;font:700 26px/1.3 Menlo,Consolas,monospace;text-align:center;overflow-wrap:anywhere">${escapeHtml(value)}</p>
      ${renderParagraphs(paragraphs)}`;

  return {
    to: { name: user.displayName, address: user.email },
    subject,
    text: `${[...opening.map(formatParagraph), `    ${value}`, ...paragraphs.map(formatParagraph), footer].join('\n\n')}\n`,
    html: renderMailDocument({ language, subject, bodyHtml, footer }),
  };
}

/** The frame of every mail to a member. Mail clients drop style sheets, so the styles are inline. */
export function renderMailDocument({ language, subject, bodyHtml, footer }) {
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F3F5F8;color:#101828;font:16px/1.5 Inter,Helvetica,Arial,sans-serif">
  <div style="max-width:480px;margin:0 auto;background:#FFFFFF;border-radius:12px;overflow:hidden">
    <div style="padding:18px 28px;background:#0A3A6B;border-bottom:4px solid #F5B425;color:#FFFFFF;font-size:20px;font-weight:700">Waydesk</div>
    <div style="padding:12px 28px">
      ${bodyHtml}
      <p style="color:#5B6576;font-size:14px">${escapeHtml(footer)}</p>
    </div>
  </div>
</body>
</html>
`;
}

function renderParagraphs(paragraphs) {
  return paragraphs.map(({ text, url }) => `<p>${escapeHtml(text)}${url ? renderLink(url) : ''}</p>`).join('');
}

function renderLink(url) {
  return `<br><a href="${escapeHtml(url)}" style="color:#0A4A8A;font-weight:600;overflow-wrap:anywhere">${escapeHtml(url)}</a>`;
}

function formatParagraph({ text, url }) {
  return url ? `${text} ${url}` : text;
}
