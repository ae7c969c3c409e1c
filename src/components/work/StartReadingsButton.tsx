import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useSettings } from '../../hooks/app/useSettings';
import { useEquipmentSelection } from '../../hooks/equipment/useEquipmentSelection';
import { useSiteEquipment } from '../../hooks/equipment/useSiteEquipment';
import { useDraftActions } from '../../hooks/measurement/useDraftActions';
import { createSetup } from '../../services/measurement/measurementDraft';
import { EquipmentSelectionSheets } from '../equipment/EquipmentSelectionSheets';
import { Button } from '../ui/Button';

interface StartReadingsButtonProps {
  siteId: string;
  /** null: the technician is asked which unit. */
  equipmentId: string | null;
  flex?: number;
}

/** Starts a measurement with the unit's details. It asks for the unit and its mode unless they are certain. */
export function StartReadingsButton({ siteId, equipmentId, flex }: StartReadingsButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { startDraft } = useDraftActions();
  const rememberedSetup = useSettings((settings) => settings.rememberedSetup);
  const { data: units = [], isPending } = useSiteEquipment(siteId);
  const selection = useEquipmentSelection((equipmentSetup) =>
    equipmentSetup
      ? startDraft({ ...createSetup(rememberedSetup), ...equipmentSetup })
      : navigation.navigate('SiteSetup', { siteId }),
  );

  function startReadings(): void {
    const namedEquipment = units.find(({ id }) => id === equipmentId) ?? null;
    if (namedEquipment || units.length === 0) {
      selection.selectEquipment(namedEquipment);
    } else {
      selection.unitSheet.open();
    }
  }

  return (
    <>
      <Button label={t('measure.start')} flex={flex} isDisabled={isPending} onPress={startReadings} />
      <EquipmentSelectionSheets siteId={siteId} selection={selection} />
    </>
  );
}
