import { SPARKLINE } from '../../../common/sparkline';
import { MIN_TOUCH_SIZE } from '../../../common/theme';

const BRAND_STYLES = `
.brand { margin-bottom: var(--space-xs); color: var(--color-primary); font-weight: 600; }`;

/** For the code form and the ended page. */
export const NOTICE_STYLES = `${BRAND_STYLES}
label { display: block; margin: var(--space-lg) 0 var(--space-xs); font-weight: 600; }
input, .button { width: 100%; min-height: 56px; border-radius: var(--radius); font: inherit; font-weight: 600; }
input {
  border: 1px solid var(--color-textSecondary);
  background: var(--color-surface);
  color: inherit;
  font-size: var(--font-heading);
  letter-spacing: 0.2em;
  text-align: center;
  text-transform: uppercase;
}
input:focus { outline: 2px solid var(--color-primary); outline-offset: -1px; }
#code-error { margin-top: var(--space-xs); color: var(--color-danger); }
.button {
  display: grid;
  place-items: center;
  margin-top: var(--space-lg);
  border: 0;
  background: var(--color-primary);
  color: var(--color-onPrimary);
  font-size: var(--font-subtitle);
  text-decoration: none;
  cursor: pointer;
}
.button:active { opacity: 0.7; }
`;

export const VIEWER_STYLES = `${BRAND_STYLES}
header { display: grid; gap: var(--space-md); align-items: end; }
nav { display: flex; padding: 2px; border-radius: var(--radius); background: var(--color-segmentTrack); }
nav a, footer a { display: grid; place-items: center; min-height: ${MIN_TOUCH_SIZE}px; font-weight: 600; }
nav a { flex: 1; border-radius: calc(var(--radius) - 2px); color: inherit; text-decoration: none; }
nav a[aria-current='true'] { background: var(--color-selectedSegment); color: var(--color-primary); }

.status {
  position: sticky;
  top: 0;
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs) var(--space-sm);
  align-items: center;
  padding: var(--space-md) 0;
  background: var(--color-background);
}
.status span.caption { flex: auto; }
.banner {
  margin-bottom: var(--space-sm);
  padding: var(--space-md);
  border-radius: var(--radius);
  background: var(--tone-container);
}
#readings.is-stale .if-live, #readings:not(.is-stale) .if-stale,
#readings.is-offline .if-online, #readings:not(.is-offline) .if-offline { display: none; }

section, .tiles, .readout { display: grid; gap: var(--space-sm); }
section { margin-bottom: var(--space-lg); }
.tiles, .readout { grid-template-columns: repeat(2, minmax(0, 1fr)); }
.label { font-size: var(--font-caption); font-weight: 600; }
.value { display: flex; gap: var(--space-xs); align-items: baseline; line-height: 1.3; white-space: nowrap; }
.value b { font-variant-numeric: tabular-nums; }
.value small { font-size: var(--font-caption); }

.readout {
  padding: var(--space-lg);
  border-radius: var(--radius);
  background: var(--color-readoutBackground);
  color: var(--color-readoutTextSecondary);
  font-size: var(--font-caption);
}
.readout .value { font-size: min(var(--font-readout), 10.5vw); }
.readout b { color: var(--color-readoutText); }
.steady-state { color: var(--color-readoutWarning); font-weight: 600; }
.steady-state.is-steady { color: var(--color-readoutSuccess); }

.tile { padding: var(--space-md); color: var(--color-textSecondary); }
.tile.suction :is(.label, svg) { color: var(--color-suction); }
.tile.liquid :is(.label, svg) { color: var(--color-liquid); }
.tile-row { display: flex; gap: var(--space-xs); align-items: center; justify-content: space-between; }
.tile .value { font-size: var(--font-value); }
.tile b { color: var(--color-text); }
.tile svg { flex: 0 1 ${SPARKLINE.width}px; min-width: 0; height: ${SPARKLINE.height}px; }
.tile polyline {
  fill: none;
  stroke: currentColor;
  stroke-width: ${SPARKLINE.strokeWidth};
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}
.tile.is-stale .caption { color: var(--color-warning); font-weight: 600; }
.is-stale .value b { color: inherit; font-weight: 400; }

@media (max-width: 359px) {
  .tile-row { flex-wrap: wrap; }
  .tile svg { flex-basis: 100%; }
}

@media (min-width: 700px) {
  header { grid-template-columns: 1fr 300px; }
  .tiles { grid-template-columns: repeat(4, minmax(0, 1fr)); }
}
`;
