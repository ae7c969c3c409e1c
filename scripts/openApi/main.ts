import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { generateOpenApiDocument } from './generateOpenApiDocument';

const OUTPUT_PATH = path.join(__dirname, '../../docs/openapi.json');

async function main(): Promise<void> {
  const json = JSON.stringify(await generateOpenApiDocument());
  await writeFile(OUTPUT_PATH, await format(json, { ...(await resolveConfig(OUTPUT_PATH)), parser: 'json' }));
}

void main();
