import type { LatestFrame } from '../../../common/api/shares';
import { html, type Html } from '../../../common/html/html';
import { SLOT_COLORS } from '../../../common/measurement/slotColors';
import { formatFrameAge, isFrameStale } from '../../../common/sharing/frameAge';
import {
  createSectionViews,
  formatSharedSetup,
  type ReadoutView,
  type SectionView,
  type TileView,
} from '../../../common/sharing/frameView';
import { viewerText } from '../../../common/sharing/viewerText';
import { SPARKLINE_VIEW_BOX } from '../../../common/sparkline';
import { createUnitFormatter, type UnitFormatter } from '../../../common/units/formatter';
import type { UnitPreferences } from '../../../common/units/units';

function renderValue(valueText: string | null, unitSymbol: string): Html {
  const value = valueText === null ? html`<span>– –</span>` : html`<b>${valueText}</b>`;
  return html`<p class="value">${value} <small>${unitSymbol}</small></p>`;
}

function renderSparkline(points: string): Html {
  return html`<svg viewBox="${SPARKLINE_VIEW_BOX}" preserveAspectRatio="none" aria-hidden="true">
    <polyline points="${points}" />
  </svg>`;
}

function renderTile({
  slot,
  label,
  valueText,
  unitSymbol,
  sourceText,
  isStale,
  sparklinePoints,
}: TileView): Html {
  return html`<div
    class="card tile ${SLOT_COLORS[slot]} ${isStale && 'is-stale'}"
    role="group"
    aria-label="${label}"
  >
    <p class="label">${label}</p>
    <div class="tile-row">
      ${renderValue(valueText, unitSymbol)} ${sparklinePoints && renderSparkline(sparklinePoints)}
    </div>
    <p class="caption">${sourceText}</p>
  </div>`;
}

function renderReadout({ values, steadyState }: ReadoutView, formatter: UnitFormatter): Html {
  const unitSymbol = formatter.getUnitSymbol('temperature_difference');
  const columns = values.map(({ label, valueK, caption }) => {
    const valueText = valueK === null ? null : formatter.formatValue(valueK, 'temperature_difference');
    return html`<div role="group" aria-label="${label}">
      <p class="label">${label}</p>
      ${renderValue(valueText, unitSymbol)}
      <p>${caption}</p>
    </div>`;
  });
  return html`<div class="readout">
    ${columns}
    ${steadyState && html`<p class="steady-state if-live ${steadyState.isSteadyState && 'is-steady'}">${steadyState.text}</p>`}
  </div>`;
}

function renderSection({ title, readout, tiles }: SectionView, formatter: UnitFormatter): Html {
  return html`<section>
    ${title && html`<h2>${title}</h2>`} ${readout && renderReadout(readout, formatter)}
    <div class="tiles">${tiles.map(renderTile)}</div>
  </section>`;
}

/**
 * The part of the page that viewerScript.js replaces on each poll. It holds the text of every state, so that
 * the script changes the state without the server, by setting the class `is-stale` or `is-offline`.
 */
export function renderReadings({ frame, ageMs }: LatestFrame, units: UnitPreferences): Html {
  const formatter = createUnitFormatter(units);
  return html`<div id="readings" class="${isFrameStale(ageMs) && 'is-stale'}" data-age-ms="${ageMs}">
    <div class="status">
      <span class="badge tone-success if-live">${viewerText.live}</span>
      <span class="badge tone-warning if-stale">${viewerText.stale}</span>
      <span class="caption if-online">${formatFrameAge(ageMs)}</span>
      <span class="caption if-offline">Updated at <time></time></span>
      <strong class="caption">${formatSharedSetup(frame.setup)}</strong>
    </div>
    <p class="banner tone-warning if-stale">
      <strong class="if-offline">${viewerText.offline}</strong> ${viewerText.staleMessage}
    </p>
    ${createSectionViews(frame, formatter).map((section) => renderSection(section, formatter))}
  </div>`;
}
