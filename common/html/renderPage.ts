import { BASE_STYLES } from './baseStyles';
import { Html, html } from './html';

export interface Page {
  title: string;
  /** CSS that follows the base styles. It is not escaped, so it must be a constant. */
  styles: string;
  body: Html;
  /** The path of the page's script on the same origin. */
  scriptPath?: string;
}

/** The exact content of the page's only style element. */
export function getStyleSheet({ styles }: Page): string {
  return BASE_STYLES + styles;
}

/** Returns a complete HTML document. */
export function renderPage(page: Page): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>${page.title}</title>
        <link rel="icon" href="data:," />
        ${new Html(`<style>${getStyleSheet(page)}</style>`)}
        ${page.scriptPath && html`<script src="${page.scriptPath}" defer></script>`}
      </head>
      <body>
        <main>${page.body}</main>
      </body>
    </html>`.markup;
}

/** A page with one heading and one paragraph, such as "This link has expired". */
export function createNoticePage(title: string, message: string): Page {
  const body = html`<div class="card notice">
    <h1>${title}</h1>
    <p class="secondary">${message}</p>
  </div>`;
  return { title, styles: '', body };
}
