import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../common/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { applySuggestedSlots, getDefaultProbeName } from '../../services/probes/probeNames';
import { listProbeChannels, type Probe } from '../../services/probes/probeStore';
import type { SlotSuggestions } from '../../services/probes/slotSuggestions';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ChannelRow } from './ChannelRow';
import { LinkStateBadge } from './LinkStateBadge';
import { ProbeStatus } from './ProbeStatus';

interface ProbeCardProps {
  probe: Probe;
  coilIndex: number;
  suggestions: SlotSuggestions;
}

export function ProbeCard({ probe, coilIndex, suggestions }: ProbeCardProps): ReactElement {
  const { t } = useTranslation();
  const { probeManager } = useServices();
  const navigation = useAppNavigation();
  const name = probe.isKnown ? probe.name : probeManager.resolveName(applySuggestedSlots(probe, suggestions));

  return (
    <Card style={styles.card}>
      <Column style={styles.header}>
        <Row gap="xs">
          <Column flex={1}>
            <Text size="subtitle" weight="bold">
              {name}
            </Text>
            <Text size="caption" color="textSecondary">
              {probe.brand} {getDefaultProbeName(probe)}
            </Text>
          </Column>
          <LinkStateBadge linkState={probe.linkState} />
          <IconButton
            icon="pencil-outline"
            label={t('probes.detail.open', { name })}
            onPress={() => navigation.navigate('ProbeDetail', { probeId: probe.id })}
          />
        </Row>
        <ProbeStatus probe={probe} />
      </Column>
      {listProbeChannels(probe).map((probeChannel) => (
        <ChannelRow
          key={probeChannel.channelId}
          probeChannel={probeChannel}
          coilIndex={coilIndex}
          suggestedSlot={suggestions[probeChannel.channelId]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  header: { paddingLeft: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
