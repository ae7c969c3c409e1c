import { CORNER_RADIUS, DARK_COLORS, FONT_SIZES, LIGHT_COLORS, SPACING, TONE_COLORS } from '../theme';

export const FONT_FAMILY = "Inter, -apple-system, Roboto, 'Segoe UI', Helvetica, Arial, sans-serif";

function declareVariables(prefix: string, tokens: Record<string, string | number>, unit = ''): string {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}-${name}: ${value}${unit};`)
    .join(' ');
}

const toneClasses = Object.entries(TONE_COLORS).map(
  ([tone, { foreground, background }]) =>
    `.tone-${tone} { --tone: var(--color-${foreground}); --tone-container: var(--color-${background}); }`,
);

/**
 * The styles of every page. Each theme token is a variable, such as --color-textSecondary, --space-lg and
 * --font-body. A `tone-…` class sets --tone and --tone-container. Print always uses the light colours.
 */
export const BASE_STYLES = `
:root {
  color-scheme: light;
  ${declareVariables('color', LIGHT_COLORS)}
  ${declareVariables('space', SPACING, 'px')}
  ${declareVariables('font', FONT_SIZES, 'px')}
  --radius: ${CORNER_RADIUS}px;
}
@media screen and (prefers-color-scheme: dark) {
  :root { color-scheme: dark; ${declareVariables('color', DARK_COLORS)} }
}
${toneClasses.join('\n')}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-body) / 1.5 ${FONT_FAMILY};
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
main { max-width: 760px; margin: 0 auto; padding: var(--space-xl) var(--space-lg); }
h1 { font-size: var(--font-heading); line-height: 1.2; letter-spacing: -0.02em; }
h2 { font-size: var(--font-title); line-height: 1.3; letter-spacing: -0.01em; }
h3 { font-size: var(--font-subtitle); line-height: 1.35; font-weight: 600; }
strong { font-weight: 600; }
a { color: var(--color-primary); }
.secondary { color: var(--color-textSecondary); }
.caption { color: var(--color-textSecondary); font-size: var(--font-caption); }
.card {
  padding: var(--space-lg);
  border: 1px solid var(--color-border);
  border-radius: var(--radius);
  background: var(--color-surface);
}
.badge {
  display: inline-block;
  padding: 2px var(--space-sm);
  border-radius: var(--space-sm);
  background: var(--tone-container);
  color: var(--tone);
  font-size: var(--font-caption);
  font-weight: 600;
  white-space: nowrap;
}
.notice { max-width: 440px; margin: 15vh auto 0; padding: var(--space-xl); text-align: center; }
.notice h1 { margin-bottom: var(--space-sm); font-size: var(--font-title); }
`;
