import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { applyRunBaseline, evaluateCase, summarizeCases } from './caseResults';
import { parseCases } from './parseCases';

const USAGE = 'Usage: npm run --silent evaluate -- <file.csv> [--summary] [--baseline-run <run_id>]';

function runEvaluation(): void {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { summary: { type: 'boolean' }, 'baseline-run': { type: 'string' } },
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const fileCases = parseCases(readFileSync(filePath, 'utf8'));
  const baselineRunId = options['baseline-run'];
  const cases = baselineRunId === undefined ? fileCases : applyRunBaseline(fileCases, baselineRunId);
  const results = options.summary ? [summarizeCases(cases)] : cases.map(evaluateCase);
  for (const result of results) {
    console.log(JSON.stringify(result));
  }
}

try {
  runEvaluation();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
