import escapeHtml from 'escape-html';
import { renderMailDocument } from '../mail/layout.js';

const COLORS_BY_KIND = {
  visit_assigned: '#5B34B8',
  visit_moved: '#8A4B05',
  visit_reassigned: '#4A5568',
  visit_cancelled: '#B3141B',
  ticket_assigned: '#1D4ED8',
};

/** Renders the changes of `buildNotificationMail` as text and as HTML. */
export function renderNotificationMail({ user, language, subject, opening, items, closing, footer }) {
  const bodyHtml = [...opening.map(renderParagraph), ...items.map(renderItem), ...closing.map(renderParagraph)];
  return {
    to: { name: user.displayName, address: user.email },
    subject,
    text: `${[...opening, ...items.map(formatItem), ...closing, footer].join('\n\n')}\n`,
    html: renderMailDocument({ language, subject, bodyHtml: bodyHtml.join('\n'), footer }),
  };
}

function formatItem({ label, urgentLabel, title, time, details, linkLabel, url }) {
  const heading = `${label}${urgentLabel ? ` (${urgentLabel})` : ''}: ${title}`;
  return [heading, time, ...details, `${linkLabel}: ${url}`].filter(Boolean).join('\n');
}

function renderParagraph(text) {
  return `<p>${escapeHtml(text)}</p>`;
}

function renderItem({ kind, label, urgentLabel, title, time, isRemoval, details, linkLabel, url }) {
  const color = COLORS_BY_KIND[kind];
  const urgentHtml = urgentLabel
    ? ` <span style="padding:2px 8px;border-radius:10px;background:#FDE5E4;color:#B3141B;white-space:nowrap">${escapeHtml(urgentLabel)}</span>`
    : '';
  const timeStyle = isRemoval ? 'color:#5B6576;text-decoration:line-through' : 'font-weight:600';
  return `<div style="margin:12px 0;padding:12px 16px;border:1px solid #E2E6EC;border-left:4px solid ${color};border-radius:8px;overflow-wrap:anywhere">
  <div style="color:${color};font-size:13px;font-weight:600">${escapeHtml(label)}${urgentHtml}</div>
  <div style="font-size:18px;font-weight:700">${escapeHtml(title)}</div>
  ${time ? `<div style="font-size:15px;${timeStyle}">${escapeHtml(time)}</div>` : ''}
  <div style="color:#4A5568;font-size:14px">${details.map(escapeHtml).join('<br>')}</div>
  <a href="${escapeHtml(url)}" style="display:inline-block;margin-top:10px;padding:11px 18px;border-radius:10px;background:#0A4A8A;color:#FFFFFF;font-size:15px;font-weight:600;text-decoration:none">${escapeHtml(linkLabel)}</a>
</div>`;
}
