import escapeHtml from 'escape-html';
import type { MailMessage } from './Mailer';

const FOOTER = 'Kinrelay, the care continuity vault. We never ask for your recovery key by e-mail.';

export function renderMailText({ paragraphs, code, action }: MailMessage): string {
  return [...paragraphs, code, action && `${action.label}: ${action.url}`, FOOTER]
    .filter(Boolean)
    .join('\n\n');
}

export function renderMailHtml({
  subject,
  paragraphs,
  code,
  action,
}: Omit<MailMessage, 'to'>): string {
  const blocks = paragraphs.map(
    (text) => `<p style="white-space:pre-line">${escapeHtml(text)}</p>`
  );
  if (code) {
    blocks.push(
      `<p style="font-size:32px;font-weight:700;letter-spacing:6px">${escapeHtml(code)}</p>`
    );
  }
  if (action) {
    blocks.push(
      `<p><a href="${escapeHtml(action.url)}" style="display:inline-block;padding:14px 24px;border-radius:12px;background:#0F766E;color:#FFFFFF;font-weight:600;text-decoration:none">${escapeHtml(action.label)}</a></p>`
    );
  }
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:20px;background:#F8FAFC;color:#0F172A;font:16px/24px sans-serif">
<div role="main" style="max-width:520px;margin:auto;padding:24px;border-radius:20px;background:#FFFFFF">
<p style="margin:0;color:#0F766E;font-weight:700">Kinrelay</p>
<h1 style="font-size:22px;line-height:30px">${escapeHtml(subject)}</h1>
${blocks.join('\n')}
<p style="margin-bottom:0;color:#475569;font-size:13px;line-height:18px">${FOOTER}</p>
</div>
</body>
</html>`;
}
