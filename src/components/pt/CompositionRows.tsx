import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../../common/theme';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { GLIDE_DEW_TEMPERATURE_C, type Refrigerant } from '../../services/refrigerants/refrigerants';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';

/** The components of a refrigerant and the glide that results from them. */
export function CompositionRows({ refrigerant }: { refrigerant: Refrigerant }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatNominalQuantity, localizeNumber } = useUnitFormatter();
  const { composition, glideK } = refrigerant;

  if (composition.length === 0) {
    return (
      <>
        <ListRow title={t('pt.facts.composition')} value={t('pt.facts.singleComponent')} />
        <ListRow title={t('pt.facts.glide')} value={t('pt.facts.none')} />
      </>
    );
  }
  return (
    <>
      <ListRow title={t('pt.facts.composition')} description={t('pt.facts.blendHint')}>
        <Row gap="xs" wrap style={{ marginVertical: SPACING.xs }}>
          {composition.map(({ id, massPercent }) => (
            <Badge
              key={id}
              tone="primary"
              label={t('pt.facts.component', { id, massPercent: localizeNumber(String(massPercent)) })}
            />
          ))}
        </Row>
      </ListRow>
      <ListRow
        title={t('pt.facts.glide')}
        description={t('pt.facts.glideHint', {
          temperature: formatNominalQuantity(GLIDE_DEW_TEMPERATURE_C, 'temperature'),
        })}
        value={formatQuantity(glideK, 'temperature_difference')}
      />
    </>
  );
}
