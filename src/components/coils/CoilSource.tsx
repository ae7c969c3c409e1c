import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { formatTime } from '../../services/i18n/formatDates';
import { selectCoilSource } from '../../services/measurement/selectCoilSource';
import { StatusLine } from '../ui/StatusLine';

export function CoilSource({ coilIndex }: { coilIndex: number }): ReactElement {
  const { t } = useTranslation();
  const source = useMeasurement((state) => selectCoilSource(state, coilIndex));

  switch (source.kind) {
    case 'empty':
      return <StatusLine text={t('coils.tapToMeasure')} />;
    case 'manual':
      return <StatusLine icon="pencil-outline" text={t('terms.provenance.manual')} />;
    case 'held':
      return <StatusLine icon="pause" text={t('probes.held', { time: formatTime(source.capturedAt) })} />;
    case 'stale':
      return <StatusLine icon="alert" color="warning" text={t('terms.provenance.stale')} />;
    case 'transient':
      return <StatusLine icon="timer-sand" color="warning" text={t('coils.sources.transient')} />;
    case 'steady':
      return <StatusLine icon="check-circle" color="success" text={t('coils.sources.steady')} />;
  }
}
