import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ELEVATION_LIMITS_M } from '../../../common/measurement/systemSetup';
import { usePositionLookup } from '../../hooks/device/usePositionLookup';
import { getElevationM } from '../../services/geo/getElevationM';
import { PositionFailureBanner } from '../sites/PositionFailureBanner';
import { Chip } from '../ui/Chip';
import { NumberSheet } from '../ui/NumberSheet';
import { Row } from '../ui/Row';

interface ElevationSheetProps {
  elevationM: number;
  onChange: (elevationM: number) => void;
  onClose: () => void;
}

export function ElevationSheet({ elevationM, onChange, onClose }: ElevationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { lookUpPosition, isPending, failure } = usePositionLookup(getElevationM, (foundElevationM) => {
    onChange(foundElevationM);
    onClose();
  });

  return (
    <NumberSheet
      title={t('measure.elevation.title')}
      quantity="elevation"
      limits={ELEVATION_LIMITS_M}
      valueSI={elevationM}
      getHint={() => t('measure.elevation.hint')}
      onChange={(valueSI) => onChange(valueSI ?? 0)}
      onClose={onClose}
    >
      <Row>
        <Chip
          icon="crosshairs-gps"
          label={t(isPending ? 'measure.elevation.locating' : 'geo.position.action')}
          onPress={lookUpPosition}
        />
      </Row>
      <PositionFailureBanner failure={failure} messagesKey="measure.elevation" />
    </NumberSheet>
  );
}
