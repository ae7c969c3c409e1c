import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useEquipmentSelection } from '../../hooks/equipment/useEquipmentSelection';
import { useRecordName } from '../../hooks/records/useRecordName';
import { detachEquipment } from '../../services/equipment/equipmentSetup';
import { EquipmentSelectionSheets } from '../equipment/EquipmentSelectionSheets';
import { SetupMismatchBanner } from '../equipment/SetupMismatchBanner';
import type { SetupFieldProps } from '../setup/setupFieldProps';
import { SiteRow } from '../sites/SiteRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Attaches the measurement to a site and unit, whose details then fill the setup. Hidden while signed out. */
export function SetupAttachmentFields({ setup, onChange }: SetupFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { companyId } = useAccount();
  const equipmentName = useRecordName('equipment', setup.equipmentId);
  const selection = useEquipmentSelection((equipmentSetup) =>
    onChange(equipmentSetup ?? detachEquipment(setup)),
  );

  if (companyId === null) {
    return null;
  }
  return (
    <>
      <ListGroup>
        <SiteRow
          siteId={setup.siteId}
          onChange={(siteId) => onChange({ ...detachEquipment(setup), siteId })}
        />
        {setup.siteId && (
          <>
            <ListRow
              title={t('equipment.title')}
              value={setup.equipmentId ? equipmentName : t('work.none')}
              valuePosition="below"
              onPress={selection.unitSheet.open}
            />
            <EquipmentSelectionSheets siteId={setup.siteId} selection={selection} />
          </>
        )}
      </ListGroup>
      <SetupMismatchBanner setup={setup} onCorrect={onChange} />
    </>
  );
}
