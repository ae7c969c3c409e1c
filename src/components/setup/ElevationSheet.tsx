import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ELEVATION_LIMITS_M } from '../../../common/measurement/systemSetup';
import { useServices } from '../../contexts/ServicesContext';
import { useElevationLookup } from '../../hooks/useElevationLookup';
import { Banner } from '../ui/Banner';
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
  const { systemLinks } = useServices();
  const { lookUpElevation, isPending, failure } = useElevationLookup((foundElevationM) => {
    onChange(foundElevationM);
    onClose();
  });
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void systemLinks.openAppSettings(),
  };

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
          label={t(isPending ? 'measure.elevation.locating' : 'measure.elevation.useLocation')}
          onPress={lookUpElevation}
        />
      </Row>
      {failure && (
        <Banner
          tone="warning"
          message={t(`measure.elevation.${failure}`)}
          actions={failure === 'denied' ? [settingsAction] : []}
        />
      )}
    </NumberSheet>
  );
}
