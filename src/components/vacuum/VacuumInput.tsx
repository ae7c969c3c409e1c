import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SystemSetup } from '../../../common/measurement/systemSetup';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { useEvacuation } from '../../hooks/measurement/useEvacuation';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { selectAssignedChannelId } from '../../services/measurement/selectors';
import { VACUUM_ADDRESS } from '../../services/vacuum/vacuumRecorder';
import { SlotEntrySheet } from '../live/SlotEntrySheet';
import { SlotSource } from '../live/SlotSource';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function VacuumInput({ setup }: { setup: SystemSetup }): ReactElement {
  const { t } = useTranslation();
  const { sample } = useEvacuation();
  const channelId = useMeasurement((state) => selectAssignedChannelId(state, VACUUM_ADDRESS));
  const sheet = useDisclosure();

  return (
    <ListGroup>
      <ListRow icon="dialpad" title={t('vacuum.enterValue')} onPress={sheet.open}>
        {(sample ?? channelId) !== undefined && <SlotSource sample={sample} channelId={channelId} />}
      </ListRow>
      {sheet.isOpen && <SlotEntrySheet setup={setup} {...VACUUM_ADDRESS} onSlotChange={sheet.close} />}
    </ListGroup>
  );
}
