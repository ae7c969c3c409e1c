import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sample } from '../../../common/measurement/reading';
import { ProbeSource } from '../probes/ProbeSource';
import { StatusLine } from '../ui/StatusLine';
import { SampleSource } from './SampleSource';

interface SlotSourceProps {
  sample: Sample | undefined;
  /** The probe channel that feeds the slot, if any. */
  channelId: string | undefined;
}

/** The line below a slot's value. */
export function SlotSource({ sample, channelId }: SlotSourceProps): ReactElement {
  const { t } = useTranslation();

  if (channelId !== undefined) {
    return <ProbeSource channelId={channelId} sample={sample} />;
  }
  return sample ? <SampleSource sample={sample} /> : <StatusLine text={t('measure.live.tapToAdd')} />;
}
