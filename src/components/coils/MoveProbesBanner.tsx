import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { findOnlyProbedCoil } from '../../services/measurement/coils';
import { Banner } from '../ui/Banner';

/** Offered when the technician has one set of probes and it is on another coil. */
export function MoveProbesBanner({ coilIndex }: { coilIndex: number }): ReactElement | null {
  const { t } = useTranslation();
  const { probeFeed } = useServices();
  const probedCoil = useMeasurement(({ draft }) => draft && findOnlyProbedCoil(draft));

  if (!probedCoil || probedCoil.coilIndex === coilIndex) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="swap-horizontal"
      message={t('coils.moveProbes.message', { coilName: probedCoil.coilName })}
      actions={[
        {
          label: t('coils.moveProbes.action'),
          onPress: () => probeFeed.moveProbes(probedCoil.coilIndex, coilIndex),
        },
      ]}
    />
  );
}
