/** Builds the iOS and Android Hermes bundles into dist/, prints their sizes and checks their contents. */
import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { spawnExpo } from './spawnExpo';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dist');
const FORBIDDEN_SOURCE = /^\/(dev|server|tests|node_modules\/react-native-web)\//;

const metadataSchema = z.object({ fileMetadata: z.record(z.string(), z.object({ bundle: z.string() })) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`sources of the ${platform} bundle must include /src/App.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle must hold only app code, found ${forbiddenSources.join(', ')}`);
  }
  console.log(
    `${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`,
  );
}

async function exportBundles(): Promise<void> {
  const expo = spawnExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  await once(expo, 'exit');
  if (expo.exitCode !== 0) {
    throw new Error(`expo export exited with code ${expo.exitCode}`);
  }
  const { fileMetadata } = metadataSchema.parse(readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')));
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle));
  }
}

void exportBundles();
