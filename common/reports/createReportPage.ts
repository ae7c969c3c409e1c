import { html, type Html } from '../html/html';
import type { Page } from '../html/renderPage';
import { renderFinding, renderSource } from './renderFinding';
import { REPORT_STYLES } from './reportStyles';
import type { LabeledText, ReportFinding, ReportSnapshot } from './snapshot';

export interface PhotoUrls {
  imageUrl: string;
  /** The image that a tap opens. A PDF has none. */
  fullSizeUrl?: string;
}

function renderHeader({ branding, content: { title, subject, details } }: ReportSnapshot): Html {
  return html`<header>
    ${
      branding &&
      html`<div class="brand">
        ${branding.logoUrl && html`<img src="${branding.logoUrl}" alt="" />`}
        <strong>${branding.name}</strong>
      </div>`
    }
    <div class="cover">
      ${subject && html`<p>${title}</p>`}
      <h1>${subject || title}</h1>
      <dl>
        ${details.map(
          ({ label, text }) =>
            html`<div>
              <dt>${label}</dt>
              <dd>${text}</dd>
            </div>`,
        )}
      </dl>
    </div>
  </header>`;
}

function renderSection(heading: string, body: Html | Html[]): Html {
  return html`<section>
    <h2>${heading}</h2>
    ${body}
  </section>`;
}

function renderEntries(entries: LabeledText[]): Html {
  return html`<div class="card">
    ${entries.map(
      ({ label, text }) =>
        html`<div class="entry">
          ${label && html`<h3>${label}</h3>`}
          <p class="multiline">${text}</p>
        </div>`,
    )}
  </div>`;
}

function renderPhoto({ imageUrl, fullSizeUrl }: PhotoUrls, caption = ''): Html {
  const image = html`<img src="${imageUrl}" alt="${caption}" />`;
  return html`<figure>
    ${fullSizeUrl ? html`<a href="${fullSizeUrl}">${image}</a>` : image}
    <figcaption class="caption" aria-hidden="true">${caption}</figcaption>
  </figure>`;
}

function renderTable({ title, table: { columns, rows } }: ReportFinding): Html {
  return html`<div class="card measurements">
    <table>
      <caption>
        <strong>${title}</strong>
      </caption>
      <thead>
        <tr>
          <td></td>
          ${columns.map((column) => html`<th scope="col" class="caption">${column}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          ({ label, cells }) =>
            html`<tr>
              <th scope="row">${label}</th>
              ${cells.map((cell) => html`<td><strong>${cell.value}</strong>${renderSource(cell)}</td>`)}
            </tr>`,
        )}
      </tbody>
    </table>
  </div>`;
}

/** The public page and the PDF copy of a report. `photos` is in the order of the photo captions. */
export function createReportPage(snapshot: ReportSnapshot, photos: PhotoUrls[]): Page {
  const { branding, content } = snapshot;
  const { headings, message, findings } = content;
  const figures = photos.map((photo, index) => renderPhoto(photo, content.photoCaptions[index]));
  const parts = [
    renderHeader(snapshot),
    message && renderSection(headings.message, renderEntries([{ label: '', text: message }])),
    renderSection(headings.systems, renderEntries(content.systems)),
    renderSection(headings.findings, findings.map(renderFinding)),
    renderSection(headings.recommendations, renderEntries(content.recommendations)),
    figures.length > 0 && renderSection(headings.photos, html`<div class="photos">${figures}</div>`),
    renderSection(headings.tables, findings.map(renderTable)),
    html`<footer class="caption">${content.footnotes.map((footnote) => html`<p>${footnote}</p>`)}</footer>`,
  ];

  return {
    title: branding ? `${content.title} · ${branding.name}` : content.title,
    styles: REPORT_STYLES,
    body: html`${parts}`,
  };
}
