import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../common/theme';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import type { Refrigerant } from '../../services/refrigerants/refrigerants';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { CompositionRows } from './CompositionRows';
import { CriticalPointRow } from './CriticalPointRow';
import { DryIceBandRow } from './DryIceBandRow';
import { OilRow } from './OilRow';
import { SafetyClassRow } from './SafetyClassRow';

interface FactsSheetProps {
  refrigerant: Refrigerant;
  elevationM: number;
  onClose: () => void;
}

export function FactsSheet({ refrigerant, elevationM, onClose }: FactsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { localizeNumber } = useUnitFormatter();
  const { id, safetyClass, criticalPoint, dryIceBandKPaAbsolute, gwp, gwpBasis, odp } = refrigerant;

  return (
    <Sheet title={t('pt.facts.title', { refrigerantId: id })} onClose={onClose}>
      <ListGroup>
        <SafetyClassRow refrigerant={refrigerant} />
        <Text style={styles.precautions}>{t(`pt.safetyClasses.${safetyClass}.precautions`)}</Text>
      </ListGroup>
      <ListGroup>
        <CriticalPointRow criticalPoint={criticalPoint} elevationM={elevationM} />
        {dryIceBandKPaAbsolute && (
          <DryIceBandRow bandKPaAbsolute={dryIceBandKPaAbsolute} elevationM={elevationM} />
        )}
        <CompositionRows refrigerant={refrigerant} />
        <OilRow refrigerant={refrigerant} />
        <ListRow
          title={t('pt.facts.gwp')}
          description={t(`pt.facts.gwpBases.${gwpBasis}`)}
          value={localizeNumber(String(gwp))}
        />
        <ListRow title={t('pt.facts.odp')} value={localizeNumber(String(odp))} />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  precautions: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
