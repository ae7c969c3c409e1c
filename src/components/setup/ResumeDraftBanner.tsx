import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AGE_REFRESH_INTERVAL_MS, useNowMs } from '../../hooks/device/useNowMs';
import { useDraftActions } from '../../hooks/measurement/useDraftActions';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { formatAge } from '../../services/i18n/formatDates';
import { joinParts } from '../../services/i18n/joinParts';
import { hasUnsavedValues, isDraftIdle, isResumable } from '../../services/measurement/measurementDraft';
import { Banner } from '../ui/Banner';

export function ResumeDraftBanner(): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  // Selecting the draft itself would re-render this banner on every probe sample.
  const summary = useMeasurement(({ draft }) =>
    draft && isResumable(draft, nowMs)
      ? {
          setup: draft.setup,
          isIdle: isDraftIdle(draft, nowMs),
          isUnsaved: hasUnsavedValues(draft),
          age: formatAge(t, draft.updatedAt, nowMs),
        }
      : null,
  );
  const { openDraft, discardDraft } = useDraftActions();

  if (!summary) {
    return null;
  }
  return (
    <Banner
      tone={summary.isIdle ? 'warning' : 'primary'}
      icon="progress-clock"
      title={t(summary.isUnsaved ? 'measure.resume.unsavedTitle' : 'measure.resume.savedTitle')}
      message={joinParts([
        summary.setup.label,
        summary.setup.refrigerantId,
        t('measure.resume.lastChange', { age: summary.age }),
      ])}
      actions={[
        { label: t('measure.resume.action'), onPress: openDraft },
        { label: t(summary.isUnsaved ? 'common.discard' : 'common.done'), onPress: discardDraft },
      ]}
    />
  );
}
