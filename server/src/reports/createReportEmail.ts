import { FONT_FAMILY } from '../../../common/html/baseStyles';
import { html } from '../../../common/html/html';
import { CORNER_RADIUS, FONT_SIZES, LIGHT_COLORS as COLORS } from '../../../common/theme';
import { decodeLogo } from '../companies/logo';
import type { Email } from '../email/mailer';
import type { ReportRow } from './tables';

const LOGO_CONTENT_ID = 'logo@sightglass';

/** Inline, because many mail clients drop style elements and CSS variables. */
const STYLES = {
  body: `margin:0;padding:24px 12px;background:${COLORS.background}`,
  table: 'width:100%;max-width:520px',
  card: `padding:32px 24px;border:1px solid ${COLORS.border};border-radius:${CORNER_RADIUS}px;background:${COLORS.surface};color:${COLORS.text};font:${FONT_SIZES.subtitle}px/1.5 ${FONT_FAMILY}`,
  logo: 'display:block;max-width:200px;max-height:56px;margin-bottom:8px',
  company: 'margin:0 0 24px;font-weight:600',
  heading: `margin:0 0 12px;font-size:${FONT_SIZES.value}px;line-height:1.25`,
  paragraph: 'margin:0 0 24px',
  button: `display:inline-block;padding:14px 24px;border-radius:${CORNER_RADIUS}px;background:${COLORS.primary};color:${COLORS.onPrimary};font-weight:600;text-decoration:none`,
  footnote: `margin:0;color:${COLORS.textSecondary};font-size:${FONT_SIZES.caption}px`,
  link: `color:${COLORS.primary};word-break:break-all`,
};

/**
 * The template is fixed. It takes names from the server's records and nothing from the request's content,
 * so a caller cannot relay text of their own.
 */
export function createReportEmail(
  { link, snapshot: { branding } }: ReportRow,
  recipient: string,
  sender: { name: string; email: string },
): Email {
  const heading = 'Your service report is ready';
  const introduction = `${sender.name} from ${branding.name} has sent you a report of the visit: what we checked, what we found and what we recommend.`;
  const closing = 'If you have a question, just reply to this email.';
  const footnote = 'Anyone who has this link can read the report:';

  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${heading}</title>
      </head>
      <body style="${STYLES.body}">
        <table role="presentation" align="center" style="${STYLES.table}">
          <tr>
            <td style="${STYLES.card}">
              ${branding.logoUrl && html`<img src="cid:${LOGO_CONTENT_ID}" alt="" style="${STYLES.logo}" />`}
              <p style="${STYLES.company}">${branding.name}</p>
              <h1 style="${STYLES.heading}">${heading}</h1>
              <p style="${STYLES.paragraph}">${introduction}</p>
              <p style="${STYLES.paragraph}">
                <a href="${link}" style="${STYLES.button}">View your report</a>
              </p>
              <p style="${STYLES.paragraph}">${closing}</p>
              <p style="${STYLES.footnote}">
                ${footnote}<br /><a href="${link}" style="${STYLES.link}">${link}</a>
              </p>
            </td>
          </tr>
        </table>
      </body>
    </html>`;

  return {
    to: recipient,
    senderName: branding.name,
    replyTo: sender.email,
    subject: `Your service report from ${branding.name}`,
    text: [introduction, `${footnote}\n${link}`, closing].join('\n\n'),
    html: document.markup,
    // Gmail and Outlook do not show an image whose source is a data: URL.
    attachments: branding.logoUrl
      ? [{ cid: LOGO_CONTENT_ID, filename: 'logo.png', content: decodeLogo(branding.logoUrl) }]
      : [],
  };
}
