import { html, type Html } from '../html/html';
import type { Tone } from '../theme';
import type { ReportChart, ReportFinding, ReportRangeBar, ReportVerdict, SourcedValue } from './snapshot';

/** An "i", a check mark or an "!" inside a circle of 24 units. */
const ICON_PATHS: Record<Tone, string> = {
  neutral: 'M12 7v.1M12 11.5V17',
  primary: 'M12 7v.1M12 11.5V17',
  success: 'm7 12.5 3.5 3.5L17 9',
  warning: 'M12 7v5.5M12 17v.1',
  danger: 'M12 7v5.5M12 17v.1',
};

function renderIcon(tone: Tone): Html {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="12" r="11" />
    <path d="${ICON_PATHS[tone]}" />
  </svg>`;
}

export function renderSource({ source, isValidated }: SourcedValue): Html {
  return html`<span class="source">${isValidated && renderIcon('success')} ${source}</span>`;
}

function renderVerdict({ label, title, text, tone }: ReportVerdict): Html {
  return html`<div class="verdict tone-${tone}">
    ${label && html`<p class="caption">${label}</p>`}
    <h4>${renderIcon(tone)}${title}</h4>
    <p>${text}</p>
  </div>`;
}

/** The text around the picture states the same facts, so a screen reader skips it. */
function renderRangeBar(bar: ReportRangeBar): Html {
  return html`<div class="bar">
    <p class="bar-line">
      ${bar.label && html`<span class="bar-label">${bar.label}</span>`}
      <span class="bar-value">${bar.value}</span>
      <span class="badge tone-${bar.tone}">${bar.status}</span>
    </p>
    <svg aria-hidden="true">
      <line class="bar-track" x1="1%" x2="99%" y1="12" y2="12" />
      <line class="bar-range" x1="${bar.rangeStartPercent}%" x2="${bar.rangeEndPercent}%" y1="12" y2="12" />
      <circle class="bar-marker" cx="${bar.valuePercent}%" cy="12" r="9" />
    </svg>
    <p class="bar-line caption"><span>${bar.range}</span>${renderSource(bar)}</p>
  </div>`;
}

function renderChart({ title, explanation, bars }: ReportChart): Html {
  return html`<div class="chart">
    <h4>${title}</h4>
    <p class="secondary">${explanation}</p>
    ${bars.map(renderRangeBar)}
  </div>`;
}

export function renderFinding({ title, verdicts, diagnoses, charts }: ReportFinding): Html {
  return html`<article class="card finding">
    <h3>${title}</h3>
    <div class="verdicts">${verdicts.map(renderVerdict)}</div>
    ${diagnoses.map(
      (diagnosis) =>
        html`<div class="diagnosis">
          <p class="caption">${diagnosis.label}</p>
          <h4>${diagnosis.title}</h4>
          <p>${diagnosis.text}</p>
        </div>`,
    )}
    ${charts.map(renderChart)}
  </article>`;
}
