import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sample } from '../../../common/measurement/reading';
import { AGE_REFRESH_INTERVAL_MS, useNowMs } from '../../hooks/device/useNowMs';
import { formatAge, formatTime } from '../../services/i18n/formatDates';
import { formatProvenance } from '../../services/i18n/formatReadingSet';
import { joinParts } from '../../services/i18n/joinParts';
import { isSampleOld } from '../../services/measurement/measurementDraft';
import { StatusLine } from '../ui/StatusLine';

/** Where a typed or held value came from. An old value also shows its age. */
export function SampleSource({ sample }: { sample: Sample }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  const provenance = formatProvenance(t, sample);

  if (isSampleOld(sample, nowMs)) {
    const age = formatAge(t, sample.capturedAt, nowMs);
    return <StatusLine icon="clock-outline" color="warning" text={joinParts([provenance, age])} />;
  }
  if (sample.probe) {
    const heldText = t('probes.held', { time: formatTime(sample.capturedAt) });
    return <StatusLine icon="pause" text={joinParts([heldText, provenance])} />;
  }
  return <StatusLine icon="pencil-outline" text={provenance} />;
}
