import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isValidated } from '../../services/probes/allowList';
import type { Probe } from '../../services/probes/probeStore';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function ProbeIdentityList({ probe }: { probe: Probe }): ReactElement {
  const { t } = useTranslation();
  const validation = isValidated(probe) ? 'validated' : 'notValidated';

  return (
    <ListGroup>
      <ListRow title={t('probes.detail.model')} value={`${probe.brand} ${probe.productName}`} />
      {probe.serial !== undefined && <ListRow title={t('probes.detail.serial')} value={probe.serial} />}
      <ListRow
        title={t('probes.detail.firmware')}
        value={probe.firmware ?? t('probes.detail.firmwareUnknown')}
      />
      <ListRow
        icon={validation === 'validated' ? 'check-decagram' : 'information-outline'}
        titleColor={validation === 'validated' ? 'success' : undefined}
        title={t(`probes.detail.${validation}.title`)}
        description={t(`probes.detail.${validation}.message`)}
      />
    </ListGroup>
  );
}
