import escapeHtml from 'escape-html';

const CELL_STYLE = 'padding:10px 0;border-top:1px solid #E2E6EC;vertical-align:top;font-size:14px';

/** The customer knows the desk and not Waydesk, so the mail has the desk's name. Mail clients drop style sheets. */
export function renderReportHtml(content) {
  return `<!doctype html>
<html lang="${content.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(content.subject)}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F3F5F8;color:#101828;font:16px/1.5 Inter,Helvetica,Arial,sans-serif">
  <div style="max-width:520px;margin:0 auto;overflow-wrap:anywhere;word-break:break-word">
    <div style="background:#FFFFFF;border-radius:12px;overflow:hidden">
      <div style="padding:18px 24px;background:#0A3A6B;color:#FFFFFF;font-size:20px;font-weight:700">${escapeHtml(content.deskName)}</div>
      <div style="padding:24px">
        <h1 style="margin:0 0 8px;font-size:22px;line-height:1.3">${escapeHtml(content.heading)}</h1>
        <p style="margin:0 0 20px;color:#4A5568">${escapeHtml(content.introduction)}</p>
        <div style="padding:14px 16px;border:1px solid #E2E6EC;border-radius:10px">
          <div style="color:#5B6576;font-size:13px">${escapeHtml(content.ticketReference)}</div>
          <div style="margin-bottom:12px;font-size:17px;line-height:1.35;font-weight:700">${escapeHtml(content.ticketTitle)}</div>
          <table width="100%" cellspacing="0" cellpadding="0">${content.facts.map(renderFact).join('')}</table>
          <div style="color:#5B6576;font-size:13px">${escapeHtml(content.notice)}</div>
        </div>
        <p style="margin:20px 0 0">${escapeHtml(content.closing)}</p>
      </div>
    </div>
    <p style="margin:16px 12px 0;color:#5B6576;font-size:13px;text-align:center">${renderLines([content.deskName, ...content.contactLines])}</p>
  </div>
</body>
</html>
`;
}

function renderFact({ label, values }) {
  return `<tr>
    <th scope="row" width="40%" align="left" style="${CELL_STYLE};padding-right:12px;color:#5B6576;font-weight:400">${escapeHtml(label)}</th>
    <td align="right" style="${CELL_STYLE};font-weight:600">${renderLines(values)}</td>
  </tr>`;
}

function renderLines(lines) {
  return lines.map((line) => escapeHtml(line)).join('<br>');
}

export function renderReportText(content) {
  const paragraphs = [
    [content.heading],
    [content.introduction],
    [
      `${content.ticketReference}: ${content.ticketTitle}`,
      ...content.facts.map(({ label, values }) => `${label}: ${values.join(' · ')}`),
    ],
    [content.notice],
    [content.closing],
    [content.deskName, ...content.contactLines],
  ];
  return `${paragraphs.map((lines) => lines.join('\n')).join('\n\n')}\n`;
}
