import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reading } from '../../../common/measurement/reading';
import { SLOT_COLORS } from '../../../common/measurement/slotColors';
import { SLOT_QUANTITIES } from '../../../common/measurement/slots';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import type { SlotRevisions } from '../../services/history/getSlotRevisions';
import { formatTimeOnDay } from '../../services/i18n/formatDates';
import { formatProvenance } from '../../services/i18n/formatReadingSet';
import { joinParts } from '../../services/i18n/joinParts';
import { getProvenanceIcon } from '../live/getProvenanceIcon';
import { ListRow } from '../ui/ListRow';
import { StatusLine } from '../ui/StatusLine';

interface ReadingRowProps extends SlotRevisions {
  setCreatedAt: string;
  onPress?: () => void;
}

/** The current value of one slot with its provenance, followed by the values that it replaced. */
export function ReadingRow({ current, earlier, setCreatedAt, onPress }: ReadingRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useUnitFormatter();
  const title = t(`terms.slots.${current.slot}`);
  const formatReading = ({ valueSI, slot }: Reading): string =>
    formatQuantity(valueSI, SLOT_QUANTITIES[slot]);
  const formatSource = (reading: Reading): string =>
    joinParts([formatProvenance(t, reading), formatTimeOnDay(reading.capturedAt, setCreatedAt)]);

  return (
    <ListRow
      title={title}
      titleColor={SLOT_COLORS[current.slot]}
      value={formatReading(current)}
      aria-label={[title, formatReading(current), formatSource(current)].join(', ')}
      onPress={onPress}
    >
      <StatusLine {...getProvenanceIcon(current)} text={formatSource(current)} />
      {earlier.map((reading) => (
        <StatusLine
          key={reading.id}
          icon="history"
          text={joinParts([
            t('history.detail.earlierValue', { value: formatReading(reading) }),
            formatSource(reading),
          ])}
        />
      ))}
    </ListRow>
  );
}
