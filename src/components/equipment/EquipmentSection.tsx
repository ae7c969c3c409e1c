import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useSiteEquipment } from '../../hooks/equipment/useSiteEquipment';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { QueryContent } from '../ui/QueryContent';
import { Section } from '../ui/Section';
import { AddEquipmentButton } from './AddEquipmentButton';
import { EquipmentListRow } from './EquipmentListRow';

export function EquipmentSection({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useSiteEquipment(siteId);

  return (
    <Section title={t('equipment.title')}>
      <QueryContent query={query}>
        {(units) => (
          <ListGroup>
            {units.length === 0 && (
              <ListRow title={t('equipment.empty')} description={t('equipment.emptyHint')} />
            )}
            {units.map((equipment) => (
              <EquipmentListRow
                key={equipment.id}
                equipment={equipment}
                onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: equipment.id })}
              />
            ))}
          </ListGroup>
        )}
      </QueryContent>
      <AddEquipmentButton siteId={siteId} />
    </Section>
  );
}
