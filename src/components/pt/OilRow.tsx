import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Oil, Refrigerant } from '../../services/refrigerants/refrigerants';
import { ListRow } from '../ui/ListRow';

export function OilRow({ refrigerant }: { refrigerant: Refrigerant }): ReactElement {
  const { t } = useTranslation();

  function formatOils(oils: readonly Oil[]): string {
    return oils.map((oil) => t(`pt.facts.oils.${oil}`)).join(', ');
  }

  const description =
    refrigerant.alternativeOils.length > 0
      ? t('pt.facts.alternativeOilHint', { oils: formatOils(refrigerant.alternativeOils) })
      : t('pt.facts.oilHint');
  return <ListRow title={t('pt.facts.oil')} description={description} value={formatOils(refrigerant.oils)} />;
}
