import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const cleanupTasks = [];

afterEach(async () => {
  while (cleanupTasks.length > 0) {
    await cleanupTasks.pop()();
  }
});

/** Runs `task` after the current test. Tasks run in reverse order of registration. */
export function registerCleanup(task) {
  cleanupTasks.push(task);
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'sightglass-test-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  return directory;
}
