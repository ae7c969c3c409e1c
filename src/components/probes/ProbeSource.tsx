import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Sample } from '../../../common/measurement/reading';
import { useProbes } from '../../hooks/probes/useProbes';
import { formatProvenance } from '../../services/i18n/formatReadingSet';
import { joinParts } from '../../services/i18n/joinParts';
import { getProbeId } from '../../services/probes/channels';
import { getProvenanceIcon } from '../live/getProvenanceIcon';
import { StatusLine } from '../ui/StatusLine';

interface ProbeSourceProps {
  channelId: string;
  sample: Sample | undefined;
}

/** The source line of a slot that a probe feeds: the probe's name, or why the value is not live. */
export function ProbeSource({ channelId, sample }: ProbeSourceProps): ReactElement {
  const { t } = useTranslation();
  const name = useProbes((state) => state.probes[getProbeId(channelId)]?.name ?? '');
  const linkState = useProbes((state) => state.probes[getProbeId(channelId)]?.linkState ?? 'idle');

  if (!sample || sample.isStale) {
    return (
      <StatusLine
        icon={linkState === 'lost' ? 'bluetooth-off' : 'refresh'}
        color={linkState === 'lost' ? 'danger' : 'warning'}
        text={joinParts([
          sample ? t('terms.provenance.stale') : name,
          t(`probes.noValueReasons.${linkState}`),
        ])}
      />
    );
  }
  if (!sample.validated) {
    return <StatusLine text={t('probes.unvalidatedSource', { name })} />;
  }
  // The mark stands for the word "validated", which a screen reader still needs.
  return (
    <View collapsable={false} aria-label={formatProvenance(t, sample)}>
      <StatusLine {...getProvenanceIcon(sample)} text={name} />
    </View>
  );
}
