import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAccount } from '../../contexts/AccountContext';
import { MIN_BASELINE_SET_COUNT } from '../../services/diagnosis/calculateUnitBaseline';
import { ListGroup } from '../ui/ListGroup';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';
import { SwitchRow } from '../ui/SwitchRow';

export function HealthySwitch({ readingSet }: { readingSet: ReadingSet }): ReactElement {
  const { t } = useTranslation();
  const { records } = useAccount();
  const update = useMutation({
    mutationFn: (isHealthy: boolean) => records.update('reading_set', readingSet.id, () => ({ isHealthy })),
  });

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('equipment.healthy.mark')}
          description={t('equipment.healthy.hint', { required: MIN_BASELINE_SET_COUNT })}
          isOn={readingSet.isHealthy}
          onChange={update.mutate}
        />
      </ListGroup>
      {update.isError && <SaveErrorBanner />}
    </>
  );
}
