import { useState } from 'react';
import type { PushEntity } from '../../../common/records/entities';
import { useRecord } from './useRecord';

/** The version of a loaded record at the time its form opened. Pass it to `records.update` as `baseVersion`. */
export function useOpenedVersion(entity: PushEntity, id: string | null = null): number | undefined {
  const { data: record } = useRecord(entity, id);
  const [openedVersion] = useState(record?.version);
  return openedVersion;
}
