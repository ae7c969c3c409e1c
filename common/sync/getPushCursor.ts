import { formatCursor, type SyncPosition } from './cursor';
import type { PushResult } from './push';

function getResultVersion(result: PushResult): number {
  return 'serverFields' in result ? result.serverFields.version : (result.record?.version ?? 0);
}

/**
 * If the phone had pulled up to `counterBeforePush`, every later version is in `results`. Its cursor then moves
 * past them, so that it does not download what it has just uploaded.
 */
export function getPushCursor(
  cursorVersion: number,
  counterBeforePush: SyncPosition,
  results: PushResult[],
): string {
  const wasUpToDate = cursorVersion === counterBeforePush.version;
  const version = wasUpToDate ? Math.max(cursorVersion, ...results.map(getResultVersion)) : cursorVersion;
  return formatCursor({ epoch: counterBeforePush.epoch, version });
}
