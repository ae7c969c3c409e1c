import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HISTORY_SCOPES, useHistoryScope } from '../../contexts/HistoryScopeContext';
import { SegmentedControl } from '../ui/SegmentedControl';

export function HistoryScopeControl(): ReactElement | null {
  const { t } = useTranslation();
  const selection = useHistoryScope();

  return (
    selection && (
      <SegmentedControl
        options={HISTORY_SCOPES}
        value={selection.scope}
        getLabel={(scope) => t(`account.historyScopes.${scope}`)}
        onChange={selection.setScope}
      />
    )
  );
}
