import { useQuery } from '@tanstack/react-query';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import type { AccountServices } from '../../services/session/accountServices';
import { copyToCompany } from '../../services/session/copyToCompany';
import { findRecord } from '../../services/storage/recordTables';
import { useExclusiveMutation, type ExclusiveMutation } from '../forms/useExclusiveMutation';

interface CopyToCompany {
  hasCopy: boolean;
  copy: ExclusiveMutation<void, void>;
}

export function useCopyToCompany(companyAccount: AccountServices, readingSet: ReadingSet): CopyToCompany {
  const { createId } = useServices();
  const { localAccount } = useSession();
  const { data: hasCopy = false } = useQuery(
    {
      queryKey: ['reading_set', readingSet.id, 'exists'],
      queryFn: async () => (await findRecord(companyAccount.database, 'reading_set', readingSet.id)) !== null,
    },
    companyAccount.queryClient,
  );

  return {
    hasCopy,
    copy: useExclusiveMutation(() => copyToCompany({ localAccount, companyAccount }, readingSet, createId)),
  };
}
