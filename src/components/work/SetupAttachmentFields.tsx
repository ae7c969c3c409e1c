import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useUnitSelection } from '../../hooks/equipment/useUnitSelection';
import { useRecordName } from '../../hooks/records/useRecordName';
import { detachUnit } from '../../services/equipment/unitSetup';
import { SetupMismatchBanner } from '../equipment/SetupMismatchBanner';
import { UnitSelectionSheets } from '../equipment/UnitSelectionSheets';
import type { SetupFieldProps } from '../setup/setupFieldProps';
import { SiteRow } from '../sites/SiteRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Attaches the measurement to a site and unit, whose details then fill the setup. Hidden while signed out. */
export function SetupAttachmentFields({ setup, onChange }: SetupFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { companyId } = useAccount();
  const equipmentName = useRecordName('equipment', setup.equipmentId);
  const selection = useUnitSelection((unitSetup) => onChange(unitSetup ?? detachUnit(setup)));

  if (companyId === null) {
    return null;
  }
  return (
    <>
      <ListGroup>
        <SiteRow siteId={setup.siteId} onChange={(siteId) => onChange({ ...detachUnit(setup), siteId })} />
        {setup.siteId && (
          <>
            <ListRow
              title={t('equipment.title')}
              value={setup.equipmentId ? equipmentName : t('work.none')}
              valuePosition="below"
              onPress={selection.unitSheet.open}
            />
            <UnitSelectionSheets siteId={setup.siteId} selection={selection} />
          </>
        )}
      </ListGroup>
      <SetupMismatchBanner setup={setup} onCorrect={onChange} />
    </>
  );
}
