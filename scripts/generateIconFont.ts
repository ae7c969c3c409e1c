/** Writes the subset of Material Design Icons that the app names. The complete font is 1.3 MB. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../src');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/icons');
const ICON_RULE = /\.mdi-([\w-]+)::before \{\s*content: "\\(\w+)"/g;

function readComponentSources(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /^(components|layouts).*\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .join('\n');
}

/** Returns the code point of each icon whose name is a string literal in `sourceText`. */
function createGlyphMap(sourceText: string): Record<string, number> {
  const stringLiterals = new Set(sourceText.match(/(?<=['"])[\w-]+(?=['"])/g));
  const styleSheet = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
  const glyphMap: Record<string, number> = {};
  for (const [, name = '', codePointHex = ''] of styleSheet.matchAll(ICON_RULE)) {
    if (stringLiterals.has(name)) {
      glyphMap[name] = parseInt(codePointHex, 16);
    }
  }
  return glyphMap;
}

async function generateIconFont(): Promise<void> {
  const glyphMap = createGlyphMap(readComponentSources());
  const completeFont = readFileSync(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
  const font = await subsetFont(completeFont, String.fromCodePoint(...Object.values(glyphMap)));
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'icons.ttf'), font);
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'glyphMap.json'), `${JSON.stringify(glyphMap, null, 2)}\n`);
  console.log(`${Object.keys(glyphMap).length} icons in ${font.length} bytes`);
}

void generateIconFont();
