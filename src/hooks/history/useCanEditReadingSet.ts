import { canEditReadingSet } from '../../../common/records/permissions';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAccount } from '../../contexts/AccountContext';
import { useRecord } from '../records/useRecord';

export function useCanEditReadingSet(readingSet: ReadingSet): boolean {
  const { userId } = useAccount();
  const { data: member } = useRecord('member', userId);

  return canEditReadingSet({ userId, role: member?.role ?? 'tech' }, readingSet);
}
