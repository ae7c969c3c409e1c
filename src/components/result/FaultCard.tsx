import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { formatFaultName } from '../../services/i18n/formatDiagnosis';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { AmbiguityBanner } from './AmbiguityBanner';
import { CheckList } from './CheckList';
import { EvidenceList } from './EvidenceList';
import type { FaultCardProps } from './faultCardProps';

export function FaultCard(props: FaultCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { faultRank, readingSet } = props;

  return (
    <Card style={styles.card}>
      <Row>
        <View style={[styles.rank, { backgroundColor: colors.text }]}>
          <Text
            size="caption"
            weight="bold"
            color="surface"
            aria-label={t('result.faults.rank', { rank: faultRank.rank })}
          >
            {faultRank.rank}
          </Text>
        </View>
        <Text role="heading" size="subtitle" weight="semibold">
          {formatFaultName(t, faultRank.faultCode, readingSet.systemType)}
        </Text>
      </Row>
      <AmbiguityBanner {...props} />
      <EvidenceList faultRank={faultRank} systemType={readingSet.systemType} />
      <CheckList {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  rank: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SPACING.xl,
    minHeight: SPACING.xl,
    borderRadius: SPACING.md,
  },
});
