import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftActions } from '../../hooks/useDraftActions';
import { useMeasurement } from '../../hooks/useMeasurement';
import { AGE_REFRESH_INTERVAL_MS, useNowMs } from '../../hooks/useNowMs';
import { formatAge } from '../../services/i18n/formatDates';
import { joinParts } from '../../services/i18n/joinParts';
import { hasUnsavedValues, isDraftIdle, isResumable } from '../../services/measurement/measurementDraft';
import { Banner } from '../ui/Banner';

export function ResumeDraftBanner(): ReactElement | null {
  const { t } = useTranslation();
  const draft = useMeasurement((state) => state.draft);
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  const { openDraft, discardDraft } = useDraftActions();

  if (!draft || !isResumable(draft, nowMs)) {
    return null;
  }
  return (
    <Banner
      tone={isDraftIdle(draft, nowMs) ? 'warning' : 'primary'}
      icon="progress-clock"
      title={t(hasUnsavedValues(draft) ? 'measure.resume.unsavedTitle' : 'measure.resume.savedTitle')}
      message={joinParts([
        draft.setup.label,
        draft.setup.refrigerantId,
        t('measure.resume.lastChange', { age: formatAge(t, draft.updatedAt, nowMs) }),
      ])}
      actions={[
        { label: t('measure.resume.action'), onPress: openDraft },
        { label: t(hasUnsavedValues(draft) ? 'common.discard' : 'common.done'), onPress: discardDraft },
      ]}
    />
  );
}
