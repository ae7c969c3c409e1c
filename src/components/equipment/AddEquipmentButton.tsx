import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { AddButton } from '../work/AddButton';

export function AddEquipmentButton({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <AddButton label={t('equipment.add')} onPress={() => navigation.navigate('EquipmentForm', { siteId })} />
  );
}
