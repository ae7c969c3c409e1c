import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { formatElevation } from '../../services/i18n/formatReadingSet';
import { ListRow } from '../ui/ListRow';
import { ElevationSheet } from './ElevationSheet';

interface ElevationRowProps {
  elevationM: number;
  onChange: (elevationM: number) => void;
}

export function ElevationRow({ elevationM, onChange }: ElevationRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const sheet = useDisclosure();

  return (
    <>
      <ListRow
        title={t('measure.elevation.title')}
        value={formatElevation(t, formatter, elevationM)}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ElevationSheet elevationM={elevationM} onChange={onChange} onClose={sheet.close} />}
    </>
  );
}
