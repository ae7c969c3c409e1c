import { createHash } from 'node:crypto';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { createNoticePage, getStyleSheet, renderPage, type Page } from '../../../common/html/renderPage';
import { prepareErrorReply } from '../http/errorHandler';
import { FONT_FACE_STYLES } from './fonts';

/** The URL of a public resource is its only credential, so it must reach no index, cache or other site. */
export const SECRET_URL_HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow',
};

function createContentSecurityPolicy(page: Page): string {
  const styleHash = createHash('sha256').update(getStyleSheet(page)).digest('base64');
  return [
    "default-src 'none'",
    `style-src 'sha256-${styleHash}'`,
    "img-src 'self' data:",
    "font-src 'self'",
    ...(page.scriptPath ? ["script-src 'self'", "connect-src 'self'"] : []),
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Sends `page` with the Inter font. Its policy blocks style attributes, inline scripts and other origins. */
export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const pageWithFonts = { ...page, styles: page.styles + FONT_FACE_STYLES };
  return reply
    .type('text/html; charset=utf-8')
    .headers({ ...SECRET_URL_HEADERS, 'content-security-policy': createContentSecurityPolicy(pageWithFonts) })
    .send(renderPage(pageWithFonts));
}

/** The `errorHandler` of a route that a browser opens, where the API's JSON error body would be unreadable. */
export function handlePageError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  prepareErrorReply(error, request, reply);
  sendPage(
    reply,
    createNoticePage('This page could not be loaded', 'Wait a minute, then open the link again.'),
  );
}
