import { parseConfig } from '../../server/src/config';
import { describeError } from '../../server/src/database/errors';
import { closeOnSignal } from '../../server/src/processLifecycle';
import { TEST_LOGINS } from '../testLogins';
import type { ReceivedEmail } from './devApi';
import { devConfigSchema } from './devConfig';
import { startDevServer } from './startDevServer';

function printEmail({ to, subject, text, signInCode }: ReceivedEmail): void {
  console.log(signInCode ? `Sign-in code for ${to}: ${signInCode}` : `Email to ${to}: ${subject}\n${text}`);
}

async function main(): Promise<void> {
  const config = parseConfig(devConfigSchema, process.env);
  const server = await startDevServer({
    databaseName: config.DEV_DATABASE_NAME,
    host: config.DEV_API_HOST,
    port: config.DEV_API_PORT,
    previewPort: config.PREVIEW_PORT,
    onEmail: printEmail,
  });
  closeOnSignal(server.close);

  console.log(`API: ${server.url}\nTest logins (their codes appear here and in the dev panel):`);
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(24)}${description}`);
  }
}

main().catch((error: unknown) => {
  console.error(`No API, so the app runs offline only: ${describeError(error)}`);
  process.exitCode = 1;
});
