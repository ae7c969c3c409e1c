import type { LatestFrame } from '../../../common/api/shares';
import { html, type Html } from '../../../common/html/html';
import type { Page } from '../../../common/html/renderPage';
import {
  FRAME_TIMEOUT_MS,
  STALE_FRAME_AGE_MS,
  VIEWER_POLL_INTERVAL_MS,
} from '../../../common/sharing/frameAge';
import { getShareAppLink, getSharePath, SHARE_FORM_PATH } from '../../../common/sharing/links';
import { viewerText, type CodeError } from '../../../common/sharing/viewerText';
import { getDisplayUnit, type UnitPreferences } from '../../../common/units/units';
import { NOTICE_STYLES, VIEWER_STYLES } from './pageStyles';
import { renderReadings } from './renderReadings';
import { UNIT_CHOICES } from './viewerUnits';

export const VIEWER_SCRIPT_PATH = '/scripts/share-viewer.js';

export const ENDED_PAGE: Page = {
  title: viewerText.ended.title,
  styles: NOTICE_STYLES,
  body: html`<div class="card notice">
    <p class="brand">Sightglass</p>
    <h1>${viewerText.ended.title}</h1>
    <p class="secondary">${viewerText.ended.message}</p>
    <a class="button" href="${SHARE_FORM_PATH}">${viewerText.ended.action}</a>
  </div>`,
};

export function createCodeFormPage(typedCode = '', codeError?: CodeError): Page {
  const { title, introduction, label, submit } = viewerText.form;
  const body = html`<form class="card notice" action="${SHARE_FORM_PATH}">
    <p class="brand">Sightglass</p>
    <h1>${title}</h1>
    <p class="secondary">${introduction}</p>
    <label for="code">${label}</label>
    <input
      id="code"
      name="code"
      value="${typedCode}"
      aria-describedby="code-error"
      aria-invalid="${String(codeError !== undefined)}"
      autocapitalize="characters"
      autocomplete="off"
      spellcheck="false"
      autofocus
      required
    />
    <p id="code-error" role="alert">${codeError && viewerText.codeErrors[codeError]}</p>
    <button class="button">${submit}</button>
  </form>`;
  return { title, styles: NOTICE_STYLES, body };
}

function renderUnitLink(choice: UnitPreferences, currentUnits: UnitPreferences): Html {
  const { pressureUnit } = choice;
  const isCurrent = pressureUnit === currentUnits.pressureUnit;
  const label = `${getDisplayUnit('temperature', choice).symbol}, ${pressureUnit}`;
  return html`<a href="?units=${pressureUnit}" aria-current="${String(isCurrent)}">${label}</a>`;
}

export function createViewerPage(token: string, latestFrame: LatestFrame, units: UnitPreferences): Page {
  const body = html`<header>
      <div>
        <p class="brand">${latestFrame.companyName}</p>
        <h1>${viewerText.title}</h1>
      </div>
      <nav aria-label="Units">
        ${Object.values(UNIT_CHOICES).map((choice) => renderUnitLink(choice, units))}
      </nav>
    </header>
    <div
      id="viewer"
      data-readings-url="${getSharePath(token)}/readings?units=${units.pressureUnit}"
      data-poll-interval-ms="${VIEWER_POLL_INTERVAL_MS}"
      data-timeout-ms="${FRAME_TIMEOUT_MS}"
      data-stale-age-ms="${STALE_FRAME_AGE_MS}"
    >
      ${renderReadings(latestFrame, units)}
    </div>
    <footer><a href="${getShareAppLink(token)}">Open in the Sightglass app</a></footer>`;
  return {
    title: `${viewerText.title} · ${latestFrame.companyName}`,
    styles: VIEWER_STYLES,
    scriptPath: VIEWER_SCRIPT_PATH,
    body,
  };
}
