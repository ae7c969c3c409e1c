import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Equipment } from '../../../common/records/equipment';
import { useSiteEquipment } from '../../hooks/equipment/useSiteEquipment';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { QueryContent } from '../ui/QueryContent';
import { Sheet } from '../ui/Sheet';
import { AddEquipmentButton } from './AddEquipmentButton';
import { EquipmentListRow } from './EquipmentListRow';

interface EquipmentSheetProps {
  siteId: string;
  /** The last option, which selects null. */
  noEquipmentLabel: string;
  onSelect: (equipment: Equipment | null) => void;
  onClose: () => void;
}

/** Chooses one of a site's units, then closes. */
export function EquipmentSheet({
  siteId,
  noEquipmentLabel,
  onSelect,
  onClose,
}: EquipmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useSiteEquipment(siteId);

  function selectEquipment(equipment: Equipment | null): void {
    onClose();
    onSelect(equipment);
  }

  return (
    <Sheet title={t('equipment.choice.unit')} onClose={onClose}>
      <QueryContent query={query}>
        {(units) => (
          <ListGroup>
            {units.map((equipment) => (
              <EquipmentListRow
                key={equipment.id}
                equipment={equipment}
                onPress={() => selectEquipment(equipment)}
              />
            ))}
            <ListRow title={noEquipmentLabel} onPress={() => selectEquipment(null)} />
          </ListGroup>
        )}
      </QueryContent>
      <AddEquipmentButton siteId={siteId} />
    </Sheet>
  );
}
