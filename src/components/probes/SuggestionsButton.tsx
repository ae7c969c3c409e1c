import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import type { SlotSuggestions } from '../../services/probes/slotSuggestions';
import { Button } from '../ui/Button';

interface SuggestionsButtonProps {
  coilIndex: number;
  suggestions: SlotSuggestions;
}

/** Accepts every suggestion. With none left, it is the Done button. */
export function SuggestionsButton({ coilIndex, suggestions }: SuggestionsButtonProps): ReactElement {
  const { t } = useTranslation();
  const { probeFeed } = useServices();
  const navigation = useAppNavigation();
  const entries = Object.entries(suggestions);

  function acceptSuggestions(): void {
    for (const [channelId, slot] of entries) {
      probeFeed.assignChannel({ coilIndex, slot }, channelId);
    }
  }

  return entries.length > 0 ? (
    <Button label={t('probes.useSuggestions', { count: entries.length })} onPress={acceptSuggestions} />
  ) : (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  );
}
