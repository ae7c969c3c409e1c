import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Keeps the Expo CLI from contacting Expo's servers, downloading DevTools and advertising over mDNS. */
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function spawnExpo(
  expoArguments: string[],
  environment: Record<string, string> = {},
  stdio: SpawnOptions['stdio'] = 'inherit',
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: PROJECT_ROOT,
    env: { ...OFFLINE_ENVIRONMENT, ...process.env, ...environment },
    stdio,
  });
}
