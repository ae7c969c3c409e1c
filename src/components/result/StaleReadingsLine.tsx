import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentReadings, type Reading } from '../../../common/measurement/reading';
import { formatSlotList } from '../../services/i18n/formatVerdict';
import { StatusLine } from '../ui/StatusLine';

/** Names the readings that have a value but count as missing. */
export function StaleReadingsLine({ readings }: { readings: Reading[] }): ReactElement | null {
  const { t } = useTranslation();
  const staleSlots = Object.values(getCurrentReadings(readings))
    .filter(({ isStale }) => isStale)
    .map(({ slot }) => slot);

  if (staleSlots.length === 0) {
    return null;
  }
  return (
    <StatusLine
      icon="bluetooth-off"
      color="warning"
      text={t('result.staleReadings', { slots: formatSlotList(t, staleSlots) })}
    />
  );
}
