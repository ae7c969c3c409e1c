import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOperatingMode, type OperatingMode } from '../../../common/measurement/systemSetup';
import type { Equipment } from '../../../common/records/equipment';
import { SYSTEM_TYPES_BY_KIND, type OperatingState } from '../../services/equipment/equipmentSetup';
import { Grid } from '../ui/Grid';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

const MODE_ICONS: Record<OperatingMode, IconName> = { cooling: 'snowflake', heating: 'fire' };

interface OperatingModeSheetProps {
  equipment: Equipment;
  onSelect: (operatingState: OperatingState) => void;
  onClose: () => void;
}

export function OperatingModeSheet({ equipment, onSelect, onClose }: OperatingModeSheetProps): ReactElement {
  const { t } = useTranslation();
  const isInverter = equipment.kind === 'mini_split';
  const [isInTestMode, setIsInTestMode] = useState(false);

  return (
    <Sheet title={t('equipment.choice.mode')} onClose={onClose}>
      <Text color="textSecondary">{t('equipment.choice.modeHint', { name: equipment.name })}</Text>
      {isInverter && (
        <ListGroup>
          <SwitchRow
            title={t('equipment.choice.testMode')}
            description={t('equipment.choice.testModeHint')}
            isOn={isInTestMode}
            onChange={setIsInTestMode}
          />
        </ListGroup>
      )}
      <Grid>
        {SYSTEM_TYPES_BY_KIND[equipment.kind].map((systemType) => (
          <IconTile
            key={systemType}
            icon={MODE_ICONS[getOperatingMode(systemType)]}
            label={t(`terms.shortSystemTypes.${systemType}`)}
            onPress={() => onSelect({ systemType, isInverterOutsideTestMode: isInverter && !isInTestMode })}
          />
        ))}
      </Grid>
    </Sheet>
  );
}
