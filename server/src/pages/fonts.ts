/** The subsets of Inter that pages load. Other scripts use the reader's system font. */
export const FONT_FILES = [
  { fileName: 'inter-latin-wght-normal.woff2', unicodeRange: 'U+0000-00FF, U+2000-22FF' },
  { fileName: 'inter-latin-ext-wght-normal.woff2', unicodeRange: 'U+0100-02FF, U+1E00-1EFF' },
];

export const FONT_FACE_STYLES = FONT_FILES.map(
  ({ fileName, unicodeRange }) => `
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url(/fonts/${fileName}) format('woff2');
  unicode-range: ${unicodeRange};
}`,
).join('');
