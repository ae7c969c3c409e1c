import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../common/theme';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import type { Refrigerant } from '../../services/refrigerants/refrigerants';
import { RefrigerantPicker } from '../refrigerants/RefrigerantPicker';
import { SafetyClassBadge } from '../refrigerants/SafetyClassBadge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FactsSheet } from './FactsSheet';

interface RefrigerantCardProps {
  refrigerant: Refrigerant;
  elevationM: number;
  onChange: (refrigerantId: string) => void;
}

export function RefrigerantCard({ refrigerant, elevationM, onChange }: RefrigerantCardProps): ReactElement {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const facts = useDisclosure();
  const { id: refrigerantId, safetyClass } = refrigerant;

  return (
    <>
      <Card style={styles.card}>
        <Touchable
          aria-label={t('pt.chooseRefrigerant', { refrigerantId, safetyClass })}
          onPress={picker.open}
          style={styles.pickerButton}
        >
          <Text size="title" weight="bold">
            {refrigerantId}
          </Text>
          <SafetyClassBadge refrigerantId={refrigerantId} />
          <Icon name="chevron-down" color="text" />
        </Touchable>
        <Button variant="text" icon="information-outline" label={t('pt.facts.open')} onPress={facts.open} />
      </Card>
      {picker.isOpen && (
        <RefrigerantPicker refrigerantId={refrigerantId} onChange={onChange} onClose={picker.close} />
      )}
      {facts.isOpen && <FactsSheet refrigerant={refrigerant} elevationM={elevationM} onClose={facts.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 0, paddingVertical: SPACING.xs },
  pickerButton: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 6 },
});
