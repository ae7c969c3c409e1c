import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useAccount } from '../../contexts/AccountContext';
import {
  findReportDraft,
  removeReportDraft,
  reportDraftSchema,
  saveReportDraft,
  type ReportDraft,
  type StoredDraft,
} from '../../services/reports/reportDrafts';
import { useIsSeatActive } from '../account/useCrew';

/** The draft as it was stored when the screen opened. */
export function useStoredReportDraft(draftId: string): UseQueryResult<StoredDraft | null> {
  const { database } = useAccount();
  const instanceId = useId();

  return useQuery({
    queryKey: ['reportDraft', draftId, instanceId],
    queryFn: () => findReportDraft(database, draftId),
  });
}

export function useRemoveReportDraft(draftId: string): () => Promise<void> {
  const { database, invalidateEntities } = useAccount();

  return async () => {
    await removeReportDraft(database, draftId);
    invalidateEntities(['report']);
  };
}

/** The composer's form. Every change is stored, so leaving the screen or the app loses nothing. */
export function useReportForm(
  draftId: string,
  defaultValues: ReportDraft,
): { form: UseFormReturn<ReportDraft>; hasSaveFailed: boolean } {
  const { database, invalidateEntities } = useAccount();
  const form = useForm({ resolver: zodResolver(reportDraftSchema), defaultValues });
  const { subscribe, setValue } = form;
  const isSeatActive = useIsSeatActive();
  const { mutate: saveDraft, isError } = useMutation({
    mutationFn: (draft: ReportDraft) => saveReportDraft(database, draftId, draft),
    onSuccess: () => invalidateEntities(['report']),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) => type === 'change' && saveDraft(values),
      }),
    [subscribe, saveDraft],
  );

  useEffect(() => {
    if (!isSeatActive) {
      setValue('channel', 'pdf');
    }
  }, [isSeatActive, setValue]);

  return { form, hasSaveFailed: isError };
}
