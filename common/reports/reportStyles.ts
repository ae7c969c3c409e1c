export const REPORT_STYLES = `
.brand { display: flex; flex-wrap: wrap; align-items: center; gap: var(--space-sm) var(--space-md); margin-bottom: var(--space-lg); }
.brand img { max-width: 200px; max-height: 56px; padding: var(--space-xs); border-radius: var(--space-sm); background: white; }
.brand strong { flex: 1 1 160px; font-size: var(--font-subtitle); line-height: 1.3; }

.cover { padding: var(--space-xl); border-radius: var(--radius); background: var(--color-readoutBackground); color: var(--color-readoutText); }
.cover p, .cover dt { color: var(--color-readoutTextSecondary); font-size: var(--font-caption); font-weight: 600; }
.cover dl { display: flex; flex-wrap: wrap; gap: var(--space-md) 40px; margin-top: var(--space-lg); }

section { margin-top: 32px; }
section > h2 { margin-bottom: var(--space-md); }
.card + .card, .entry + .entry { margin-top: var(--space-md); }
.entry + .entry, .chart { padding-top: var(--space-md); border-top: 1px solid var(--color-border); }
.multiline { white-space: pre-line; }

.finding > * + * { margin-top: var(--space-lg); }
.icon { flex: none; width: 1.2em; height: 1.2em; fill: currentColor; }
.icon path { fill: none; stroke: var(--color-surface); stroke-width: 2.4; stroke-linecap: round; stroke-linejoin: round; }
.verdicts { display: flex; flex-wrap: wrap; gap: var(--space-sm); }
.verdict { flex: 1 1 260px; padding: var(--space-md); border-radius: 10px; background: var(--tone-container); }
.verdict.tone-neutral { --tone: var(--color-text); --tone-container: var(--color-background); }
.verdict h4 { display: flex; gap: var(--space-sm); margin-bottom: 2px; color: var(--tone); }
h4 { font-size: var(--font-subtitle); font-weight: 600; line-height: 1.25; }
.verdict .caption { margin-bottom: var(--space-xs); font-weight: 600; }
.diagnosis .caption { color: var(--color-primary); font-weight: 600; }

.bar { margin-top: var(--space-md); }
.bar-line { display: flex; flex-wrap: wrap; align-items: center; gap: 0 var(--space-sm); }
.bar-line.caption { justify-content: space-between; }
.bar-label { min-width: 3.4em; color: var(--color-textSecondary); }
.bar-value { font-size: var(--font-title); font-variant-numeric: tabular-nums; font-weight: 700; }
.bar > svg { display: block; width: 100%; height: 24px; overflow: visible; }
.bar-track { stroke: var(--color-border); }
.bar-range { stroke: var(--color-normalRange); }
.bar line { stroke-width: 10; stroke-linecap: round; }
.bar line.bar-range { stroke-linecap: butt; }
.bar-marker { fill: var(--color-text); stroke: var(--color-surface); stroke-width: 3; }
.source { color: var(--color-textSecondary); font-size: var(--font-caption); }
.source .icon { margin-right: 2px; color: var(--color-success); vertical-align: -0.22em; }

.photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: var(--space-md); }
.photos img { display: block; width: 100%; aspect-ratio: 4 / 3; margin-bottom: var(--space-xs); border-radius: 10px; background: var(--color-border); object-fit: contain; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; line-height: 1.35; }
th, td { padding: var(--space-sm) 0; text-align: left; vertical-align: baseline; font-weight: 400; }
thead th, td { padding-left: var(--space-sm); }
caption { text-align: left; break-after: avoid; }
tbody tr { border-top: 1px solid var(--color-border); }
tbody tr:last-child > * { padding-bottom: 0; }
td strong { display: block; font-variant-numeric: tabular-nums; }

footer { margin-top: var(--space-xl); }
footer p + p { margin-top: var(--space-xs); }

@media screen and (max-width: 520px) {
  .cover { padding: var(--space-lg); }
  .photos { grid-template-columns: repeat(2, 1fr); }
  table { table-layout: auto; }
  tbody th { font-size: var(--font-caption); overflow-wrap: normal; }
  td strong { white-space: nowrap; }
}

@page { margin: 14mm; }
@media print {
  :root { --font-caption: 11px; --font-body: 13px; --font-subtitle: 15px; --font-title: 17px; }
  body { background: none; }
  main { max-width: none; padding: 0; }
  section { margin-top: var(--space-xl); }
  section > h2 { padding-bottom: var(--space-xs); border-bottom: 2px solid var(--color-primary); }
  .card { padding: 0; border: 0; }
  .card + .card { margin-top: var(--space-xl); }
  th, td { padding-block: var(--space-xs); }
  h2, h3 { break-after: avoid; }
  .entry, .verdict, .diagnosis, .chart, .measurements, figure, footer { break-inside: avoid; }
}
`;
