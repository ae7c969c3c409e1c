import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import type { Environment } from '../../../server/src/config';
import type { ApiCommands } from './apiProcessMain';

export type ApiProcess = ApiCommands & { url: string; close: () => Promise<void> };

interface Reply<TResult> {
  callId: string;
  result: TResult;
  errorMessage?: string;
}

/** Runs startTestServer in a child process, because the server's libraries do not load under the phone presets. */
export async function startApiProcess(environmentOverrides: Environment = {}): Promise<ApiProcess> {
  const entryPoint = path.join(__dirname, 'apiProcessMain.ts');
  const child = fork(entryPoint, [JSON.stringify(environmentOverrides)], { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');

  function waitForReply<TResult>(callId: string) {
    return new Promise<TResult>((resolve, reject) => {
      child.on('message', function handleReply(reply: Reply<TResult>) {
        if (reply.callId === callId) {
          child.off('message', handleReply);
          return reply.errorMessage ? reject(new Error(reply.errorMessage)) : resolve(reply.result);
        }
      });
      void exit.then(([exitCode]) => reject(new Error(`The API process exited with code ${exitCode}`)));
    });
  }

  function createCommand(name: string) {
    return (...commandArguments: unknown[]) => {
      const callId = randomUUID();
      child.send({ callId, name, commandArguments });
      return waitForReply(callId);
    };
  }

  const { url, commandNames } = await waitForReply<{ url: string; commandNames: string[] }>('start');
  const commands: object = Object.fromEntries(commandNames.map((name) => [name, createCommand(name)]));
  return {
    ...(commands as ApiCommands),
    url,
    async close() {
      child.disconnect();
      await exit;
    },
  };
}
